import { act, screen } from '@testing-library/react-native';
import { PROFILE } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderSignedOutApp,
  typeText,
} from '../../../test/renderApp';
import { createTestServer, issuePairingCode } from '../../../test/testPhones';
import { MINUTE_MS } from '../../domain/time';

let server;
let adapters;

beforeEach(async () => {
  server = createTestServer();
  ({ adapters } = await renderSignedOutApp(server));
});

async function requestLink(email = PROFILE.email) {
  await typeText('E-mail address', email);
  await pressButton('Send me a sign-in link');
}

function openLatestLink() {
  return act(async () =>
    adapters.links.emitEvent(
      `steplark://sign-in?token=${server.signInLinks.at(-1).token}`,
    ),
  );
}

test("a new account's link leads to Role choice", async () => {
  await requestLink('new@example.com');

  await openLatestLink();

  expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
});

test("a member's code, typed with a space, leads to Caregiver home", async () => {
  await requestLink();

  await typeText(
    'Code from the e-mail',
    server.signInLinks[0].code.replace(/^\d{4}/, '$& '),
  );
  await pressButton('Sign in');

  expect(await screen.findByText('Today so far')).toBeOnTheScreen();
});

test('a mistyped address gets a message and stays in the field', async () => {
  await requestLink('sam@example');

  expect(
    await screen.findByText(/doesn't look like an e-mail address/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'sam@example',
  );
});

test('an expired link says so', async () => {
  await requestLink();
  await advanceTime(15 * MINUTE_MS);

  await openLatestLink();

  expect(await screen.findByText(/That link has expired/)).toBeOnTheScreen();
});

test.each([
  [{ isOffline: true }, /Can't reach Steplark/],
  [{ isRefusing: true }, /isn't available right now/],
  [{ delayMs: MINUTE_MS }, /taking too long/],
])('the fault %j is named as %s', async (fault, expectedMessage) => {
  Object.assign(server.switches, fault);

  await requestLink();
  await advanceTime(MINUTE_MS);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an expired pairing code says so', async () => {
  const code = issuePairingCode(server);
  await advanceTime(15 * MINUTE_MS);
  await pressButton(/I have a pairing code/);

  await typeText('Pairing code', code);

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});
