import { ROW_SCHEMAS, type TableName } from './rows.js';

export function listColumnNames(table: TableName): string[] {
  return Object.keys(ROW_SCHEMAS[table].shape);
}

/** Returns the synced columns of `table` as a SQL select list, with timestamps in the API format. */
export function listColumns(table: TableName): string {
  return listColumnNames(table).map(formatColumn).join(', ');
}

function formatColumn(column: string): string {
  if (column.endsWith('_at')) {
    // The name 'UTC' would be looked up for each row.
    return `to_char(${column} AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${column}`;
  }
  return column.endsWith('_time')
    ? `to_char(${column}, 'HH24:MI') AS ${column}`
    : column;
}
