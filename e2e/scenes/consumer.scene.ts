import { MAX_PIN_FAILURES } from '../../src/domain/pin';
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
import { captureConsumerScreen, captureScreen } from './captureScreen';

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
  await captureConsumerScreen(page, 'consumer-list');
  await tapButton(getCard(page, 'Take medicine'), 'Done');
  await captureConsumerScreen(page, 'consumer-undo');
  await tapButton(page, 'Steps');
  await tapButton(page, 'Next');
  await captureConsumerScreen(page, 'consumer-step');
  await tapButton(page, 'Close');
  await tapButton(page, 'Done');
  await captureConsumerScreen(page, 'consumer-all-finished');
  await tapButton(page, 'Choose');
  await tapControl(page.getByRole('checkbox', { name: 'Walk the dog' }));
  await captureConsumerScreen(page, 'consumer-self-select');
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
  await captureConsumerScreen(page, 'consumer-one-at-a-time');
  await tapButton(page, 'Done');
  await captureConsumerScreen(page, 'consumer-early-done');
});

test('the confirmation of Done', async ({ openPairedPhone }) => {
  const items = ['water-plants', 'brush-teeth', 'paint'].map(key => ({ key }));
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), items),
    { reducedMotion: 'no-preference' },
  );
  // The confirmation stays while the time is fixed.
  await page.clock.setFixedTime(Date.now());
  await tapButton(getCard(page, 'Water plants'), 'Done');
  await captureConsumerScreen(page, 'consumer-done');
});

test('the done state of a card', async ({ openPairedPhone }) => {
  const items = [
    { key: 'take-medicine', daily_time: '08:00' },
    { key: 'brush-teeth' },
  ];
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), items),
  );
  // The card stays while the time is fixed.
  await page.clock.setFixedTime(Date.now());
  await tapButton(getCard(page, 'Take medicine'), 'Done');
  await captureConsumerScreen(page, 'consumer-done-card');
});

test('the Mode gate', async ({ openPairedPhone }) => {
  const team = await createTestTeam();
  const page = await openPairedPhone(await createTestPerson(team));
  await captureConsumerScreen(page, 'consumer-empty');
  await openPinSheet(page);
  await enterPin(page, '0000');
  await enterPin(page, '12');
  await captureScreen(page, 'gate-wrong-pin');
  for (
    let failureCount = 1;
    failureCount < MAX_PIN_FAILURES;
    failureCount += 1
  ) {
    await enterPin(page, '0000');
  }
  await captureScreen(page, 'gate-locked');
  await pressButton(page, 'Forgot PIN?');
  await captureScreen(page, 'gate-forgot-pin');
  await page.getByLabel('E-mail address').fill(team.email);
  await pressButton(page, 'Send me a sign-in link');
  await page.getByLabel('Code from the e-mail').waitFor();
  await captureScreen(page, 'gate-forgot-pin-code');
});
