import type { QueryResult, QueryResultRow } from 'pg';

/** Returns the row of a query that always returns exactly one. */
export function getSingleRow<Row extends QueryResultRow>(
  result: QueryResult<Row>,
): Row {
  const [row] = result.rows;
  if (!row) {
    throw new Error(`${result.command} returned 0 rows, expected 1`);
  }
  return row;
}
