import pg from 'pg';
import { environment } from './environment';

/** For state that the API cannot create. Each statement receives `values` as its parameters. */
export async function runStatements(statements, values) {
  const client = new pg.Client(environment.databaseUrl);
  await client.connect();
  try {
    for (const statement of statements) {
      await client.query(statement, values);
    }
  } finally {
    await client.end();
  }
}
