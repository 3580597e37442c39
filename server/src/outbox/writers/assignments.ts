import { prepareStatement } from '../../database/statements.js';
import type { Row } from '../../sync/rows.js';
import { getFirstPairedDate } from '../moves/queries.js';
import type { OutboxWrite } from '../outboxWrite.js';
import type { EntryOf } from '../schemas.js';
import { closeRevision, getEffectiveDate, openRevision } from './revisions.js';
import { getLiveRow } from './rows.js';

/** Marks the list of the item's owner, and of everyone who has the item for a day. */
export function markListsChanged(
  write: OutboxWrite,
  item: Pick<Row<'list_items'>, 'id' | 'consumer_id'>,
): void {
  write.database.sendStatement(
    prepareStatement(`UPDATE consumers SET list_version = $1, sync_version = $1
     WHERE id = ANY($2::uuid || ARRAY(
       SELECT consumer_id FROM schedule_exceptions
       WHERE list_item_id = $3 AND kind = 'include' AND deleted_at IS NULL AND local_date >= $4
     ))`),
    [
      write.syncVersion,
      item.consumer_id,
      item.id,
      getFirstPairedDate(write.now),
    ],
  );
}

export async function endAssignment(
  write: OutboxWrite,
  item: Row<'list_items'>,
  updatedAt: string,
): Promise<void> {
  const consumer = await getLiveRow(write, 'consumers', item.consumer_id);
  const endDate = await getEffectiveDate(write, consumer, updatedAt);
  closeRevision(write, item.id, endDate);
  markListsChanged(write, item);
}

export async function reviseAssignment(
  write: OutboxWrite,
  { row_id, updated_at }: EntryOf<'list_items'>,
  consumer: Row<'consumers'>,
): Promise<void> {
  const effectiveDate = await getEffectiveDate(write, consumer, updated_at);
  closeRevision(write, row_id, effectiveDate);
  openRevision(write, row_id, effectiveDate);
  markListsChanged(write, { id: row_id, consumer_id: consumer.id });
}
