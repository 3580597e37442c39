import type { DeviceCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import { listColumns } from './columns.js';
import { createSmallResultReader, getFirstRetainedDate } from './rowQueries.js';
import type { Row } from './rows.js';
import type { ColumnsByTable } from './schemas.js';

interface DeviceHead {
  epoch: string;
  sync_version: number;
  /** Changes with the team's row, and when an item, a task or a phone becomes visible or invisible. */
  scope_hash: string;
}

// $1 is the team, $2 the consumer, $3 the device, and $4 the first retained date.
const OWN_AND_RECENT = 'consumer_id = $2 AND local_date >= $4';
const VISIBLE_DEVICES = 'devices WHERE consumer_id = $2 AND deleted_at IS NULL';
const VISIBLE_ITEMS = `list_items WHERE deleted_at IS NULL AND (consumer_id = $2 OR id = ANY(ARRAY(
  SELECT list_item_id FROM schedule_exceptions
  WHERE ${OWN_AND_RECENT} AND kind = 'include' AND deleted_at IS NULL
)))`;
const VISIBLE_TASKS = `tasks WHERE team_id = $1 AND deleted_at IS NULL
  AND (created_by_device_id = $3 OR id = ANY(ARRAY(SELECT task_id FROM ${VISIBLE_ITEMS})))`;

const SELECT_HEAD = `
  SELECT (SELECT epoch FROM sync_epoch), sync_version, encode(sha256(convert_to(concat(
    ROW(${listColumns('teams')}),
    ARRAY(SELECT id FROM ${VISIBLE_DEVICES} ORDER BY id),
    ARRAY(SELECT id FROM ${VISIBLE_ITEMS} ORDER BY id),
    ARRAY(SELECT id FROM ${VISIBLE_TASKS} ORDER BY id)
  ), 'UTF8')), 'base64') AS scope_hash
  FROM teams WHERE id = $1`;

// $5 is the version that the device has, or 0 for a snapshot.
const CHANGED = 'sync_version > $5';
const readDeviceRows = createSmallResultReader({
  teams: 'teams WHERE id = $1 AND $5::bigint = 0',
  consumers: `consumers WHERE id = $2 AND ${CHANGED}`,
  devices: `${VISIBLE_DEVICES} AND ${CHANGED}`,
  tasks: `${VISIBLE_TASKS} AND ${CHANGED}`,
  list_items: `${VISIBLE_ITEMS} AND ${CHANGED}`,
  schedule_exceptions: `schedule_exceptions WHERE ${OWN_AND_RECENT} AND ${CHANGED}`,
  absences: `absences WHERE ${OWN_AND_RECENT} AND ${CHANGED}`,
  completions: `completions WHERE ${OWN_AND_RECENT} AND ${CHANGED}`,
});

function listScopeValues(device: DeviceCaller, now: Date): unknown[] {
  return [
    device.teamId,
    device.consumerId,
    device.deviceId,
    getFirstRetainedDate(now),
  ];
}

export async function selectDeviceHead(
  database: Database,
  device: DeviceCaller,
  now: Date,
): Promise<DeviceHead> {
  return getSingleRow(
    await database.query<DeviceHead>(
      prepareStatement(SELECT_HEAD),
      listScopeValues(device, now),
    ),
  );
}

/** Returns the visible rows with sync_version > fromVersion. */
export function selectDeviceRows(
  database: Database,
  device: DeviceCaller,
  fromVersion: number,
  now: Date,
): Promise<ColumnsByTable> {
  return readDeviceRows(database, [
    ...listScopeValues(device, now),
    fromVersion,
  ]);
}

export async function selectDeviceTasks(
  database: Database,
  device: DeviceCaller,
  now: Date,
): Promise<Row<'tasks'>[]> {
  const { rows } = await database.query<Row<'tasks'>>(
    `SELECT ${listColumns('tasks')} FROM ${VISIBLE_TASKS}`,
    listScopeValues(device, now),
  );
  return rows;
}
