import { useMemo, useState } from 'react';
import type { OutboxEntry } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectQueuedEntries } from '../../redux/selectors/outbox';

/**
 * Returns the ids of the completions whose removal was in the Outbox since the screen opened, unless
 * the server refused it. The local copy keeps no tombstone of an old completion, so a loaded page
 * would show it again once its entry leaves the Outbox.
 */
export function useRemovedIds(): string[] {
  const queuedEntries = useAppSelector(selectQueuedEntries);
  const failures = useAppSelector(state => state.outbox.failures);
  const [removals, setRemovals] = useState<OutboxEntry[]>([]);

  const newRemovals = queuedEntries
    .map(queued => queued.entry)
    .filter(
      entry =>
        entry.table === 'completions' &&
        entry.operation === 'delete' &&
        !removals.some(({ id }) => id === entry.id),
    );
  if (newRemovals.length > 0) {
    setRemovals([...removals, ...newRemovals]);
  }

  return useMemo(
    () =>
      removals.filter(entry => !failures[entry.id]).map(entry => entry.row_id),
    [failures, removals],
  );
}
