import { services } from './testServer.js';

export async function listTableNames() {
  const { rows } = await services.pool.query(
    "SELECT table_name FROM information_schema.tables WHERE table_schema = 'public'",
  );
  return rows.map(row => row.table_name);
}

/** Returns every row of every table as "<table> <JSON>". */
export async function dumpDatabase() {
  const lines = [];
  for (const tableName of await listTableNames()) {
    const { rows } = await services.pool.query(`SELECT * FROM ${tableName}`);
    lines.push(...rows.map(row => `${tableName} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}

/** Returns the dumped rows that contain any of `values`. */
export async function findDumpedRows(values) {
  return (await dumpDatabase()).filter(line =>
    values.some(value => line.includes(value)),
  );
}
