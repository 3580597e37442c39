import { onTestFinished } from 'vitest';
import { services } from '../support/testServer.js';

/** Runs the PL/pgSQL `statement` before `operation` writes each row of `table`, until the test ends. */
export async function createTrigger(operation, table, statement) {
  await services.pool.query(`
    CREATE FUNCTION run_test_trigger() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN ${statement}; RETURN NEW; END $$;
    CREATE TRIGGER test_trigger BEFORE ${operation} ON ${table}
      FOR EACH ROW EXECUTE FUNCTION run_test_trigger()`);
  onTestFinished(() =>
    services.pool.query('DROP FUNCTION run_test_trigger CASCADE'),
  );
}

/** Fails the next insert into `table` with PostgreSQL's deadlock error. */
export async function injectDeadlock(table) {
  // A sequence keeps its value when the transaction rolls back.
  await services.pool.query('CREATE SEQUENCE insert_count');
  onTestFinished(() => services.pool.query('DROP SEQUENCE insert_count'));
  await createTrigger(
    'INSERT',
    table,
    "IF nextval('insert_count') = 1 THEN RAISE deadlock_detected; END IF",
  );
}
