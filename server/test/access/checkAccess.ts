import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { createAccessFixture, EVERYONE, readTeamData } from './fixture.js';

// Any other error means that the rule's request is malformed, and would prove nothing.
const REFUSAL_CODES = [
  'unauthenticated',
  'access_revoked',
  'forbidden',
  'not_found',
  'media_missing',
];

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
  const fixture = await createAccessFixture();
  return { ...fixture, ...(await rule.prepare?.(fixture)) };
}

/** Returns the callers for whom `attemptAction` resolves to true. Fails when a refused attempt changes data. */
export async function listGrantedCallers(rule, attemptAction) {
  const grantedCallers = new Set();
  let fixture;
  for (const callerName of EVERYONE) {
    fixture ??= await createRuleFixture(rule);
    const teamIds = [fixture.teamId, fixture.foreignTeam.teamId];
    const initialData = await readTeamData(teamIds);
    const isGranted = await attemptAction(
      rule,
      fixture.callers[callerName],
      fixture,
    );
    const data = await readTeamData(teamIds);
    if (isGranted) {
      grantedCallers.add(callerName);
    } else {
      expect(data, `data after ${callerName} was refused`).toEqual(initialData);
    }
    if (!isDeepStrictEqual(data, initialData)) {
      fixture = undefined;
    }
  }
  return grantedCallers;
}
