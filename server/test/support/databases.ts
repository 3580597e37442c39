import { randomUUID } from 'node:crypto';
import dotenv from 'dotenv';
import pg from 'pg';

dotenv.config({ path: new URL('../../../.env', import.meta.url), quiet: true });

export function getDatabaseUrl(databaseName) {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432',
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(templateName = 'template1') {
  const databaseName = `steplark_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`,
  );
  return databaseName;
}

export function dropDatabase(databaseName) {
  return runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
}
