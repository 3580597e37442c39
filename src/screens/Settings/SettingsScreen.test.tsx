import { act, screen } from '@testing-library/react-native';
import {
  buildConsumer,
  buildMembership,
  CONSUMER_ID,
} from '../../../test/factories';
import {
  pressButton,
  pressControl,
  renderCaregiverApp,
  renderConsumerApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { generateId } from '../../domain/ids';
import { verifyPin } from '../../domain/pin';
import { enterCaregiverMode } from '../../redux/slices/modeSlice';

async function openSettings(rows) {
  const app = await renderCaregiverApp(rows);
  await pressButton('Settings');
  return app;
}

async function openPairedSettings() {
  const app = await renderConsumerApp();
  await act(async () => app.store.dispatch(enterCaregiverMode(Date.now())));
  await pressButton('Settings');
  return app;
}

async function savePin(pin) {
  await typeText('New PIN', pin);
  await pressButton('Save PIN');
}

test('an account without a team changes its name', async () => {
  await openSettings({ teams: [], memberships: [], consumers: [] });

  await pressButton(/change your name$/);
  await typeText('Name', 'Samira');
  await pressButton('Save');

  expect(screen.getByText('Samira')).toBeOnTheScreen();
});

test('the new PIN is saved for the chosen person', async () => {
  const walter = buildConsumer({ id: generateId(), display_name: 'Walter' });
  const { server } = await openSettings({
    consumers: [buildConsumer(), walter],
  });

  await pressButton(/^Change PIN/);
  await pressButton(/^Walter/);
  await savePin('9876');

  expect(verifyPin('9876', server.tables.consumers[walter.id].pin_hash)).toBe(
    true,
  );
  expect(verifyPin('9876', server.tables.consumers[CONSUMER_ID].pin_hash)).toBe(
    false,
  );
});

test('a viewer cannot change a PIN or who uses the phone', async () => {
  await openSettings({
    memberships: [buildMembership({ role: 'viewer' })],
    consumers: [buildConsumer({ pin_hash: null })],
  });

  expect(screen.queryByText(/Change PIN|Who uses this phone/)).toBeNull();
});

test('appearance and text size survive a restart', async () => {
  const { adapters } = await openSettings();
  await pressControl('radio', 'Dark');
  await pressControl('radio', 'Largest');

  const { store } = await restartApp(adapters);

  expect(store.getState().installation).toMatchObject({
    appearance: 'dark',
    textScale: 1.5,
  });
});

test('a credit opens its license notice', async () => {
  await openSettings();

  await pressButton('Credits');
  await pressButton(/^Fluent Emoji/);

  expect(
    screen.getByText('Copyright (c) Microsoft Corporation.'),
  ).toBeOnTheScreen();
});

describe('with an unsent change', () => {
  beforeEach(async () => {
    const { server } = await openSettings();
    server.switches.isOffline = true;
    await pressButton(/^Change PIN/);
    await savePin('9876');
  });

  test('the sync status counts it', () => {
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  test('signing out warns that it will be lost', async () => {
    await pressButton('Sign out');

    expect(
      screen.getByText("1 change hasn't been sent yet and will be lost."),
    ).toBeOnTheScreen();
  });
});

describe('on a paired phone', () => {
  test('account settings are absent', async () => {
    await openPairedSettings();

    expect(
      screen.queryByText(
        /Sign out|Delete account|Missed-item e-mails|Who uses/,
      ),
    ).toBeNull();
  });

  test('disconnecting warns that alerts will stop', async () => {
    await openPairedSettings();

    await pressButton('Disconnect this phone');

    expect(
      screen.getByText('Alerts for Maya will stop on this phone.'),
    ).toBeOnTheScreen();
  });

  test('disconnecting offline needs a second confirmation', async () => {
    const { server, adapters } = await openPairedSettings();
    server.switches.isOffline = true;
    await pressButton('Disconnect this phone');

    await pressButton('Disconnect');
    expect(await adapters.keychain.readToken()).not.toBeNull();
    await pressButton('Disconnect anyway');

    expect(await adapters.keychain.readToken()).toBeNull();
  });
});

test('the people who use this phone are named in a sentence', async () => {
  await openSettings();
  await pressButton(/^Who uses this phone/);

  await pressControl('switch', /Maya/);
  await pressButton('Not now');
  await pressButton('Settings');

  expect(screen.getByText('Alerts ring here for Maya')).toBeOnTheScreen();
});
