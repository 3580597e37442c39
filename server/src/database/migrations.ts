import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Database } from './pool.js';

const MIGRATION_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the pending migrations and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    logger: { info: () => {}, warn: console.warn, error: console.error },
  });
  return migrations.map(migration => migration.name);
}

export async function listPendingMigrations(
  database: Database,
): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    'SELECT name FROM migrations',
  );
  return (await readdir(MIGRATION_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.basename(fileName, '.sql'))
    .filter(name => !rows.some(row => row.name === name));
}
