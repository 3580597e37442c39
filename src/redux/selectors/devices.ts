import { getLastSyncTime } from '../../domain/deviceHealth';
import { formatElapsedTime } from '../../domain/formatting';
import type { Consumer, OutboxEntry } from '../../domain/types';
import type { RootState } from '../store';
import { selectOverlayEntries } from './outbox';
import { selectConsumerRows, selectTable } from './rows';

function affectsList(
  state: RootState,
  entry: OutboxEntry,
  consumerId: string,
): boolean {
  if (entry.table === 'completions') {
    return false;
  }
  if (entry.table === 'tasks') {
    return selectConsumerRows(state, 'list_items', consumerId).some(
      item => item.task_id === entry.row_id,
    );
  }
  // The server's row names the previous person of a reassigned item.
  const rows = [
    selectTable(state, entry.table)[entry.row_id],
    state.localCopy[entry.table][entry.row_id],
  ];
  return (
    entry.row_id === consumerId ||
    rows.some(
      row => row && 'consumer_id' in row && row.consumer_id === consumerId,
    )
  );
}

/** Returns true when every other phone of the person has stored the latest change to their list. */
export function selectIsListDelivered(
  state: RootState,
  consumer: Consumer,
): boolean {
  const otherDevices = selectConsumerRows(state, 'devices', consumer.id).filter(
    device => device.installation_id !== state.installation.id,
  );
  const hasQueuedChange = selectOverlayEntries(state).some(entry =>
    affectsList(state, entry, consumer.id),
  );
  return otherDevices.every(
    device => !hasQueuedChange && device.list_version >= consumer.list_version,
  );
}

/** Returns a line about the person's phones, or null when they have none. */
export function selectSyncDescription(
  state: RootState,
  consumer: Consumer,
): string | null {
  const lastSyncTime = getLastSyncTime(
    selectConsumerRows(state, 'devices', consumer.id),
  );
  if (lastSyncTime === null) {
    return null;
  }
  const delivery = selectIsListDelivered(state, consumer)
    ? 'Phone is up to date'
    : 'Latest change not on the phone yet';
  return `${delivery} · synced ${formatElapsedTime(lastSyncTime, state.runtime.minute)}`;
}
