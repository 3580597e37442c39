import { MINUTE_MS } from '../../src/domain/time';
import {
  getButton,
  getVisibleText,
  openList,
  pressButton,
} from '../support/actions';
import { test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

test('a pairing code that fails, expires and works', async ({
  openSignedInPhone,
  openPairedPhone,
}) => {
  const person = await createTestPerson(await createTestTeam());
  const page = await openSignedInPhone(person.team.email);
  await openList(page, 'Maya');
  await page.route(/\/pairing$/, route => route.abort());
  await pressButton(page, 'Pair a phone');
  await getVisibleText(page, "Couldn't get a code").waitFor();
  await captureScreen(page, 'pairing-code-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await getVisibleText(page, /^Works once/).waitFor();
  await page.clock.fastForward(16 * MINUTE_MS);
  await getButton(page, 'Get a new code').waitFor();
  await captureScreen(page, 'pairing-code-expired');
  const personPhone = await openPairedPhone(person);
  await getVisibleText(page, "Maya's phone is paired").waitFor();
  await captureScreen(page, 'pairing-done');

  await pressButton(page, 'Done');
  await pressButton(page, "Maya's settings");
  await pressButton(page, 'Change PIN');
  await captureScreen(page, 'person-new-pin');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Remove Maya');
  await captureScreen(page, 'person-remove');
  const otherPhone = await openSignedInPhone(person.team.email);
  await openList(otherPhone, 'Maya');
  await pressButton(page, 'Remove');
  await getVisibleText(otherPhone, 'This person was removed').waitFor();
  await captureScreen(otherPhone, 'person-removed');
  await getVisibleText(personPhone, /disconnected this phone/).waitFor();
  await captureScreen(personPhone, 'pairing-revoked');
  await pressButton(personPhone, /^I have a pairing code/);
  await personPhone.getByLabel('Pairing code').fill('000000');
  await getButton(personPhone, 'Try again').waitFor();
  await captureScreen(personPhone, 'pairing-wrong-code');
});
