import { prepareStatement } from '../../database/statements.js';
import { listColumns } from '../../sync/columns.js';
import type { Row } from '../../sync/rows.js';
import type { TeamWrite } from '../../sync/teamWrites.js';
import { getLocalDate } from '../../time.js';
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

/** Returns the item's live rows with their consumer's zone, from the earliest current date of any zone. */
export async function selectZonedRows<Table extends DatedTable>(
  write: TeamWrite,
  table: Table,
  itemId: string,
): Promise<ZonedRow<Table>[]> {
  const { rows } = await write.database.query(
    prepareStatement(`SELECT ${listColumns(table)}, (SELECT timezone FROM consumers WHERE id = consumer_id)
     FROM ${table}
     WHERE team_id = $1 AND list_item_id = $2 AND deleted_at IS NULL
       AND local_date >= $3::date - 1`),
    [write.teamId, itemId, getLocalDate(write.now, 'UTC')],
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

export async function isIncludedForOtherConsumer(
  write: TeamWrite,
  occurrence: PersonDay & { list_item_id: string },
): Promise<boolean> {
  const { rows } = await write.database.query(
    `SELECT FROM schedule_exceptions
     WHERE list_item_id = $1 AND consumer_id <> $2 AND local_date = $3
       AND kind = 'include' AND deleted_at IS NULL`,
    [occurrence.list_item_id, occurrence.consumer_id, occurrence.local_date],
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

/** Every written exception gets the updated_at of `item`. */
export async function replaceExceptions(
  write: TeamWrite,
  item: Row<'list_items'>,
  removedIds: string[],
  newExceptions: NewException[],
): Promise<void> {
  await write.database.query(
    'UPDATE schedule_exceptions SET deleted_at = $2, updated_at = $3, sync_version = $4 WHERE id = ANY($1)',
    [removedIds, write.now, item.updated_at, write.syncVersion],
  );
  const newRows = newExceptions.map(exception => ({
    ...exception,
    id: deriveId(item.id, exception.consumer_id, exception.local_date),
  }));
  await write.database.query(
    `INSERT INTO schedule_exceptions
       (id, team_id, list_item_id, consumer_id, local_date, kind, updated_at, sync_version)
     SELECT id, $2, $3, consumer_id, local_date, kind, $4, $5
     FROM json_to_recordset($1) AS input (id uuid, consumer_id uuid, local_date date, kind text)
     ON CONFLICT (id) DO UPDATE SET
       kind = excluded.kind, updated_at = excluded.updated_at,
       sync_version = excluded.sync_version, deleted_at = NULL`,
    [
      JSON.stringify(newRows),
      write.teamId,
      item.id,
      item.updated_at,
      write.syncVersion,
    ],
  );
}

/** Ends the exclusions of the unfinished items that were moved to `consumer` for today or later. Returns their owners' ids. */
export async function returnIncludedItems(
  write: TeamWrite,
  consumer: Row<'consumers'>,
): Promise<string[]> {
  const { rows } = await write.database.query<{ consumer_id: string }>(
    `UPDATE schedule_exceptions SET deleted_at = $3, sync_version = $4
     WHERE kind = 'exclude' AND deleted_at IS NULL AND (list_item_id, local_date) IN (
       SELECT list_item_id, local_date FROM schedule_exceptions
       WHERE consumer_id = $1 AND local_date >= $2 AND kind = 'include' AND deleted_at IS NULL
       EXCEPT
       SELECT list_item_id, local_date FROM completions
       WHERE consumer_id = $1 AND local_date >= $2 AND deleted_at IS NULL
     )
     RETURNING consumer_id`,
    [
      consumer.id,
      getLocalDate(write.now, consumer.timezone),
      write.now,
      write.syncVersion,
    ],
  );
  return rows.map(row => row.consumer_id);
}
