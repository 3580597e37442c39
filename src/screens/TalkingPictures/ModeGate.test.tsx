import { fireEventAsync, screen } from '@testing-library/react-native';
import { PIN, PROFILE } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderConsumerApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { verifyPin } from '../../domain/pin';
import { MINUTE_MS } from '../../domain/time';

function openPinSheet() {
  return fireEventAsync(
    screen.getByLabelText('Steplark'),
    'accessibilityAction',
  );
}

async function enterWrongPins(attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await typeText('PIN', '0000');
  }
}

async function verifyEmail(server, email) {
  await openPinSheet();
  await pressButton('Forgot PIN?');
  await typeText('E-mail address', email);
  await pressButton('Send me a sign-in link');
  await typeText('Code from the e-mail', server.signInLinks.at(-1).code);
  await pressButton('Continue');
}

test('the gear hides after 5 seconds', async () => {
  await renderConsumerApp();
  await fireEventAsync(screen.getByLabelText('Steplark'), 'longPress');
  await advanceTime(4999);
  expect(screen.getByLabelText('Caregiver mode')).toBeOnTheScreen();

  await advanceTime(1);

  expect(screen.queryByLabelText('Caregiver mode')).toBeNull();
});

test('a wrong PIN says how many tries are left', async () => {
  await renderConsumerApp();
  await openPinSheet();

  await enterWrongPins(2);

  expect(
    screen.getByText("That PIN isn't right. 3 tries left."),
  ).toBeOnTheScreen();
});

test('the lock survives a restart', async () => {
  const { adapters } = await renderConsumerApp();
  await openPinSheet();
  await enterWrongPins(5);

  await restartApp(adapters);
  await openPinSheet();

  expect(
    screen.getByText('Too many tries. Try again in 60 seconds.'),
  ).toBeOnTheScreen();
});

test('caregiver mode returns to Talking Pictures after 5 idle minutes', async () => {
  await renderConsumerApp();
  await openPinSheet();
  await typeText('PIN', PIN);
  await advanceTime(4 * MINUTE_MS);
  expect(screen.getByText('Today so far')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Nothing to do right now')).toBeOnTheScreen();
});

test("a caregiver's e-mail code allows a new PIN", async () => {
  const { server } = await renderConsumerApp();
  await verifyEmail(server, PROFILE.email);

  await typeText('New PIN', '9876');
  await pressButton('Save PIN');

  expect(verifyPin('9876', server.listLiveRows('consumers')[0].pin_hash)).toBe(
    true,
  );
});

test('an address outside the team cannot reset the PIN', async () => {
  const { server } = await renderConsumerApp();

  await verifyEmail(server, 'other@example.com');

  expect(
    await screen.findByText("You don't have permission to do that."),
  ).toBeOnTheScreen();
});
