import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  type DeviceProblem,
  getLastSyncTime,
  listDeviceProblems,
} from '../../domain/deviceHealth';
import { formatElapsedTime } from '../../domain/formatting';
import type { Consumer, OutboxEntry } from '../../domain/types';
import type { RootState } from '../store';
import { selectOverlayEntries } from './outbox';
import { selectConsumerRows, selectRows, selectTable } from './rows';

function listAffectedConsumerIds(
  state: RootState,
  entry: OutboxEntry,
): string[] {
  if (entry.table === 'completions') {
    return [];
  }
  if (entry.table === 'consumers' || entry.operation === 'reorder') {
    return [entry.row_id];
  }
  if (entry.table === 'tasks') {
    return selectRows(state, 'list_items')
      .filter(item => item.task_id === entry.row_id)
      .map(item => item.consumer_id);
  }
  // The server's row names the previous person of a reassigned item.
  const rows = [
    selectTable(state, entry.table)[entry.row_id],
    state.localCopy[entry.table][entry.row_id],
  ];
  return rows.flatMap(row =>
    row && 'consumer_id' in row ? (row.consumer_id ?? []) : [],
  );
}

/** Computed once per state, not once per person. */
const selectQueuedConsumerIds = lruMemoize(
  (state: RootState) =>
    new Set(
      selectOverlayEntries(state).flatMap(entry =>
        listAffectedConsumerIds(state, entry),
      ),
    ),
);

/** Returns true when every other phone of the person has stored the latest change to their list. */
function selectIsListDelivered(state: RootState, consumer: Consumer): boolean {
  const otherDevices = selectConsumerRows(state, 'devices', consumer.id).filter(
    device => device.installation_id !== state.installation.id,
  );
  const hasQueuedChange = selectQueuedConsumerIds(state).has(consumer.id);
  return otherDevices.every(
    device =>
      !hasQueuedChange &&
      !device.storage_full &&
      device.list_version >= consumer.list_version,
  );
}

export type DeliveryStatus = 'delivered' | 'pending' | 'no_device';

export function selectDeliveryStatus(
  state: RootState,
  consumer: Consumer,
): DeliveryStatus {
  if (selectConsumerRows(state, 'devices', consumer.id).length === 0) {
    return 'no_device';
  }
  return selectIsListDelivered(state, consumer) ? 'delivered' : 'pending';
}

export const selectDeviceProblems = createSelector(
  [
    (_state: RootState, consumer: Consumer) => consumer,
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'devices', id),
    (state: RootState) => state.runtime,
  ],
  (consumer, devices, { minute }): DeviceProblem[] =>
    listDeviceProblems(consumer, devices, minute),
);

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
    ? 'Phone has this list'
    : 'Latest change not on the phone yet';
  return `${delivery} · synced ${formatElapsedTime(lastSyncTime, state.runtime.minute)}`;
}
