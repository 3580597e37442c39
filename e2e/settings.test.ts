import pg from 'pg';
import { fetchLatestMessage } from '../dev/demo/inboxClient';
import {
  enterPin,
  getButton,
  getCard,
  getVisibleText,
  openPinSheet,
  pressButton,
  tapButton,
} from './support/actions';
import { failStepPlayerRender } from './support/crashes';
import { environment, getTimeFromNow } from './support/environment';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

/** Makes the person's items and subscriptions an hour older. */
async function backdateRows(person) {
  const pool = new pg.Pool({ connectionString: environment.databaseUrl });
  for (const table of ['list_item_revisions', 'missed_item_subscriptions']) {
    await pool.query(
      `UPDATE ${table} SET created_at = created_at - interval '1 hour' WHERE consumer_id = $1`,
      [person.id],
    );
  }
  await pool.end();
}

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

test('the notification check turns alerts on and rings a test alert', async ({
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

test("a disconnected phone leaves the caregiver's card", async ({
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

test('a subscribed caregiver is e-mailed about a missed item', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const person = await createTestPerson(team, [
    { key: 'brush-teeth', daily_time: getTimeFromNow(-31) },
  ]);
  await openPairedPhone(person);
  const phone = await openSignedInPhone(team.email);

  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Missed-item e-mails/);
  await phone.getByRole('switch', { name: 'Maya' }).click();
  await expect(phone.getByRole('switch', { name: 'Maya' })).toBeChecked();
  await backdateRows(person);

  await expect
    .poll(() => fetchLatestMessage(environment.inboxUrl, team.email), {
      timeout: 60_000,
    })
    .toMatchObject({
      subject: "Maya hasn't marked “Brush teeth” done",
      text: expect.stringContaining("Maya's phone last synced at"),
    });
});

test('a screen that fails to render returns to Talking Pictures by itself', async ({
  openPairedPhone,
}) => {
  const phone = await openPairedPhone(
    await createTestPerson(await createTestTeam(), [{ key: 'brush-teeth' }]),
  );
  await failStepPlayerRender(phone);

  await tapButton(phone, 'Steps');

  await expect(phone.getByText('One moment')).toBeVisible();
  await expect(getCard(phone, 'Brush teeth')).toBeVisible();
});
