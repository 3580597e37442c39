import { fetchLatestMessage } from '../dev/demo/inboxClient';
import { pressButton } from './support/actions';
import { runStatements } from './support/database';
import { environment, getTimeFromNow } from './support/environment';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

/** Makes the person's items and subscriptions an hour older. */
function backdateRows(person) {
  const statements = ['list_item_revisions', 'missed_item_subscriptions'].map(
    table =>
      `UPDATE ${table} SET created_at = created_at - interval '1 hour' WHERE consumer_id = $1`,
  );
  return runStatements(statements, [person.id]);
}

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
