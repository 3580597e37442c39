import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAccessFixture } from '../access/fixture.js';
import { OUTBOX_RULES } from '../access/outboxRules.js';
import { START_TIME } from '../support/testServer.js';
import { INVALID_VALUES, listExistingIds, listMutations } from './mutations.js';

const BATCH_ENTRY_COUNT = 500;

async function listInvalidEntries(rule, fixture) {
  const { id, ...entry } = rule.buildEntry({
    ...fixture,
    ...(await rule.prepare?.(fixture)),
  });
  return listMutations(
    { team_id: fixture.teamId, updated_at: START_TIME, ...entry },
    [...INVALID_VALUES, ...listExistingIds(fixture)],
  ).map(mutation => ({ ...mutation, id: randomUUID() }));
}

test.each(Object.entries(OUTBOX_RULES))(
  'no invalid "%s" entry fails its batch or a later sync',
  { timeout: 120_000 },
  async (_kind, rules) => {
    for (const rule of rules.filter(({ allowed }) => allowed.length > 0)) {
      const fixture = await createAccessFixture();
      const caller = fixture.callers[rule.allowed[0]];
      const entries = await listInvalidEntries(rule, fixture);

      while (entries.length > 0) {
        const batch = entries.splice(0, BATCH_ENTRY_COUNT);
        expect(await caller.sendEntries(batch)).toHaveLength(batch.length);
      }

      await fixture.owner.api.get('/sync').expect(200);
    }
  },
);

test.each(Object.entries(OUTBOX_RULES))(
  'a "%s" entry that is twice in one batch gets two results',
  async (_kind, [rule]) => {
    const fixture = await createAccessFixture();
    const entry = rule.buildEntry({
      ...fixture,
      ...(await rule.prepare?.(fixture)),
    });

    expect(await fixture.owner.sendEntries([entry, entry])).toHaveLength(2);
  },
);
