import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { useMotion } from '../../context/MotionContext';
import type { Task } from '../../domain/types';
import { useDelayedDayItems } from './useDelayedDayItems';
import { useRecentCompletion } from './useRecentCompletion';
import { useStyles } from './DoneConfirmation.styles';

export const CONFIRMATION_DURATION_MS = 1000;

function ConfirmationOverlay({ task }: { task: Task }): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  return (
    <Animated.View
      aria-hidden
      testID="done-confirmation"
      entering={motion.fadeIn}
      exiting={motion.fadeOut}
      style={styles.overlay}
    >
      <View style={styles.scrim} />
      <Card style={styles.card}>
        <TaskPicture task={task} size={128} />
        <Animated.View entering={motion.zoomIn} style={styles.badge}>
          <Icon icon={Check} color="onAction" size={40} />
        </Animated.View>
      </Card>
    </Animated.View>
  );
}

/** Briefly shows a check mark on the finished task's own picture, so that it cannot be read as the next card's. */
export function DoneConfirmation(): ReactNode {
  const { isReduced } = useMotion();
  const dayItems = useDelayedDayItems();
  const latest = useRecentCompletion(dayItems, CONFIRMATION_DURATION_MS);
  return latest && !isReduced && <ConfirmationOverlay task={latest.task} />;
}
