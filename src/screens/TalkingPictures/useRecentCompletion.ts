import { useConsumer } from '../../context/ConsumerContext';
import type { Completion, Task } from '../../domain/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';

/** Returns the latest Done on this phone until it is `maxAgeMs` old. */
export function useRecentCompletion(
  maxAgeMs: number,
): { task: Task; completion: Completion } | undefined {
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
  const remainingSeconds = useCountdown(latest?.time ?? null, maxAgeMs);
  return remainingSeconds > 0 ? latest : undefined;
}
