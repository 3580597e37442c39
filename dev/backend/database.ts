import path from 'node:path';
import dotenv from 'dotenv';
import pg from 'pg';

const ENVIRONMENT_FILE = path.resolve(__dirname, '../../.env');
const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/steplark';
const DATABASE_URL_PATTERN = /^postgres(ql)?:\/\/[^/?#]*\/[^/?#]+(\?|$)/;

/** Also adds the file's other variables to process.env. A variable that is already set keeps its value. */
export function getDatabaseUrl(environmentFile = ENVIRONMENT_FILE): string {
  // Node 20's process.loadEnvFile drops a variable that follows a byte order mark or a line of spaces.
  dotenv.config({ path: environmentFile, quiet: true });
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || !DATABASE_URL_PATTERN.test(databaseUrl)) {
    throw new Error(
      'DATABASE_URL must have the form postgres://user:password@host:port/database. Percent-encode #, / and ? in the password.',
    );
  }
  return databaseUrl;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Set DATABASE_URL in .env.`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
