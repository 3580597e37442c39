import type { DeviceCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import { listColumns } from './columns.js';
import {
  buildTablesJoin,
  getFirstRetainedDate,
  type TableBlock,
} from './rowQueries.js';
import type { Row } from './rows.js';

interface DevicePage {
  epoch: string;
  sync_version: number;
  /** Changes with the team's row, and when an item, a task or a phone becomes visible or invisible. */
  scope_hash: string;
  blocks: TableBlock[];
}

const WITH_PAGE = `WITH page AS NOT MATERIALIZED (
  SELECT $1::uuid AS team_id, $2::uuid AS consumer_id, $3::uuid AS device_id,
    $4::date AS first_date, $5::bigint AS from_version, true AS includes_pin_hashes
)`;

const OWN = 'consumer_id = page.consumer_id';
const OWN_AND_RECENT = `${OWN} AND local_date >= page.first_date`;
const VISIBLE_DEVICES = `devices WHERE ${OWN} AND deleted_at IS NULL`;
const VISIBLE_ITEMS = `list_items WHERE deleted_at IS NULL AND (${OWN} OR id = ANY(ARRAY(
  SELECT list_item_id FROM schedule_exceptions
  WHERE ${OWN_AND_RECENT} AND kind = 'include' AND deleted_at IS NULL
)))`;
const VISIBLE_TASKS = `tasks WHERE team_id = page.team_id AND deleted_at IS NULL
  AND (created_by_device_id = page.device_id OR id = ANY(ARRAY(SELECT task_id FROM ${VISIBLE_ITEMS})))`;

const CHANGED = 'sync_version > page.from_version';
const TABLES_JOIN = buildTablesJoin({
  teams: 'teams WHERE id = page.team_id AND page.from_version = 0',
  consumers: `consumers WHERE id = page.consumer_id AND ${CHANGED}`,
  devices: `${VISIBLE_DEVICES} AND ${CHANGED}`,
  tasks: `${VISIBLE_TASKS} AND ${CHANGED}`,
  list_items: `${VISIBLE_ITEMS} AND ${CHANGED}`,
  schedule_exceptions: `schedule_exceptions WHERE ${OWN_AND_RECENT} AND ${CHANGED}`,
  absences: `absences WHERE ${OWN_AND_RECENT} AND ${CHANGED}`,
  completions: `completions WHERE ${OWN_AND_RECENT} AND ${CHANGED}`,
});

const SELECT_PAGE = `${WITH_PAGE}, head AS MATERIALIZED (
    SELECT (SELECT epoch FROM sync_epoch), sync_version, encode(sha256(convert_to(concat(
      ROW(${listColumns('teams')}),
      ARRAY(SELECT id FROM ${VISIBLE_DEVICES} ORDER BY id),
      ARRAY(SELECT id FROM ${VISIBLE_ITEMS} ORDER BY id),
      ARRAY(SELECT id FROM ${VISIBLE_TASKS} ORDER BY id)
    ), 'UTF8')), 'base64') AS scope_hash
    FROM page JOIN teams ON teams.id = page.team_id
  )
  SELECT epoch, sync_version, scope_hash, table_name, columns_json FROM head, page ${TABLES_JOIN}`;

function listPageValues(
  device: DeviceCaller,
  fromVersion: number,
  now: Date,
): unknown[] {
  return [
    device.teamId,
    device.consumerId,
    device.deviceId,
    getFirstRetainedDate(now),
    fromVersion,
  ];
}

/** Returns the visible rows with sync_version > fromVersion. */
export async function selectDevicePage(
  database: Database,
  device: DeviceCaller,
  fromVersion: number,
  now: Date,
): Promise<DevicePage> {
  const result = await database.query(
    prepareStatement(SELECT_PAGE),
    listPageValues(device, fromVersion, now),
  );
  return { ...getSingleRow(result), blocks: result.rows };
}

export async function selectDeviceTasks(
  database: Database,
  device: DeviceCaller,
  now: Date,
): Promise<Row<'tasks'>[]> {
  const { rows } = await database.query<Row<'tasks'>>(
    `${WITH_PAGE} SELECT visible.*
     FROM page, LATERAL (SELECT ${listColumns('tasks')} FROM ${VISIBLE_TASKS}) AS visible`,
    listPageValues(device, 0, now),
  );
  return rows;
}
