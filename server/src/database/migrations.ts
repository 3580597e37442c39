import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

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
