import type { QueryResult, QueryResultRow } from 'pg';
import { ApiError } from '../http/errors.js';

/** Returns the row of a query that returns exactly one, unless it was deleted after the access check. */
export function getSingleRow<Row extends QueryResultRow>(
  result: QueryResult<Row>,
): Row {
  const [row] = result.rows;
  if (!row) {
    throw new ApiError(
      'not_found',
      `${result.command} returned 0 rows, expected 1`,
    );
  }
  return row;
}
