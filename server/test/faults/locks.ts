import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { services } from '../support/testServer.js';

export const WAIT_OPTIONS = { timeout: 60_000, interval: 20 };

/** Runs `statement` in a transaction that stays open. Returns the function that ends it. */
export async function holdLock(statement, values) {
  const client = new pg.Client(services.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('BEGIN');
  await client.query(statement, values);
  return (endStatement = 'ROLLBACK') => client.query(endStatement);
}

export async function waitForBlockedQueries(queryCount) {
  await vi.waitUntil(async () => {
    const { rowCount } = await services.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount >= queryCount;
  }, WAIT_OPTIONS);
}
