import type { Completion, Task } from '../../domain/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppSelector } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';

/** Returns the latest Done of `dayItems` on this phone until it is `maxAgeMs` old. */
export function useRecentCompletion(
  dayItems: DayItem[],
  maxAgeMs: number,
): { task: Task; completion: Completion } | undefined {
  const installationId = useAppSelector(state => state.installation.id);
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
