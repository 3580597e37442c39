import { expect, test } from 'vitest';
import { runTransaction } from '../src/database/transaction.js';
import { services } from './support/testServer.js';

test('a transaction fails with the error of its last statement, which it did not await', async () => {
  const result = runTransaction(services.pool, async database => {
    database.sendStatement('SELECT 1 / $1', [0]);
  });

  await expect(result).rejects.toThrow('division by zero');
});

test('the error of a sent statement replaces that of the query that it aborts', async () => {
  const result = runTransaction(services.pool, async database => {
    database.sendStatement('SELECT 1 / $1', [0]);
    await database.query('SELECT 1');
  });

  await expect(result).rejects.toThrow('division by zero');
});
