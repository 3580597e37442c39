import type { OutboxEntry } from '../types';
import { listUploadRefs } from './references';

/** Lists the tasks and items that the server must have before it applies `entry`. */
function listRequiredRowIds({ payload }: OutboxEntry): string[] {
  const {
    task_id,
    list_item_id,
    ordered_ids = [],
  } = payload as {
    task_id?: string;
    list_item_id?: string;
    ordered_ids?: string[];
  };
  return [task_id, list_item_id, ...ordered_ids].flatMap(id => id ?? []);
}

/** Returns the entries that do not depend, even transitively, on the upload of one of `pendingRefs`. */
export function filterSendableEntries(
  entries: OutboxEntry[],
  pendingRefs: string[],
): OutboxEntry[] {
  if (pendingRefs.length === 0) {
    return entries;
  }
  const sendableEntries: OutboxEntry[] = [];
  const blockedRowKeys = new Set<string>();
  // Rows that the server does not have yet, or has on another person's list.
  const unavailableRowIds = new Set<string>();
  for (const entry of entries) {
    const rowKey = `${entry.table}/${entry.row_id}`;
    const isBlocked =
      blockedRowKeys.has(rowKey) ||
      listRequiredRowIds(entry).some(id => unavailableRowIds.has(id)) ||
      listUploadRefs(entry).some(ref => pendingRefs.includes(ref));
    if (!isBlocked) {
      sendableEntries.push(entry);
      continue;
    }
    blockedRowKeys.add(rowKey);
    if (entry.operation === 'create' || 'consumer_id' in entry.payload) {
      unavailableRowIds.add(entry.row_id);
    }
  }
  return sendableEntries;
}
