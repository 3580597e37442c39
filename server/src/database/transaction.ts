import type { Pool } from 'pg';
import type { Database } from './pool.js';

type TransactionCallback<Result> = (database: Database) => Promise<Result>;

async function runInTransaction<Result>(
  pool: Pool,
  beginStatement: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(beginStatement);
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

export function runTransaction<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return runInTransaction(pool, 'BEGIN', callback);
}

/** Every query of `callback` reads the same database snapshot. */
export function runReadTransaction<Result>(
  pool: Pool,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  return runInTransaction(
    pool,
    'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
    callback,
  );
}
