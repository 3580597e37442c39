import type { Row } from '../../sync/rows.js';
import { markListsChanged } from '../listVersions.js';
import type { OutboxWrite } from '../outboxWrite.js';
import type { EntryOf } from '../schemas.js';
import { closeRevision, getEffectiveDate, openRevision } from './revisions.js';
import { getLiveRow } from './rows.js';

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
