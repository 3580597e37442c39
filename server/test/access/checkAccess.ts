import { beforeAll, expect } from 'vitest';

import {
  readSnapshot,
  readTeamData,
  restoreSnapshot,
} from './databaseSnapshot.js';
import { createAccessFixture, EVERYONE } from './fixture.js';

// Any other error means that the rule's request is malformed, and would prove nothing.
const REFUSAL_CODES = [
  'unauthenticated',
  'access_revoked',
  'forbidden',
  'not_found',
  'media_missing',
];

let baseFixture;
let baseSnapshot;

beforeAll(async () => {
  baseFixture = await createAccessFixture();
  baseSnapshot = await readSnapshot();
});

export function assertRefusalCode(errorCode) {
  expect(REFUSAL_CODES).toContain(errorCode);
}

/** Returns a [title, rule] pair for each rule of a table. */
export function listTestCases(rulesByKey) {
  return Object.entries(rulesByKey).flatMap(([key, rules]) =>
    rules.map(rule => [
      `${key}: ${rule.allowed.join(', ') || 'nobody'} can ${rule.action}`,
      rule,
    ]),
  );
}

async function createRuleFixture(rule) {
  await restoreSnapshot(baseSnapshot);
  return { ...baseFixture, ...(await rule.prepare?.(baseFixture)) };
}

/** Returns the callers for whom `attemptAction` resolves to true. Fails when a refused attempt changes data. */
export async function listGrantedCallers(rule, attemptAction) {
  const fixture = await createRuleFixture(rule);
  const snapshot = await readSnapshot();
  const teamIds = [fixture.teamId, fixture.foreignTeam.teamId];
  const initialData = await readTeamData(teamIds);

  const grantedCallers = new Set();
  for (const callerName of EVERYONE) {
    if (await attemptAction(rule, fixture.callers[callerName], fixture)) {
      grantedCallers.add(callerName);
      await restoreSnapshot(snapshot);
    } else {
      const data = await readTeamData(teamIds);
      expect(data, `data after ${callerName} was refused`).toEqual(initialData);
    }
  }
  return grantedCallers;
}
