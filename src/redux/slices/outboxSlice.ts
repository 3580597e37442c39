import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { isMoveInEffect } from '../../domain/moves';
import { DAY_MS } from '../../domain/time';
import type {
  ApiSchemas,
  MoveEntry,
  OutboxEntry,
  Tables,
} from '../../domain/types';
import { completeSync } from '../actions';

const APPLIED_MOVE_RETENTION_MS = 7 * DAY_MS;

export interface QueuedEntry {
  entry: OutboxEntry;
  /** The changes that the server is expected to make to other rows. They are shown, never sent. */
  predictedEntries?: OutboxEntry[];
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
  /** Each collection is keyed by entry id. */
  queue: Record<string, QueuedEntry>;
  failures: Record<string, FailedEntry>;
  /** This phone's recent moves, which a concurrent move can still override. */
  appliedMoves: Record<string, MoveEntry>;
}

const initialState: OutboxState = { queue: {}, failures: {}, appliedMoves: {} };

type NewEntry = Pick<QueuedEntry, 'entry' | 'predictedEntries'>;

/** Returns plain objects, because reading a long queue through its draft creates a proxy per entry. */
function listQueuedEntries(state: OutboxState): QueuedEntry[] {
  return Object.values(current(state.queue));
}

function appendEntries(state: OutboxState, newEntries: NewEntry[]): void {
  let sequence = listQueuedEntries(state).reduce(
    (highest, queued) => Math.max(highest, queued.sequence),
    0,
  );
  for (const newEntry of newEntries) {
    sequence += 1;
    state.queue[newEntry.entry.id] = {
      ...newEntry,
      sequence,
      acceptedVersion: null,
    };
  }
}

/** Flags each applied move that lost to a concurrent one, as if it had arrived second. */
function flagOverriddenMoves(
  state: OutboxState,
  tables: Tables,
  now: number,
): void {
  for (const entry of Object.values(state.appliedMoves)) {
    const move = tables.list_items[entry.row_id]?.recent_moves.find(
      ({ id }) => id === entry.id,
    );
    if (move?.is_overridden && !isMoveInEffect(tables, entry)) {
      state.failures[entry.id] = { entry, cause: 'stale' };
    }
    const isExpired =
      now - Date.parse(entry.updated_at) > APPLIED_MOVE_RETENTION_MS;
    if (!move || isExpired || state.failures[entry.id]) {
      delete state.appliedMoves[entry.id];
    }
  }
}

function removeIfSynced(
  state: OutboxState,
  { entry, acceptedVersion }: QueuedEntry,
  syncedVersions: Record<string, number>,
): void {
  if (
    acceptedVersion !== null &&
    acceptedVersion <= (syncedVersions[entry.team_id] ?? 0)
  ) {
    delete state.queue[entry.id];
    if (entry.operation === 'move') {
      state.appliedMoves[entry.id] = entry;
    }
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueEntries(state, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      appendEntries(
        state,
        entries.map(entry => ({ entry })),
      );
    },
    enqueueMoves(state, { payload: moves }: PayloadAction<NewEntry[]>) {
      appendEntries(state, moves);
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
      const { results, team_versions } = payload.response;
      const resultsById = new Map(
        results.map(result => [result.entry_id, result]),
      );
      const queuedEntries = listQueuedEntries(state);
      // Filling a new object is several times faster than changing a long queue through its draft.
      state.queue = {};
      for (const queued of queuedEntries) {
        const { entry } = queued;
        const result = resultsById.get(entry.id);
        if (!result) {
          state.queue[entry.id] = queued;
        } else if (
          result.status === 'applied' ||
          result.status === 'duplicate'
        ) {
          const accepted = {
            ...queued,
            acceptedVersion: team_versions[entry.team_id] ?? 0,
          };
          state.queue[entry.id] = accepted;
          removeIfSynced(state, accepted, payload.syncedVersions);
        } else {
          state.failures[entry.id] = {
            entry,
            cause: result.error_code ?? 'stale',
          };
        }
      }
    },
    /** Fails entries without sending them. */
    rejectEntries(
      state,
      {
        payload,
      }: PayloadAction<{ entries: OutboxEntry[]; cause: FailedEntry['cause'] }>,
    ) {
      for (const entry of payload.entries) {
        state.failures[entry.id] = { entry, cause: payload.cause };
        delete state.queue[entry.id];
      }
    },
    removeRowEntries(state, { payload: rowId }: PayloadAction<string>) {
      for (const { entry } of Object.values(state.queue)) {
        if (entry.row_id === rowId) {
          delete state.queue[entry.id];
        }
      }
    },
    markEntriesUnsent(state, { payload: entryIds }: PayloadAction<string[]>) {
      for (const queued of entryIds.flatMap(id => state.queue[id] ?? [])) {
        queued.acceptedVersion = null;
      }
    },
    dismissFailures(state, { payload: entryIds }: PayloadAction<string[]>) {
      entryIds.forEach(entryId => delete state.failures[entryId]);
    },
  },
  extraReducers: builder => {
    builder.addCase(completeSync, (state, { payload }) => {
      for (const queued of listQueuedEntries(state)) {
        removeIfSynced(state, queued, payload.teamVersions);
      }
      flagOverriddenMoves(state, payload.tables, payload.time);
      for (const { entry } of [
        ...listQueuedEntries(state),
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

export const {
  enqueueEntries,
  enqueueMoves,
  applyOutboxResponse,
  rejectEntries,
  removeRowEntries,
  markEntriesUnsent,
  dismissFailures,
} = outboxSlice.actions;
