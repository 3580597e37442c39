import { prepareStatement } from '../../database/statements.js';
import { ApiError } from '../../http/errors.js';
import { listColumns } from '../../sync/columns.js';
import type { Row } from '../../sync/rows.js';
import type { TeamWrite } from '../../sync/teamWrites.js';
import type { EntryOf, EntryStatus, OutboxEntry } from '../schemas.js';
import { assertTeamCapacity } from './teamCapacity.js';

// Table and column names in this file come from the zod schemas, which strip unknown keys.
type WritableTable = OutboxEntry['table'];
type RowEntry = EntryOf<WritableTable>;

/** Returns the row, which can be a tombstone. Throws when the id belongs to another team. */
export async function findRow<Table extends WritableTable>(
  write: TeamWrite,
  table: Table,
  id: string,
): Promise<Row<Table> | undefined> {
  const { rows } = await write.database.query(
    prepareStatement(
      `SELECT ${listColumns(table)} FROM ${table} WHERE id = $1`,
    ),
    [id],
  );
  const [row] = rows;
  if (row && row.team_id !== write.teamId) {
    throw new ApiError(
      'not_found',
      `${table} row ${id} is not in team ${write.teamId}`,
    );
  }
  return row;
}

export async function getLiveRow<Table extends WritableTable>(
  write: TeamWrite,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await findRow(write, table, id);
  if (!row || row.deleted_at) {
    throw new ApiError('not_found', `${table} row ${id} does not exist`);
  }
  return row;
}

/** Clamps a device's stamp, so that a fast device clock cannot win later conflicts. */
export function clampTimestamp(write: TeamWrite, timestamp: string): Date {
  return new Date(Math.min(Date.parse(timestamp), write.now.getTime()));
}

function insertRow(
  write: TeamWrite,
  entry: RowEntry,
  serverColumns: object,
): void {
  const row = {
    ...entry.payload,
    ...serverColumns,
    id: entry.row_id,
    team_id: write.teamId,
    updated_at: clampTimestamp(write, entry.updated_at),
    sync_version: write.syncVersion,
  };
  const columns = Object.keys(row).join(', ');
  write.database.sendStatement(
    `INSERT INTO ${entry.table} (${columns})
     SELECT ${columns} FROM json_populate_record(NULL::${entry.table}, $1)`,
    [row],
  );
}

function updateRow(write: TeamWrite, entry: RowEntry): void {
  const row = {
    ...entry.payload,
    updated_at: clampTimestamp(write, entry.updated_at),
    deleted_at: entry.operation === 'delete' ? write.now : null,
    sync_version: write.syncVersion,
  };
  const columns = Object.keys(row).join(', ');
  write.database.sendStatement(
    prepareStatement(`UPDATE ${entry.table}
     SET (${columns}) = (SELECT ${columns} FROM json_populate_record(NULL::${entry.table}, $2))
     WHERE id = $1`),
    [entry.row_id, row],
  );
}

/** Applies `entry` unless `existingRow` is newer. A create revives a tombstone. */
export async function saveRow(
  write: TeamWrite,
  entry: RowEntry,
  existingRow: Row<WritableTable> | undefined,
  serverColumns: object = {},
): Promise<EntryStatus> {
  const isLive = existingRow !== undefined && existingRow.deleted_at === null;
  if (entry.operation === 'delete' && !isLive) {
    return 'duplicate';
  }
  if (entry.operation === 'update' && !isLive) {
    throw new ApiError(
      'not_found',
      `${entry.table} row ${entry.row_id} does not exist`,
    );
  }
  if (!isLive) {
    await assertTeamCapacity(write, entry.table);
  }
  if (!existingRow) {
    insertRow(write, entry, serverColumns);
    return 'applied';
  }
  if (entry.updated_at < existingRow.updated_at) {
    return 'stale';
  }
  updateRow(write, entry);
  return 'applied';
}
