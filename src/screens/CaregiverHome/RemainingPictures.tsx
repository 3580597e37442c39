import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import type { DayItem } from '../../redux/selectors/day';
import { useStyles } from './PersonCard.styles';

const MAX_PICTURE_COUNT = 4;

/** The pictures of the next unfinished items, in the list's order. */
export function RemainingPictures({
  dayItems,
}: {
  dayItems: DayItem[];
}): ReactNode {
  const styles = useStyles();
  const unfinishedItems = dayItems.filter(dayItem => !dayItem.completion);
  const hiddenCount = unfinishedItems.length - MAX_PICTURE_COUNT;
  if (unfinishedItems.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.pictures}>
      {unfinishedItems.slice(0, MAX_PICTURE_COUNT).map(({ item, task }) => (
        <TaskPicture key={item.id} task={task} size={60} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" color="mutedText">
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}
