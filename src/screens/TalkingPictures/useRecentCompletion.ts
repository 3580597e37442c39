import { createSelector } from '@reduxjs/toolkit';
import { useConsumer } from '../../context/ConsumerContext';
import type { Completion, Task } from '../../domain/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';
import type { RootState } from '../../redux/store';

const selectLatestCompletion = createSelector(
  [selectDayItems, (state: RootState) => state.installation.id],
  (dayItems, installationId) =>
    dayItems
      .flatMap(({ task, completion }) =>
        completion?.device_id === installationId &&
        completion.source === 'consumer'
          ? { task, completion, time: Date.parse(completion.completed_at) }
          : [],
      )
      .sort((first, second) => second.time - first.time)[0],
);

/** Returns the latest Done on this phone until it is `maxAgeMs` old. */
export function useRecentCompletion(
  maxAgeMs: number,
): { task: Task; completion: Completion } | undefined {
  const consumer = useConsumer();
  const latest = useAppSelector(state =>
    selectLatestCompletion(state, consumer),
  );
  const remainingSeconds = useCountdown(latest?.time ?? null, maxAgeMs);
  return remainingSeconds > 0 ? latest : undefined;
}
