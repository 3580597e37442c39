import pg, { type QueryResult, type QueryResultRow } from 'pg';
import { ApiError } from '../http/errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

class EmptyResultError extends Error {}

/** Returns the row of a query that always has one. An empty result is a server fault. */
export function getSingleRow<Row extends QueryResultRow>(
  result: QueryResult<Row>,
): Row {
  const [row] = result.rows;
  if (!row) {
    throw new EmptyResultError(`${result.command} returned 0 rows, expected 1`);
  }
  return row;
}

function isForeignKeyViolation(error: unknown): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION
  );
}

export function isMissingRowError(error: unknown): boolean {
  return error instanceof EmptyResultError || isForeignKeyViolation(error);
}

/**
 * Returns a rejection handler for a write whose referenced row is not locked, and so can be deleted
 * after the access check. It converts only a violation of `foreignKeyName` to `not_found`.
 */
export function createDeletedRowHandler(
  foreignKeyName: string,
  rowDescription: string,
): (error: unknown) => never {
  return error => {
    throw isForeignKeyViolation(error) && error.constraint === foreignKeyName
      ? new ApiError('not_found', `${rowDescription} does not exist`)
      : error;
  };
}
