import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { useMotion } from '../../context/MotionContext';
import { useRecentCompletion } from './useRecentCompletion';
import { useStyles } from './DoneConfirmation.styles';

export const CONFIRMATION_DURATION_MS = 1000;

/** Briefly shows a check mark on the finished task's own picture, so that it cannot be read as the next card's. */
export function DoneConfirmation(): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  const latest = useRecentCompletion(CONFIRMATION_DURATION_MS);
  // The card's own done state gets the first frame.
  const isVisible = useDeferredValue(latest !== undefined && !motion.isReduced);
  return (
    <View aria-hidden style={styles.overlay}>
      {latest && isVisible && (
        <Animated.View
          testID="done-confirmation"
          entering={motion.fadeIn}
          exiting={motion.fadeOut}
          style={styles.content}
        >
          <View style={styles.scrim} />
          <Card style={styles.card}>
            <TaskPicture task={latest.task} size={128} />
            <Animated.View entering={motion.zoomIn} style={styles.badge}>
              <Icon icon={Check} color="onAction" size={40} />
            </Animated.View>
          </Card>
        </Animated.View>
      )}
    </View>
  );
}
