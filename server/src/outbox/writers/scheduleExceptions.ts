import { ApiError } from '../../http/errors.js';
import type { Row } from '../../sync/rows.js';
import { assertDerivedId } from '../derivedIds.js';
import { hasPairedInclusion } from '../moves/queries.js';
import { assertConsumerAccess, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { findRow, getLiveRow, saveRow } from './rows.js';

/** Only another move may end the exclusion of a moved item. Otherwise the item would be on two lists. */
async function isMoveExclusion(
  write: OutboxWrite,
  exception: Row<'schedule_exceptions'> | undefined,
): Promise<boolean> {
  return (
    exception?.kind === 'exclude' &&
    exception.deleted_at === null &&
    hasPairedInclusion(write, exception)
  );
}

async function createException(
  write: OutboxWrite,
  entry: EntryOf<'schedule_exceptions', 'create'>,
): Promise<EntryStatus> {
  const { list_item_id, consumer_id, local_date, kind } = entry.payload;
  assertConsumerAccess(write, consumer_id);
  assertDerivedId(entry.row_id, [list_item_id, consumer_id, local_date]);
  await getLiveRow(write, 'consumers', consumer_id);
  const item = await getLiveRow(write, 'list_items', list_item_id);
  const existingRow = await findRow(write, 'schedule_exceptions', entry.row_id);

  const skipsIncludedItem = kind === 'exclude' && existingRow !== undefined;
  if (
    write.caller.kind === 'device' &&
    item.consumer_id !== consumer_id &&
    !skipsIncludedItem
  ) {
    throw new ApiError(
      'forbidden',
      `list item ${item.id} belongs to another consumer`,
    );
  }
  if (existingRow?.kind === kind && existingRow.deleted_at === null) {
    return 'duplicate';
  }
  if (await isMoveExclusion(write, existingRow)) {
    return 'stale';
  }
  write.changedConsumerIds.add(consumer_id);
  return saveRow(write, entry, existingRow);
}

async function deleteException(
  write: OutboxWrite,
  entry: EntryOf<'schedule_exceptions', 'delete'>,
): Promise<EntryStatus> {
  const existingRow = await findRow(write, 'schedule_exceptions', entry.row_id);
  if (existingRow) {
    assertConsumerAccess(write, existingRow.consumer_id);
    if (await isMoveExclusion(write, existingRow)) {
      return 'stale';
    }
    write.changedConsumerIds.add(existingRow.consumer_id);
  }
  return saveRow(write, entry, existingRow);
}

export function writeScheduleException(
  write: OutboxWrite,
  entry: EntryOf<'schedule_exceptions'>,
): Promise<EntryStatus> {
  return entry.operation === 'create'
    ? createException(write, entry)
    : deleteException(write, entry);
}
