import { services } from '../support/testServer.js';

const { rows: tables } = await services.pool.query(
  `SELECT table_name AS name, array_agg(quote_ident(column_name)) AS columns
   FROM information_schema.columns
   WHERE table_schema = 'public' AND is_generated = 'NEVER'
   GROUP BY table_name`,
);

/** Foreign keys are checked at the end of a statement, so the order of `statements` is irrelevant. */
function runAsOneStatement(statements, values) {
  const clauses = statements.map(
    (statement, index) => `statement_${index} AS (${statement})`,
  );
  return services.pool.query(`WITH ${clauses.join(', ')} SELECT`, values);
}

/** Returns the rows of every table, by table name. */
export async function readSnapshot() {
  const selections = tables.map(
    ({ name }) => `(SELECT json_agg(${name}) FROM ${name}) AS ${name}`,
  );
  const { rows } = await services.pool.query(`SELECT ${selections.join(', ')}`);
  return rows[0];
}

export async function restoreSnapshot(snapshot) {
  await runAsOneStatement(tables.map(({ name }) => `DELETE FROM ${name}`));
  await runAsOneStatement(
    tables.map(
      ({ name, columns }, index) =>
        `INSERT INTO ${name} (${columns.join(', ')}) OVERRIDING SYSTEM VALUE
         SELECT ${columns.join(', ')} FROM json_populate_recordset(NULL::${name}, $${index + 1})`,
    ),
    tables.map(({ name }) => JSON.stringify(snapshot[name] ?? [])),
  );
}

/** Reads the teams' rows in every table. A refused Outbox entry still stores a receipt and takes a version. */
export async function readTeamData(teamIds) {
  const teamTables = tables.filter(
    ({ name, columns }) =>
      columns.includes('team_id') && name !== 'outbox_receipts',
  );
  const statements = [
    "SELECT to_jsonb(teams) - 'sync_version' AS data FROM teams WHERE id = ANY($1)",
    ...teamTables.map(
      ({ name }) =>
        `SELECT to_jsonb(${name}) FROM ${name} WHERE team_id = ANY($1)`,
    ),
  ];
  const { rows } = await services.pool.query(
    `${statements.join(' UNION ALL ')} ORDER BY data`,
    [teamIds],
  );
  return rows;
}
