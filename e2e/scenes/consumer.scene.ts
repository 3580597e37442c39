import {
  enterPin,
  getCard,
  openPinSheet,
  pressButton,
  tapButton,
  tapControl,
} from '../support/actions';
import { test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

const CHOICES = [
  'listen-to-music',
  'walk-the-dog',
  'paint',
  'water-plants',
].map(key => ({ key, choosable: true }));

test('the whole list', async ({ openPairedPhone }) => {
  const items = [
    { key: 'take-medicine', daily_time: '08:00' },
    { key: 'brush-teeth' },
    ...CHOICES,
  ];
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), items),
  );
  await captureScreen(page, 'consumer-list');
  await tapButton(getCard(page, 'Take medicine'), 'Done');
  await captureScreen(page, 'consumer-undo');
  await tapButton(page, 'Steps');
  await tapButton(page, 'Next');
  await captureScreen(page, 'consumer-step');
  await tapButton(page, 'Close');
  await tapButton(page, 'Done');
  await captureScreen(page, 'consumer-all-finished');
  await tapButton(page, 'Choose');
  await tapControl(page.getByRole('checkbox', { name: 'Walk the dog' }));
  await captureScreen(page, 'consumer-self-select');
});

test('one at a time', async ({ openPairedPhone }) => {
  const items = [
    { key: 'wash-clothes', daily_time: '19:45' },
    { key: 'take-a-shower' },
  ];
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), items, {
      list_layout: 'one_at_a_time',
    }),
  );
  await captureScreen(page, 'consumer-one-at-a-time');
  await tapButton(page, 'Done');
  await captureScreen(page, 'consumer-early-done');
});

test('the Mode gate', async ({ openPairedPhone }) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam()),
  );
  await captureScreen(page, 'consumer-empty');
  await openPinSheet(page);
  await enterPin(page, '0000');
  await enterPin(page, '12');
  await captureScreen(page, 'gate-wrong-pin');
  await pressButton(page, 'Forgot PIN?');
  await captureScreen(page, 'gate-forgot-pin');
});
