import { expect, test } from 'vitest';
import { outboxEntrySchema } from '../../src/outbox/schemas.js';
import { sendBatch } from '../support/clients.js';
import {
  assertRefusalCode,
  listGrantedCallers,
  listTestCases,
} from './checkAccess.js';
import { OUTBOX_RULES } from './outboxRules.js';

async function attemptEntry(rule, caller, fixture) {
  const { body } = await sendBatch(caller, [rule.buildEntry(fixture)]);
  if (body.results?.[0].status === 'applied') {
    return true;
  }
  assertRefusalCode(body.error?.code ?? body.results[0].error_code);
  return false;
}

test('every operation on every Outbox table has an access rule', () => {
  const entryKeys = outboxEntrySchema.options.map(
    ({ shape }) => `${shape.operation.value} ${shape.table.value}`,
  );

  expect(Object.keys(OUTBOX_RULES).sort()).toEqual(entryKeys.sort());
});

test.each(listTestCases(OUTBOX_RULES))('%s', async (_title, rule) => {
  expect(await listGrantedCallers(rule, attemptEntry)).toEqual(
    new Set(rule.allowed),
  );
});
