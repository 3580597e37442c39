import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { useConsumer } from '../../context/ConsumerContext';
import { useMotion } from '../../context/MotionContext';
import { useTheme } from '../../context/ThemeContext';
import { formatTimestamp } from '../../domain/formatting';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppDispatch } from '../../redux/hooks';
import { removeCompletion } from '../../redux/thunks/completions';
import { useDelayedDayItems } from './useDelayedDayItems';
import { useRecentCompletion } from './useRecentCompletion';
import { useStyles } from './UndoBar.styles';

const UNDO_TIMEOUT_MS = 60_000;

/** Offers Undo for the latest Done on this phone. After the timeout only a caregiver can remove it. */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const consumer = useConsumer();
  const motion = useMotion();
  const { textScale } = useTheme();
  const { isShort } = useScreenShape();
  const dayItems = useDelayedDayItems();
  const latest = useRecentCompletion(dayItems, UNDO_TIMEOUT_MS);

  if (!latest) {
    return null;
  }
  return (
    <Animated.View entering={motion.fadeInDown} style={styles.bar}>
      <TaskPicture
        task={latest.task}
        size={isShort || textScale > 1 ? 48 : 64}
      />
      <AppText
        variant="largeLabel"
        color="onTint"
        maxScale={1.2}
        style={styles.message}
      >
        {`Done at\n${formatTimestamp(latest.completion.completed_at, consumer.timezone)}`}
      </AppText>
      <Button
        variant="outline"
        icon={Undo2}
        label="Undo"
        aria-label={`Undo ${latest.task.title}`}
        onPress={() => dispatch(removeCompletion(latest.completion))}
      />
    </Animated.View>
  );
}
