import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../http/errors.js';
import { assertMediaUsable } from '../../media/access.js';
import { listTaskReferences } from '../../media/references.js';
import type { Row } from '../../sync/rows.js';
import { assertDerivedId, assertRandomId } from '../derivedIds.js';
import { markListsChanged } from '../listVersions.js';
import { assertConsumerAccess, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { endAssignment } from './assignments.js';
import { findRow, saveRow } from './rows.js';

function assertTaskEditable({ caller }: OutboxWrite, task: Row<'tasks'>): void {
  if (task.source === 'builtin') {
    throw new ApiError(
      'forbidden',
      `built-in task ${task.builtin_key} is immutable`,
    );
  }
  if (
    caller.kind === 'device' &&
    task.created_by_device_id !== caller.deviceId
  ) {
    throw new ApiError(
      'forbidden',
      `task ${task.id} was not created by device ${caller.deviceId}`,
    );
  }
}

/** The steps are one column, so an update would otherwise discard the edits that its author had not received. */
function assertStepsUnchanged(
  { replaced_steps }: EntryOf<'tasks', 'update'>,
  task: Row<'tasks'>,
): void {
  if (replaced_steps && !isDeepStrictEqual(replaced_steps, task.steps)) {
    throw new ApiError(
      'steps_changed',
      `replaced_steps differs from the steps of task ${task.id}`,
    );
  }
}

async function deleteItemsOfTask(
  write: OutboxWrite,
  entry: EntryOf<'tasks'>,
): Promise<void> {
  const { rows: items } = await write.database.query<Row<'list_items'>>(
    `UPDATE list_items SET deleted_at = $2, sync_version = $3
     WHERE task_id = $1 AND deleted_at IS NULL
     RETURNING *`,
    [entry.row_id, write.now, write.syncVersion],
  );
  for (const item of items) {
    await endAssignment(write, item, entry.updated_at);
  }
}

async function listTaskItems(
  write: OutboxWrite,
  taskId: string,
): Promise<Row<'list_items'>[]> {
  const { rows } = await write.database.query<Row<'list_items'>>(
    'SELECT * FROM list_items WHERE task_id = $1 AND deleted_at IS NULL',
    [taskId],
  );
  return rows;
}

/** Deleting a task deletes its items, which a paired device may do only on its own list. */
async function assertListsEditable(
  write: OutboxWrite,
  taskId: string,
): Promise<void> {
  for (const item of await listTaskItems(write, taskId)) {
    assertConsumerAccess(write, item.consumer_id);
  }
}

export async function writeTask(
  write: OutboxWrite,
  entry: EntryOf<'tasks'>,
): Promise<EntryStatus> {
  const existingRow = await findRow(write, 'tasks', entry.row_id);
  if (entry.operation === 'create' && entry.payload.source === 'builtin') {
    assertDerivedId(entry.row_id, [
      write.teamId,
      entry.payload.builtin_key ?? '',
    ]);
    if (existingRow) {
      return 'duplicate';
    }
  } else if (entry.operation === 'create') {
    assertRandomId(entry.row_id);
  } else if (entry.operation === 'delete') {
    await assertListsEditable(write, entry.row_id);
  }
  if (existingRow) {
    assertTaskEditable(write, existingRow);
  }
  if (entry.operation === 'update' && existingRow?.deleted_at === null) {
    assertStepsUnchanged(entry, existingRow);
  }
  await assertMediaUsable(write, listTaskReferences(entry.payload));

  const status = await saveRow(write, entry, existingRow, {
    created_by_device_id:
      write.caller.kind === 'device' ? write.caller.deviceId : null,
  });
  if (status === 'applied' && entry.operation === 'delete') {
    await deleteItemsOfTask(write, entry);
  } else if (status === 'applied' && existingRow) {
    for (const item of await listTaskItems(write, entry.row_id)) {
      markListsChanged(write, item);
    }
  }
  return status;
}
