import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConsumer } from '../../context/ConsumerContext';
import type { DueItem } from '../../redux/selectors/dueItems';
import { AppText } from '../AppText/AppText';
import { Avatar } from '../Avatar/Avatar';
import { Icon } from '../Icon/Icon';
import { TaskPicture } from '../TaskPicture/TaskPicture';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './DueNotice.styles';

const MAX_TEXT_SCALE = 1.2;

interface DueNoticeProps {
  dueItem: DueItem;
  /** Shows only the picture and the bell. */
  isCompact?: boolean;
  onPress(): void;
}

/** Shows an overdue item whose card is on another screen. */
export function DueNotice({
  dueItem: { consumer, task },
  isCompact,
  onPress,
}: DueNoticeProps): ReactNode {
  const styles = useStyles();
  const isOwnItem = useConsumer().id === consumer.id;
  const overline = isOwnItem ? "It's time" : `For ${consumer.display_name}`;
  const pictureSize = isCompact ? 44 : 56;
  return (
    <Touchable
      aria-label={`${overline}: ${task.title}`}
      onPress={onPress}
      style={[styles.notice, isCompact && styles.compactNotice]}
    >
      {/* Another person's picture of medicine would prompt someone who cannot read the name. */}
      {isOwnItem ? (
        <TaskPicture task={task} size={pictureSize} />
      ) : (
        <Avatar name={consumer.display_name} size={pictureSize} />
      )}
      {!isCompact && (
        <View style={styles.texts}>
          <AppText
            variant="largeLabel"
            color="danger"
            maxScale={MAX_TEXT_SCALE}
            numberOfLines={1}
          >
            {overline}
          </AppText>
          <AppText
            variant="largeLabel"
            maxScale={MAX_TEXT_SCALE}
            numberOfLines={2}
          >
            {task.title}
          </AppText>
        </View>
      )}
      <Icon icon={BellRing} color="danger" />
    </Touchable>
  );
}
