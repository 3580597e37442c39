import { prepareStatement } from '../database/statements.js';
import type { Row } from '../sync/rows.js';
import { getFirstPairedDate } from './moves/queries.js';
import type { OutboxWrite } from './outboxWrite.js';

/** Marks the list of the item's owner, and of everyone who has the item for a day. */
export function markListsChanged(
  write: OutboxWrite,
  item: Pick<Row<'list_items'>, 'id' | 'consumer_id'>,
): void {
  write.changedConsumerIds.add(item.consumer_id);
  write.changedItemIds.add(item.id);
}

export function updateListVersions(write: OutboxWrite): void {
  if (write.changedConsumerIds.size === 0) {
    return;
  }
  write.database.sendStatement(
    prepareStatement(`UPDATE consumers SET list_version = $2, sync_version = $2
     WHERE team_id = $1 AND id = ANY($3::uuid[] || ARRAY(
       SELECT consumer_id FROM schedule_exceptions
       WHERE list_item_id = ANY($4) AND kind = 'include' AND deleted_at IS NULL AND local_date >= $5
     ))`),
    [
      write.teamId,
      write.syncVersion,
      [...write.changedConsumerIds],
      [...write.changedItemIds],
      getFirstPairedDate(write.now),
    ],
  );
}
