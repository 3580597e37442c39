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
  onPress(): void;
}

/** Shows an overdue item whose card is on another screen. */
export function DueNotice({
  dueItem: { consumer, task },
  onPress,
}: DueNoticeProps): ReactNode {
  const styles = useStyles();
  const isOwnItem = useConsumer().id === consumer.id;
  const overline = isOwnItem ? "It's time" : `For ${consumer.display_name}`;
  return (
    <Touchable
      aria-label={`${overline}: ${task.title}`}
      onPress={onPress}
      style={styles.notice}
    >
      {/* Another person's picture of medicine would prompt someone who cannot read the name. */}
      {isOwnItem ? (
        <TaskPicture task={task} size={56} />
      ) : (
        <Avatar name={consumer.display_name} size={56} />
      )}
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
      <Icon icon={BellRing} color="danger" />
    </Touchable>
  );
}
