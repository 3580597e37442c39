import { prepareStatement } from '../../database/statements.js';
import { isInstallationUsedBy } from '../../devices/queries.js';
import type { Row } from '../../sync/rows.js';
import { getLocalDate } from '../../time.js';
import type { OutboxWrite } from '../outboxWrite.js';
import { clampTimestamp } from './rows.js';

/**
 * Returns the first local date on which `consumer` could see a change. A change made on their own
 * phone showed at once; any other could not show before it reached the server.
 */
export async function getEffectiveDate(
  write: OutboxWrite,
  consumer: Row<'consumers'>,
  updatedAt: string,
): Promise<string> {
  const arrivalDate = getLocalDate(write.now, consumer.timezone);
  const editDate = getLocalDate(
    clampTimestamp(write, updatedAt),
    consumer.timezone,
  );
  if (editDate === arrivalDate || write.caller.kind === 'device') {
    return editDate;
  }
  return (await isInstallationUsedBy(
    write.database,
    write.installationId,
    consumer.id,
  ))
    ? editDate
    : arrivalDate;
}

export function closeRevision(
  write: OutboxWrite,
  itemId: string,
  endDate: string,
): void {
  write.database.sendStatement(
    prepareStatement(`UPDATE list_item_revisions SET valid_to = greatest(valid_from, $2)
     WHERE list_item_id = $1 AND valid_to IS NULL`),
    [itemId, endDate],
  );
}

/** Copies the item's current values. One person's revisions of an item never overlap. */
export function openRevision(
  write: OutboxWrite,
  itemId: string,
  startDate: string,
): void {
  write.database.sendStatement(
    prepareStatement(`INSERT INTO list_item_revisions
       (list_item_id, consumer_id, task_id, daily_time, weekdays, on_date, choosable, created_at, valid_from)
     SELECT id, consumer_id, task_id, daily_time, weekdays, on_date, choosable, $3,
       greatest($2, (
         SELECT max(valid_to) FROM list_item_revisions
         WHERE list_item_id = $1 AND consumer_id = list_items.consumer_id
       ))
     FROM list_items WHERE id = $1`),
    [itemId, startDate, write.now],
  );
}
