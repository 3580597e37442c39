import type { QueryResult, QueryResultRow } from 'pg';
import { ApiError } from '../http/errors.js';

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

/** Returns the row of a query on one team, which can be deleted after the access check. */
export function getTeamRow<Row extends QueryResultRow>(
  result: QueryResult<Row>,
  teamId: string,
): Row {
  const [row] = result.rows;
  if (!row) {
    throw new ApiError('not_found', `team ${teamId} does not exist`);
  }
  return row;
}
