import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

export const selectQueuedEntries = createSelector(
  [(state: RootState) => state.outbox.queue],
  queue =>
    Object.values(queue).sort(
      (first, second) => first.sequence - second.sequence,
    ),
);

export const selectUnsentEntries = createSelector(
  [selectQueuedEntries],
  queuedEntries =>
    queuedEntries
      .filter(queued => queued.acceptedVersion === null)
      .map(queued => queued.entry),
);

export const selectFailedEntries = createSelector(
  [(state: RootState) => state.outbox.failures],
  failures =>
    Object.values(failures).sort(
      (first, second) =>
        Date.parse(second.entry.updated_at) -
        Date.parse(first.entry.updated_at),
    ),
);

/** Returns every change that shows on top of the local copy, in order. */
export const selectOverlayEntries = createSelector(
  [selectQueuedEntries],
  queuedEntries =>
    queuedEntries.flatMap(({ entry, predictedEntries = [] }) => [
      entry,
      ...predictedEntries,
    ]),
);
