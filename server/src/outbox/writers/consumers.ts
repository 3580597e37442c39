import { ApiError } from '../../http/errors.js';
import type { Row } from '../../sync/rows.js';
import { getLocalDate } from '../../time.js';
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
  'pairing_codes',
];
// Other people's history refers to the items, and a revoked token must stay known.
const TOMBSTONED_TABLES = ['list_items', 'devices'];

/** Keeps and closes the revisions of items that another person had for a day, which their reports read. */
async function eraseRevisions(
  write: OutboxWrite,
  consumer: Row<'consumers'>,
): Promise<void> {
  await write.database.query(
    `DELETE FROM list_item_revisions AS revision WHERE consumer_id = $1 AND NOT EXISTS (
       SELECT FROM schedule_exceptions
       WHERE list_item_id = revision.list_item_id AND consumer_id <> $1
     )`,
    [consumer.id],
  );
  await write.database.query(
    `UPDATE list_item_revisions SET valid_to = greatest(valid_from, $2)
     WHERE consumer_id = $1 AND valid_to IS NULL`,
    [consumer.id, getLocalDate(write.now, consumer.timezone)],
  );
}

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
    await eraseRevisions(write, existingRow);
    await eraseConsumerData(write, entry.row_id);
  } else if (status === 'applied') {
    write.changedConsumerIds.add(entry.row_id);
  }
  return status;
}
