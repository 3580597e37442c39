import { addDays } from '../time.js';
import { listColumnNames, listColumns } from './columns.js';
import type { TableName } from './rows.js';

// A phone keeps 7 days of dated rows. One more day covers every time zone.
const RETENTION_DAYS = 8;

/** Maps a table to the FROM and WHERE clauses that select its rows. */
export type RowSources = Partial<Record<TableName, string>>;

/** The columns that buildTablesJoin adds. Both are null when no table has a row. */
export interface TableBlock {
  table_name: TableName | null;
  columns_json: string | null;
}

const COLUMN_AGGREGATES: Record<string, string> = {
  team_id: 'json_build_array(page.team_id)',
  pin_hash: 'json_agg(CASE WHEN page.includes_pin_hashes THEN pin_hash END)',
};

export function getFirstRetainedDate(now: Date): string {
  return addDays(now.toISOString(), -RETENTION_DAYS);
}

function buildTableQuery(table: TableName, source: string): string {
  const columns = listColumnNames(table).map(
    name => `'${name}', ${COLUMN_AGGREGATES[name] ?? `json_agg(${name})`}`,
  );
  return `SELECT '${table}' AS table_name, json_build_object(${columns.join(', ')})::text AS columns_json
    FROM (SELECT ${listColumns(table)} FROM ${source}) AS selected HAVING count(*) > 0`;
}

/**
 * Returns a join with one TableBlock for each table that has rows. It must follow a row `page`
 * with team_id, includes_pin_hashes and the values that `sources` use.
 */
export function buildTablesJoin(sources: RowSources): string {
  const tableQueries = Object.entries(sources).map(([table, source]) =>
    buildTableQuery(table as TableName, source),
  );
  return `LEFT JOIN LATERAL (${tableQueries.join(' UNION ALL ')}) AS tables ON true`;
}
