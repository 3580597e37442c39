import {
  enterPin,
  getButton,
  getVisibleText,
  openPinSheet,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

test("a PIN changed in Settings opens the gate on the person's phone", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(await createTestPerson(team));
  const caregiverPhone = await openSignedInPhone(team.email);

  await pressButton(caregiverPhone, 'Settings');
  await pressButton(caregiverPhone, /^Change PIN/);
  await caregiverPhone.getByLabel('New PIN', { exact: true }).fill('9876');
  await pressButton(caregiverPhone, 'Save PIN');
  await openPinSheet(personPhone);
  await enterPin(personPhone, '9876');

  await expect(getButton(personPhone, 'Settings')).toBeVisible();
});

test('the notification check displays a test alert', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone((await createTestTeam()).email);

  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Notification check/);
  await pressButton(phone, 'Allow notifications');
  await pressButton(phone, 'Send a test alert');

  await expect(phone.locator('.notification')).toContainText('Test alert');
});

test('signing out returns to Sign-in, also after a restart', async ({
  openSignedInPhone,
}) => {
  const phone = await openSignedInPhone((await createTestTeam()).email);

  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Sign out');
  await pressButton(phone.getByRole('dialog'), 'Sign out');
  await expect(phone.getByLabel('E-mail address')).toBeVisible();
  await phone.reload();

  await expect(phone.getByLabel('E-mail address')).toBeVisible();
});

test("a disconnected phone is removed from the caregiver's card", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(
    await createTestPerson(team, [{ key: 'brush-teeth' }]),
  );
  const caregiverPhone = await openSignedInPhone(team.email);

  await openPinSheet(personPhone);
  await enterPin(personPhone);
  await pressButton(personPhone, 'Settings');
  await pressButton(personPhone, 'Disconnect this phone');
  await pressButton(personPhone, 'Disconnect');

  await expect(personPhone.getByLabel('E-mail address')).toBeVisible();
  await expect(
    getVisibleText(caregiverPhone, /No phone set up yet/),
  ).toBeVisible();
});
