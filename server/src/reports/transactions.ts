import { chunk } from 'es-toolkit';
import { pMapIterable } from 'p-map';
import type { Pool } from 'pg';
import type { Database } from '../database/pool.js';
import { runReadTransaction } from '../database/transaction.js';
import type { Period } from './periods.js';

// Short transactions on a few of the pool's 10 connections leave the rest to other requests.
const PERIODS_PER_TRANSACTION = 5;
const MAX_CONCURRENT_TRANSACTIONS = 3;

/** Every query of `callback` reads the same database snapshot. */
export function runReportTransaction<Result>(
  pool: Pool,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runReadTransaction(pool, async database => {
    // The planner overestimates generate_series, and would compile for longer than the query runs.
    await database.query('SET LOCAL jit = off');
    return callback(database);
  });
}

/** Yields each period's result in order. Each result comes from one database snapshot. */
export async function* readConcurrently<Result>(
  pool: Pool,
  periods: Period[],
  readPeriod: (database: Database, period: Period) => Promise<Result>,
): AsyncGenerator<Result> {
  const readChunk = (chunkPeriods: Period[]): Promise<Result[]> =>
    runReportTransaction(pool, async database => {
      const results = [];
      for (const period of chunkPeriods) {
        results.push(await readPeriod(database, period));
      }
      return results;
    });
  const chunks = chunk(periods, PERIODS_PER_TRANSACTION);
  for await (const results of pMapIterable(chunks, readChunk, {
    concurrency: MAX_CONCURRENT_TRANSACTIONS,
  })) {
    yield* results;
  }
}
