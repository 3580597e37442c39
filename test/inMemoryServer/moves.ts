import {
  buildMoveContext,
  findCompletion,
  predictExceptionEntries,
} from '../../src/domain/moves';
import { applyOutboxEntries } from '../../src/domain/outboxOverlay';
import { getLocalDateTime } from '../../src/domain/time';

export function findMoveErrorCode(server, entry) {
  const { row_id, payload } = entry;
  const { consumers, list_items } = server.tables;
  const targetId = payload.consumer_id;
  if (
    list_items[row_id]?.deleted_at !== null ||
    consumers[targetId]?.deleted_at !== null
  ) {
    return 'not_found';
  }
  if (payload.scope === 'permanent') {
    return null;
  }
  const getDate = (consumerId, time = Date.parse(payload.day_timestamp)) =>
    getLocalDateTime(time, consumers[consumerId].timezone).date;

  if (getDate(targetId) < getDate(targetId, Date.now())) {
    return 'day_ended';
  }
  if (
    !payload.ignores_absence &&
    server
      .listLiveRows('absences')
      .some(
        row =>
          row.consumer_id === targetId && row.local_date === getDate(targetId),
      )
  ) {
    return 'consumer_absent';
  }
  const completion = findCompletion(
    buildMoveContext(server.tables, entry, list_items[row_id]),
  );
  return completion && completion.consumer_id !== targetId
    ? 'item_completed'
    : null;
}

/** Writes the exceptions of a move, and marks the moves that its author had not received. */
export function prepareMove(server, entry) {
  const item = server.tables.list_items[entry.row_id];
  server.replaceTable(
    'schedule_exceptions',
    applyOutboxEntries(
      server.tables.schedule_exceptions,
      predictExceptionEntries(server.tables, entry),
    ),
  );
  const recent_moves = item.recent_moves.map(move =>
    entry.payload.known_move_ids.includes(move.id)
      ? move
      : { ...move, is_overridden: true },
  );
  server.putRows('list_items', [{ ...item, recent_moves }]);
}
