import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAccessFixture } from '../access/fixture.js';
import { OUTBOX_RULES } from '../access/outboxRules.js';
import { ROUTE_RULES } from '../access/routeRules.js';
import {
  createPairedTeam,
  createTeamOwner,
  issuePairingCode,
  redeemPairingCode,
  sendBatch,
} from '../support/clients.js';
import { buildConsumerEntry, buildDelete } from '../support/entries.js';
import { holdLock, waitForBlockedQueries } from './locks.js';

function convertToRouteRule(rule) {
  return {
    ...rule,
    send: (caller, fixture) => sendBatch(caller, [rule.buildEntry(fixture)]),
  };
}

// These rules make setup requests of their own, which the other writes would fail.
const EXCLUDED_ROUTES = ['post /auth/verify', 'post /pairing/redeem'];

const RULES = [
  ...Object.entries(ROUTE_RULES).flatMap(([route, rules]) =>
    EXCLUDED_ROUTES.includes(route) ? [] : rules,
  ),
  ...Object.values(OUTBOX_RULES).flat().map(convertToRouteRule),
].filter(rule => rule.allowed.length > 0);

test.each([1, 2, 3, 4])(
  'parallel routes and Outbox operations on one team give no server error (seed %i)',
  { timeout: 120_000 },
  async seed => {
    const fixture = await createAccessFixture();
    const [rules] = fc.sample(
      fc.shuffledSubarray(RULES, { minLength: RULES.length }),
      { seed, numRuns: 1 },
    );
    const ruleFixtures = [];
    for (const rule of rules) {
      ruleFixtures.push({ ...fixture, ...(await rule.prepare?.(fixture)) });
    }

    const results = await Promise.all(
      rules.map(async ({ action, allowed, send }, index) => {
        const caller = fixture.callers[allowed[seed % allowed.length]];
        return {
          action,
          status: (await send(caller, ruleFixtures[index])).status,
        };
      }),
    );

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  },
);

test('parallel batches that name two teams in opposite orders all apply', async () => {
  const owner = await createTeamOwner();
  const teamIds = [owner.teamId, randomUUID()];
  await owner.api
    .post('/teams')
    .send({ id: teamIds[1], name: 'Other', kind: 'work' })
    .expect(204);
  const batches = Array.from({ length: 20 }, (_value, index) =>
    (index % 2 ? teamIds : teamIds.toReversed()).map(team_id => ({
      ...buildConsumerEntry(),
      team_id,
    })),
  );

  const results = await Promise.all(batches.map(owner.sendEntries));

  expect(new Set(results.flat().map(result => result.status))).toEqual(
    new Set(['applied']),
  );
});

test('redeeming a code during the deletion of its consumer does not deadlock', async () => {
  const { owner, consumer } = await createPairedTeam();
  const code = await issuePairingCode(owner, consumer);
  const releaseLock = await holdLock(
    'SELECT FROM teams WHERE id = $1 FOR UPDATE',
    [owner.teamId],
  );
  const deletion = owner.sendEntry(buildDelete('consumers', consumer.id));
  await waitForBlockedQueries(1);
  const redemption = redeemPairingCode(code).then(response => response.body);
  await waitForBlockedQueries(2);

  await releaseLock();

  expect(await Promise.all([deletion, redemption])).toMatchObject([
    { status: 'applied' },
    { error: { code: 'code_invalid' } },
  ]);
});
