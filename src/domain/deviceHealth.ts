import { formatDate, formatElapsedTime } from './formatting';
import { addDays, DAY_MS, getLocalDateTime, MINUTE_MS } from './time';
import type { Consumer, Device } from './types';

const STALE_SYNC_THRESHOLD_MS = DAY_MS;

// An open app reports its status every 5 minutes.
const RECENT_SYNC_THRESHOLD_MS = 15 * MINUTE_MS;

export interface DeviceProblem {
  kind:
    | 'no_device'
    | 'alerts_off'
    | 'alerts_inexact'
    | 'alerts_ending'
    | 'storage_full'
    | 'not_synced';
  message: string;
}

export function getLastSyncTime(devices: Device[]): number | null {
  return devices.length === 0
    ? null
    : Math.max(...devices.map(device => Date.parse(device.last_sync_at)));
}

/** Returns true when none of `devices` has synced within RECENT_SYNC_THRESHOLD_MS. */
export function mayHaveUnsentCompletions(
  devices: Device[],
  now: number,
): boolean {
  const lastSyncTime = getLastSyncTime(devices);
  return lastSyncTime !== null && now - lastSyncTime > RECENT_SYNC_THRESHOLD_MS;
}

/** Lists what a caregiver must know about a person's phones, most serious first. */
export function listDeviceProblems(
  consumer: Consumer,
  devices: Device[],
  now: number,
): DeviceProblem[] {
  const lastSyncTime = getLastSyncTime(devices);
  if (lastSyncTime === null) {
    return [{ kind: 'no_device', message: 'No phone set up yet' }];
  }

  const problems: DeviceProblem[] = [];
  const phoneName = `${consumer.display_name}'s phone`;
  if (devices.some(device => !device.notifications_enabled)) {
    problems.push({
      kind: 'alerts_off',
      message: `Alerts are off on ${phoneName}`,
    });
  } else if (devices.some(device => !device.exact_alarms_enabled)) {
    problems.push({
      kind: 'alerts_inexact',
      message: `Alerts may be late on ${phoneName}`,
    });
  }

  const today = getLocalDateTime(now, consumer.timezone).date;
  const [endDate] = devices
    .flatMap(device => device.alerts_end_date ?? [])
    .sort();
  if (endDate && endDate <= addDays(today, 1)) {
    problems.push({
      kind: 'alerts_ending',
      message:
        endDate < today
          ? `Alerts have stopped. Open Steplark on ${phoneName}`
          : `Alerts stop ${formatDate(endDate, today).toLowerCase()} unless Steplark is opened`,
    });
  }

  if (devices.some(device => device.storage_full)) {
    problems.push({
      kind: 'storage_full',
      message: `${phoneName} is too full for new pictures and videos`,
    });
  }

  if (now - lastSyncTime > STALE_SYNC_THRESHOLD_MS) {
    problems.push({
      kind: 'not_synced',
      message: `Phone last synced ${formatElapsedTime(lastSyncTime, now)}`,
    });
  }
  return problems;
}
