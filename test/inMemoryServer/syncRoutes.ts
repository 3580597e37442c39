import { convertToColumns } from '../../src/domain/columns';
import { isDeepStrictEqual } from 'node:util';
import { SYNCED_MESSAGE_COUNT } from '../../src/constants/limits';
import { applyOutboxEntries } from '../../src/domain/outboxOverlay';
import { SECOND_MS } from '../../src/domain/time';
import { waitForEvent } from '../../src/services/waiting';
import { addMessageColumns, listTeamMessages } from './messageRoutes';
import { findMoveErrorCode, prepareMove } from './moves';

function listTeamIds(server, caller) {
  const memberships = server
    .listLiveRows('memberships')
    .filter(member => member.profile_id === caller.profile?.id);
  return caller.teamId
    ? [caller.teamId]
    : memberships.map(member => member.team_id);
}

function listVisibleRows(server, caller, table) {
  const teamIds = listTeamIds(server, caller);
  if (caller.consumerId && ['messages', 'resources'].includes(table)) {
    return [];
  }
  if (table === 'messages') {
    return teamIds.flatMap(teamId =>
      listTeamMessages(server, teamId).slice(0, SYNCED_MESSAGE_COUNT),
    );
  }
  const includedItemIds = server
    .listLiveRows('schedule_exceptions')
    .filter(
      row => row.consumer_id === caller.consumerId && row.kind === 'include',
    )
    .map(row => row.list_item_id);
  return server.listLiveRows(table).filter(row => {
    const consumerId = table === 'consumers' ? row.id : row.consumer_id;
    return (
      teamIds.includes(row.team_id ?? row.id) &&
      (!caller.consumerId ||
        !consumerId ||
        consumerId === caller.consumerId ||
        includedItemIds.includes(row.id))
    );
  });
}

function applyEntry(server, caller, entry) {
  if (server.entryErrorCode) {
    return { status: 'rejected', error_code: server.entryErrorCode };
  }
  const row = server.tables[entry.table][entry.row_id];
  const isSecondDone =
    entry.table === 'completions' &&
    entry.operation === 'create' &&
    row?.deleted_at === null;
  if (server.appliedEntryIds.has(entry.id) || isSecondDone) {
    return { status: 'duplicate' };
  }
  if (entry.operation === 'update' && row?.deleted_at !== null) {
    return { status: 'rejected', error_code: 'not_found' };
  }
  if (
    entry.replaced_steps &&
    !isDeepStrictEqual(entry.replaced_steps, row.steps)
  ) {
    return { status: 'rejected', error_code: 'steps_changed' };
  }
  if (row && entry.updated_at < row.updated_at) {
    return { status: 'stale' };
  }
  if (entry.operation === 'move') {
    const errorCode = findMoveErrorCode(server, entry);
    if (errorCode) {
      return { status: 'rejected', error_code: errorCode };
    }
    prepareMove(server, entry);
  }
  server.appliedEntryIds.add(entry.id);
  const isNewMessage =
    entry.table === 'messages' && entry.operation === 'create';
  server.replaceTable(
    entry.table,
    applyOutboxEntries(server.tables[entry.table], [
      isNewMessage ? addMessageColumns(server, caller, entry) : entry,
    ]),
  );
  return { status: 'applied' };
}

function getTeamVersions(server, caller) {
  return Object.fromEntries(
    listTeamIds(server, caller).map(teamId => [teamId, server.version]),
  );
}

export const SYNC_ROUTES = {
  // Any change is answered with a snapshot.
  async 'get /sync'(server, { caller, query, signal }) {
    if (query.timeout_seconds && query.since === String(server.version)) {
      await waitForEvent(listener => {
        server.changeListeners.push(listener);
        const timer = setTimeout(listener, query.timeout_seconds * SECOND_MS);
        return () => clearTimeout(timer);
      }, signal ?? new AbortController().signal);
    }
    const isSnapshot = query.since !== String(server.version);
    const tables = isSnapshot ? Object.keys(server.tables) : [];
    return {
      cursor: String(server.version),
      has_more: false,
      is_snapshot: isSnapshot,
      team_versions: getTeamVersions(server, caller),
      revoked_team_ids: [],
      tables: Object.fromEntries(
        tables.map(table => [
          table,
          [convertToColumns(listVisibleRows(server, caller, table))],
        ]),
      ),
    };
  },

  'post /outbox'(server, { caller, body }) {
    return {
      results: body.entries.map(entry => ({
        entry_id: entry.id,
        ...applyEntry(server, caller, entry),
      })),
      team_versions: getTeamVersions(server, caller),
    };
  },

  'put /device-status'(server, { body }) {
    server.deviceStatus = body;
  },

  'get /history'(
    server,
    { caller, query: { consumer_id, from = '0000', to = '9999' } },
  ) {
    const entries = listVisibleRows(server, caller, 'completions')
      .filter(
        row =>
          (!consumer_id || row.consumer_id === consumer_id) &&
          row.local_date >= from &&
          row.local_date <= to,
      )
      .map(completion => {
        const { title, image_ref, category } =
          server.tables.tasks[completion.task_id];
        return {
          ...completion,
          title,
          image_ref,
          category,
          recorded_by_name: null,
        };
      });
    return { entries, next_cursor: null };
  },
};
