import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { useConsumer } from '../../context/ConsumerContext';
import { formatTimestamp } from '../../domain/formatting';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';
import { removeCompletion } from '../../redux/thunks/completions';
import { useStyles } from './UndoBar.styles';

const UNDO_TIMEOUT_MS = 60_000;

/** Offers Undo for the latest Done on this phone. After the timeout only a caregiver can remove it. */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const consumer = useConsumer();
  const installationId = useAppSelector(state => state.installation.id);
  const dayItems = useAppSelector(state => selectDayItems(state, consumer));
  const [latest] = dayItems
    .flatMap(({ task, completion }) =>
      completion?.device_id === installationId &&
      completion.source === 'consumer'
        ? { task, completion, time: Date.parse(completion.completed_at) }
        : [],
    )
    .sort((first, second) => second.time - first.time);
  const remainingSeconds = useCountdown(latest?.time ?? null, UNDO_TIMEOUT_MS);

  if (!latest || remainingSeconds === 0) {
    return null;
  }
  return (
    <Animated.View entering={FadeInDown} style={styles.bar}>
      <TaskPicture task={latest.task} size={64} />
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
