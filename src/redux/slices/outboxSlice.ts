import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiSchemas, OutboxEntry } from '../../domain/types';
import { completeSync } from '../actions';

export interface QueuedEntry {
  entry: OutboxEntry;
  sequence: number;
  /**
   * The team version that contains the entry, or null while it is unsent. An accepted entry stays
   * until the local copy reaches that version, so that an older response cannot hide its change.
   */
  acceptedVersion: number | null;
}

export interface FailedEntry {
  entry: OutboxEntry;
  cause: ApiSchemas['ErrorCode'] | 'stale';
}

export interface OutboxState {
  /** Both are keyed by entry id. */
  queue: Record<string, QueuedEntry>;
  failures: Record<string, FailedEntry>;
}

const initialState: OutboxState = { queue: {}, failures: {} };

function removeSyncedEntries(
  state: OutboxState,
  syncedVersions: Record<string, number>,
): void {
  for (const { entry, acceptedVersion } of Object.values(state.queue)) {
    if (
      acceptedVersion !== null &&
      acceptedVersion <= (syncedVersions[entry.team_id] ?? 0)
    ) {
      delete state.queue[entry.id];
    }
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueEntries(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      let sequence = Object.values(state.queue).reduce(
        (highest, queued) => Math.max(highest, queued.sequence),
        0,
      );
      for (const entry of entries) {
        sequence += 1;
        state.queue[entry.id] = { entry, sequence, acceptedVersion: null };
      }
    },
    applyOutboxResponse(
      state,
      {
        payload,
      }: PayloadAction<{
        response: ApiSchemas['OutboxResponse'];
        syncedVersions: Record<string, number>;
      }>,
    ) {
      for (const { entry_id, status, error_code } of payload.response.results) {
        const queued = state.queue[entry_id];
        if (queued && (status === 'applied' || status === 'duplicate')) {
          queued.acceptedVersion =
            payload.response.team_versions[queued.entry.team_id] ?? 0;
        } else if (queued) {
          state.failures[entry_id] = {
            entry: queued.entry,
            cause: error_code ?? 'stale',
          };
          delete state.queue[entry_id];
        }
      }
      removeSyncedEntries(state, payload.syncedVersions);
    },
    dismissFailures(state, { payload: entryIds }: PayloadAction<string[]>) {
      entryIds.forEach(entryId => delete state.failures[entryId]);
    },
  },
  extraReducers: builder => {
    builder.addCase(completeSync, (state, { payload }) => {
      removeSyncedEntries(state, payload.teamVersions);
      for (const { entry } of [
        ...Object.values(state.queue),
        ...Object.values(state.failures),
      ]) {
        if (payload.revokedTeamIds.includes(entry.team_id)) {
          delete state.queue[entry.id];
          delete state.failures[entry.id];
        }
      }
    });
  },
});

export const { enqueueEntries, applyOutboxResponse, dismissFailures } =
  outboxSlice.actions;
