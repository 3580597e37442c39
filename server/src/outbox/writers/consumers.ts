import { ApiError } from '../../http/errors.js';
import { returnIncludedItems } from '../moves/queries.js';
import {
  assertAccountCaller,
  assertConsumerAccess,
  type OutboxWrite,
} from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { findRow, saveRow } from './rows.js';

// A phone deletes these rows itself when it receives the consumer's tombstone.
const ERASED_TABLES = [
  'completions',
  'schedule_exceptions',
  'absences',
  'list_item_revisions',
  'pairing_codes',
];
// Other people's history refers to the items, and a revoked token must stay known.
const TOMBSTONED_TABLES = ['list_items', 'devices'];

async function eraseConsumerData(
  write: OutboxWrite,
  consumerId: string,
): Promise<void> {
  for (const table of ERASED_TABLES) {
    await write.database.query(`DELETE FROM ${table} WHERE consumer_id = $1`, [
      consumerId,
    ]);
  }
  for (const table of TOMBSTONED_TABLES) {
    await write.database.query(
      `UPDATE ${table} SET deleted_at = $2, sync_version = $3 WHERE consumer_id = $1 AND deleted_at IS NULL`,
      [consumerId, write.now, write.syncVersion],
    );
  }
  await write.database.query(
    "UPDATE consumers SET display_name = '', pin_hash = '' WHERE id = $1",
    [consumerId],
  );
}

export async function writeConsumer(
  write: OutboxWrite,
  entry: EntryOf<'consumers'>,
): Promise<EntryStatus> {
  if (entry.operation === 'update') {
    assertConsumerAccess(write, entry.row_id);
  } else {
    assertAccountCaller(write);
  }
  const existingRow = await findRow(write, 'consumers', entry.row_id);
  if (entry.operation === 'create' && existingRow?.deleted_at) {
    throw new ApiError('not_found', `consumer ${entry.row_id} was deleted`);
  }

  const status = await saveRow(write, entry, existingRow);
  if (status === 'applied' && entry.operation === 'delete' && existingRow) {
    const ownerIds = await returnIncludedItems(write, existingRow);
    ownerIds.forEach(ownerId => write.changedConsumerIds.add(ownerId));
    await eraseConsumerData(write, entry.row_id);
  } else if (status === 'applied') {
    write.changedConsumerIds.add(entry.row_id);
  }
  return status;
}
