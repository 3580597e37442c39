import type { DatabaseError, Pool, QueryConfig } from 'pg';
import type { Database } from './pool.js';

const DEADLOCK_ERROR_CODE = '40P01';
const MAX_ATTEMPTS = 3;

export interface Transaction extends Database {
  /**
   * Sends a statement without waiting for its result, which saves a round trip. Later statements
   * see its effects. If it fails, the transaction fails with its error.
   */
  sendStatement(statement: string | QueryConfig, values: unknown[]): void;
}

type TransactionCallback<Result> = (database: Transaction) => Promise<Result>;

/** For a callback that sends mail or changes files, which a rollback cannot undo. */
export async function runTransactionOnce<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let statementError: unknown;
  try {
    await client.query('BEGIN');
    const result = await callback({
      query: client.query.bind(client),
      sendStatement(statement, values) {
        client.query(statement, values).catch(error => {
          statementError ??= error;
        });
      },
    });
    // After a failed statement, COMMIT rolls back without an error.
    await client.query('COMMIT');
    if (statementError) {
      throw statementError;
    }
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw statementError ?? error;
  } finally {
    client.release();
  }
}

/**
 * Repeats `callback` after a deadlock, which the implicit locks of foreign keys can cause.
 * `callback` must therefore have no side effect outside the transaction.
 */
export async function runTransaction<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await runTransactionOnce(pool, callback);
    } catch (error) {
      if (
        (error as DatabaseError).code !== DEADLOCK_ERROR_CODE ||
        attempt === MAX_ATTEMPTS
      ) {
        throw error;
      }
    }
  }
}

/** Every query of `callback` reads the same database snapshot. Neither BEGIN nor ROLLBACK delays the result. */
export async function runReadTransaction<Result>(
  pool: Pool,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const [, result] = await Promise.all([
      client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'),
      callback(client),
    ]);
    return result;
  } finally {
    // An error makes the pool discard the connection.
    client.query('ROLLBACK', error => client.release(error));
  }
}
