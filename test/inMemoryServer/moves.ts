import { predictExceptionEntries } from '../../src/domain/moves';
import { applyOutboxEntries } from '../../src/domain/outboxOverlay';
import { getLocalDateTime } from '../../src/domain/time';

export function findMoveErrorCode(server, { row_id, payload }) {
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
  const listDayRows = table =>
    server
      .listLiveRows(table)
      .filter(row => row.local_date === getDate(row.consumer_id));

  if (getDate(targetId) < getDate(targetId, Date.now())) {
    return 'day_ended';
  }
  if (
    !payload.ignores_absence &&
    listDayRows('absences').some(row => row.consumer_id === targetId)
  ) {
    return 'consumer_absent';
  }
  const isCompleted = listDayRows('completions').some(
    row => row.list_item_id === row_id && row.consumer_id !== targetId,
  );
  return isCompleted ? 'item_completed' : null;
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
