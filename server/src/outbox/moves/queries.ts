import { prepareStatement } from '../../database/statements.js';
import { listColumns } from '../../sync/columns.js';
import type { Row } from '../../sync/rows.js';
import type { TeamWrite } from '../../sync/teamWrites.js';
import { addDays, getLocalDate } from '../../time.js';
import { deriveId } from '../derivedIds.js';

export interface PersonDay {
  consumer_id: string;
  local_date: string;
}

export interface NewException extends PersonDay {
  kind: Row<'schedule_exceptions'>['kind'];
}

type DatedTable = 'completions' | 'schedule_exceptions';
export type ZonedRow<Table extends DatedTable = DatedTable> = Row<Table> & {
  timezone: string;
};

function listZonedColumns(table: DatedTable): string {
  return `${listColumns(table)}, (SELECT timezone FROM consumers WHERE id = consumer_id)`;
}

export function omitPastRows<DatedRow extends ZonedRow>(
  rows: DatedRow[],
  now: Date,
): DatedRow[] {
  return rows.filter(row => row.local_date >= getLocalDate(now, row.timezone));
}

/** Returns the earliest date that a move between two time zones can pair with a current one. */
export function getFirstPairedDate(now: Date): string {
  return addDays(now.toISOString(), -2);
}

/** Returns the item's live rows from getFirstPairedDate, with their consumer's zone. */
export async function selectZonedRows<Table extends DatedTable>(
  write: TeamWrite,
  table: Table,
  itemId: string,
): Promise<ZonedRow<Table>[]> {
  const { rows } = await write.database.query(
    prepareStatement(`SELECT ${listZonedColumns(table)} FROM ${table}
     WHERE team_id = $1 AND list_item_id = $2 AND deleted_at IS NULL
       AND local_date >= $3`),
    [write.teamId, itemId, getFirstPairedDate(write.now)],
  );
  return rows;
}

export async function hasAbsence(
  write: TeamWrite,
  day: PersonDay,
): Promise<boolean> {
  const { rows } = await write.database.query(
    'SELECT FROM absences WHERE consumer_id = $1 AND local_date = $2 AND deleted_at IS NULL',
    [day.consumer_id, day.local_date],
  );
  return rows.length > 0;
}

export async function hasPairedInclusion(
  write: TeamWrite,
  exclusion: Row<'schedule_exceptions'>,
): Promise<boolean> {
  const { rows } = await write.database.query(
    `SELECT FROM schedule_exceptions
     WHERE list_item_id = $1 AND move_id = $2 AND kind = 'include' AND deleted_at IS NULL`,
    [exclusion.list_item_id, exclusion.move_id],
  );
  return rows.length > 0;
}

export async function updateMovedItem(
  write: TeamWrite,
  item: Row<'list_items'>,
): Promise<void> {
  await write.database.query(
    `UPDATE list_items
     SET consumer_id = $2, position = $3, recent_moves = $4, updated_at = $5, sync_version = $6
     WHERE id = $1`,
    [
      item.id,
      item.consumer_id,
      item.position,
      JSON.stringify(item.recent_moves),
      item.updated_at,
      write.syncVersion,
    ],
  );
}

/** Every written exception gets the updated_at of `item`, and every new one `moveId`. */
export async function replaceExceptions(
  write: TeamWrite,
  item: Row<'list_items'>,
  moveId: string,
  removedIds: string[],
  newExceptions: NewException[],
): Promise<void> {
  await write.database.query(
    'UPDATE schedule_exceptions SET move_id = NULL, deleted_at = $2, updated_at = $3, sync_version = $4 WHERE id = ANY($1)',
    [removedIds, write.now, item.updated_at, write.syncVersion],
  );
  const newRows = newExceptions.map(exception => ({
    ...exception,
    id: deriveId(item.id, exception.consumer_id, exception.local_date),
  }));
  await write.database.query(
    `INSERT INTO schedule_exceptions
       (id, team_id, list_item_id, consumer_id, local_date, kind, updated_at, sync_version, move_id)
     SELECT id, $2, $3, consumer_id, local_date, kind, $4, $5, $6
     FROM json_to_recordset($1) AS input (id uuid, consumer_id uuid, local_date date, kind text)
     ON CONFLICT (id) DO UPDATE SET
       kind = excluded.kind, updated_at = excluded.updated_at,
       sync_version = excluded.sync_version, move_id = excluded.move_id, deleted_at = NULL`,
    [
      JSON.stringify(newRows),
      write.teamId,
      item.id,
      item.updated_at,
      write.syncVersion,
      moveId,
    ],
  );
}

/** Ends the current and future exclusions of the unfinished items that were moved to `consumer`. Returns their owners' ids. */
export async function returnIncludedItems(
  write: TeamWrite,
  consumer: Row<'consumers'>,
): Promise<string[]> {
  // A completion has the same derived id as the inclusion of its occurrence.
  const { rows } = await write.database.query<ZonedRow<'schedule_exceptions'>>(
    `SELECT ${listZonedColumns('schedule_exceptions')} FROM schedule_exceptions
     WHERE kind = 'exclude' AND deleted_at IS NULL AND (list_item_id, move_id) IN (
       SELECT list_item_id, move_id FROM schedule_exceptions AS inclusion
       WHERE consumer_id = $1 AND kind = 'include' AND deleted_at IS NULL
         AND NOT EXISTS (SELECT FROM completions WHERE id = inclusion.id AND deleted_at IS NULL)
     )`,
    [consumer.id],
  );
  const exclusions = omitPastRows(rows, write.now);
  await write.database.query(
    'UPDATE schedule_exceptions SET deleted_at = $2, sync_version = $3 WHERE id = ANY($1)',
    [exclusions.map(row => row.id), write.now, write.syncVersion],
  );
  return exclusions.map(row => row.consumer_id);
}
