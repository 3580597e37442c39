import { expect, test } from 'vitest';
import { ROUTES } from '../../src/routes.js';
import {
  assertRefusalCode,
  listGrantedCallers,
  listTestCases,
} from './checkAccess.js';
import { ROUTE_RULES } from './routeRules.js';

async function attemptRequest(rule, caller, fixture) {
  const response = await rule.send(caller, fixture);
  if (!response.ok) {
    assertRefusalCode(response.body.error.code);
    return false;
  }
  return rule.isGranted?.(response, fixture) ?? true;
}

test('every route has an access rule', () => {
  const routeKeys = ROUTES.map(({ method, path }) => `${method} ${path}`);

  expect(Object.keys(ROUTE_RULES).sort()).toEqual(routeKeys.sort());
});

test.each(listTestCases(ROUTE_RULES))('%s', async (_title, rule) => {
  expect(await listGrantedCallers(rule, attemptRequest)).toEqual(
    new Set(rule.allowed),
  );
});
