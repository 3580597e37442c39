import { getSingleRow } from '../../database/results.js';
import { ApiError } from '../../http/errors.js';
import { MAX_ITEMS_PER_LIST } from '../../limits.js';
import type { Row } from '../../sync/rows.js';
import { assertConsumerAccess, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { endAssignment, reviseAssignment } from './assignments.js';
import { findRow, getLiveRow, saveRow } from './rows.js';

export async function assertListCapacity(
  write: OutboxWrite,
  consumerId: string,
): Promise<void> {
  const result = await write.database.query<{ item_count: number }>(
    'SELECT count(*) AS item_count FROM list_items WHERE consumer_id = $1 AND deleted_at IS NULL',
    [consumerId],
  );
  if (getSingleRow(result).item_count >= MAX_ITEMS_PER_LIST) {
    throw new ApiError(
      'too_many_items',
      `list has reached the limit of ${MAX_ITEMS_PER_LIST} items`,
    );
  }
}

/** A paired device may use built-in tasks, its own tasks, and tasks that were on its list. */
async function assertTaskAccess(
  write: OutboxWrite,
  taskId: string,
): Promise<void> {
  const { caller, database } = write;
  const task = await getLiveRow(write, 'tasks', taskId);
  if (
    caller.kind === 'account' ||
    task.source === 'builtin' ||
    task.created_by_device_id === caller.deviceId
  ) {
    return;
  }
  const { rows } = await database.query(
    `SELECT FROM list_item_revisions WHERE consumer_id = $1 AND task_id = $2
     UNION ALL
     SELECT FROM schedule_exceptions JOIN list_items ON list_items.id = list_item_id
     WHERE schedule_exceptions.consumer_id = $1 AND task_id = $2
       AND kind = 'include' AND schedule_exceptions.deleted_at IS NULL`,
    [caller.consumerId, taskId],
  );
  if (rows.length === 0) {
    throw new ApiError(
      'forbidden',
      `task ${taskId} was never on the list of consumer ${caller.consumerId}`,
    );
  }
}

/** Checks the references of the item as `entry` leaves it, and returns its consumer. */
async function validateItem(
  write: OutboxWrite,
  entry: EntryOf<'list_items', 'create' | 'update'>,
  liveItem: Row<'list_items'> | undefined,
): Promise<Row<'consumers'>> {
  const { consumer_id, task_id } = { ...liveItem, ...entry.payload };
  if (!consumer_id || !task_id) {
    throw new ApiError('not_found', `list item ${entry.row_id} does not exist`);
  }
  assertConsumerAccess(write, consumer_id);
  const consumer = await getLiveRow(write, 'consumers', consumer_id);
  if (consumer_id !== liveItem?.consumer_id) {
    await assertListCapacity(write, consumer_id);
  }
  if (task_id !== liveItem?.task_id) {
    await assertTaskAccess(write, task_id);
  }
  return consumer;
}

/** Only a move changes an item's consumer, so an item that was moved and removed is restored to its last list. */
function keepStoredConsumer(
  entry: EntryOf<'list_items'>,
  existingRow: Row<'list_items'> | undefined,
): EntryOf<'list_items'> {
  return entry.operation === 'create' && existingRow
    ? {
        ...entry,
        payload: { ...entry.payload, consumer_id: existingRow.consumer_id },
      }
    : entry;
}

export async function writeListItem(
  write: OutboxWrite,
  receivedEntry: EntryOf<'list_items'>,
): Promise<EntryStatus> {
  const existingRow = await findRow(write, 'list_items', receivedEntry.row_id);
  const entry = keepStoredConsumer(receivedEntry, existingRow);
  if (existingRow) {
    assertConsumerAccess(write, existingRow.consumer_id);
  }
  const liveItem = existingRow?.deleted_at ? undefined : existingRow;
  const consumer =
    entry.operation === 'delete'
      ? undefined
      : await validateItem(write, entry, liveItem);

  const status = await saveRow(write, entry, existingRow);
  if (status === 'applied' && consumer) {
    await reviseAssignment(write, entry, consumer);
  } else if (status === 'applied' && liveItem) {
    await endAssignment(write, liveItem, entry.updated_at);
  }
  return status;
}

/** Leaves updated_at unchanged, so that a reorder never makes another change stale. */
export async function reorderListItems(
  write: OutboxWrite,
  entry: EntryOf<'list_items', 'reorder'>,
): Promise<EntryStatus> {
  const consumerId = entry.row_id;
  assertConsumerAccess(write, consumerId);
  await getLiveRow(write, 'consumers', consumerId);
  await write.database.query(
    `UPDATE list_items SET position = array_position($2::uuid[], id) - 1, sync_version = $3
     WHERE consumer_id = $1 AND id = ANY($2) AND deleted_at IS NULL`,
    [consumerId, entry.payload.ordered_ids, write.syncVersion],
  );
  write.changedConsumerIds.add(consumerId);
  return 'applied';
}
