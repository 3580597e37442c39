import { MAX_RECENT_MOVES } from '../../limits.js';
import type { Row } from '../../sync/rows.js';
import { assertAccountCaller, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { endAssignment } from '../writers/assignments.js';
import { assertListCapacity } from '../writers/listItems.js';
import { getEffectiveDate, openRevision } from '../writers/revisions.js';
import { clampTimestamp, getLiveRow } from '../writers/rows.js';
import {
  getPersonDay,
  type MoveContext,
  planDayMove,
  planPermanentMove,
} from './plans.js';
import {
  hasAbsence,
  replaceExceptions,
  selectZonedRows,
  updateMovedItem,
} from './queries.js';

type MoveEntry = EntryOf<'list_items', 'move'>;

async function loadMoveContext(
  write: OutboxWrite,
  item: Row<'list_items'>,
  move: MoveEntry['payload'],
): Promise<MoveContext> {
  const target = await getLiveRow(write, 'consumers', move.consumer_id);
  const dayTime =
    move.scope === 'day' ? new Date(move.day_timestamp) : write.now;
  return {
    item,
    dayTime,
    now: write.now,
    owner: await getLiveRow(write, 'consumers', item.consumer_id),
    target,
    isTargetAbsent:
      !move.ignores_absence &&
      (await hasAbsence(write, getPersonDay(target, dayTime))),
    exceptions: await selectZonedRows(write, 'schedule_exceptions', item.id),
    completions: await selectZonedRows(write, 'completions', item.id),
  };
}

/** Appends `entry`, and marks the moves that its author had not received as overridden. */
function appendRecentMove(
  item: Row<'list_items'>,
  entry: MoveEntry,
): Row<'list_items'>['recent_moves'] {
  const earlierMoves = item.recent_moves.map(({ id, is_overridden }) => ({
    id,
    is_overridden: is_overridden || !entry.payload.known_move_ids.includes(id),
  }));
  return [...earlierMoves, { id: entry.id, is_overridden: false }].slice(
    -MAX_RECENT_MOVES,
  );
}

/** Moves an item to another consumer. The plan comes from the server's rows, not the author's copy. */
export async function writeMove(
  write: OutboxWrite,
  entry: MoveEntry,
): Promise<EntryStatus> {
  assertAccountCaller(write);
  const move = entry.payload;
  const item = await getLiveRow(write, 'list_items', entry.row_id);
  if (entry.updated_at < item.updated_at) {
    return 'stale';
  }
  const context = await loadMoveContext(write, item, move);
  const { removedExceptions, newExceptions } =
    move.scope === 'day' ? planDayMove(context) : planPermanentMove(context);
  const changesOwner =
    move.scope === 'permanent' && move.consumer_id !== item.consumer_id;
  if (changesOwner) {
    await assertListCapacity(write, move.consumer_id);
  }

  const movedItem = {
    ...item,
    ...(changesOwner && {
      consumer_id: move.consumer_id,
      position: move.position,
    }),
    recent_moves: appendRecentMove(item, entry),
    updated_at: clampTimestamp(write, entry.updated_at).toISOString(),
  };
  await updateMovedItem(write, movedItem);
  await replaceExceptions(
    write,
    movedItem,
    entry.id,
    removedExceptions.map(exception => exception.id),
    newExceptions,
  );
  if (changesOwner) {
    await endAssignment(write, item, entry.updated_at);
    openRevision(
      write,
      item.id,
      await getEffectiveDate(write, context.target, entry.updated_at),
    );
  }
  for (const { consumer_id } of [
    move,
    ...removedExceptions,
    ...newExceptions,
  ]) {
    write.changedConsumerIds.add(consumer_id);
  }
  return 'applied';
}
