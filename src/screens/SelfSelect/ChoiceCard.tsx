import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { getSpokenText } from '../../domain/tasks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { type DayItem, selectDayItems } from '../../redux/selectors/day';
import { setScheduleException } from '../../redux/thunks/listItems';
import { useStyles } from './ChoiceCard.styles';

export function ChoiceCard({
  choice: { item, task, occurrence, completion },
}: {
  choice: DayItem;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { audioPlayer } = useServices();
  const consumer = useConsumer();
  const isAdded = useAppSelector(state =>
    selectDayItems(state, consumer).some(
      dayItem => dayItem.item.id === item.id,
    ),
  );

  function toggleChoice(): void {
    if (isAdded && completion) {
      audioPlayer.speakText(`${task.title} is done.`, consumer);
    } else if (isAdded) {
      dispatch(setScheduleException(item.team_id, occurrence, null));
      audioPlayer.speakText(`${task.title} is off your list.`, consumer);
    } else {
      dispatch(setScheduleException(item.team_id, occurrence, 'include'));
      void audioPlayer.playClip(
        {
          id: `choice:${item.id}`,
          text: getSpokenText(task),
          audioRef: task.audio_ref,
        },
        consumer,
      );
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isAdded}
      aria-label={task.title}
      onPress={toggleChoice}
      style={styles.container}
    >
      <Card style={[styles.card, isAdded && styles.addedCard]}>
        <View>
          <TaskPicture task={task} style={styles.picture} />
          {isAdded && (
            <View style={styles.badge}>
              <Icon icon={Check} color="onAction" size={18} />
              <AppText variant="largeLabel" color="onAction" maxScale={1.3}>
                {completion ? 'Done' : 'Added'}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="largeLabel" isCentered style={styles.title}>
          {task.title}
        </AppText>
      </Card>
    </Touchable>
  );
}
