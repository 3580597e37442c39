import { fetchLatestMessage } from '../dev/demo/inboxClient';
import { addMember } from '../dev/demo/members';
import {
  getCard,
  getVisibleText,
  pressButton,
  readStorage,
} from './support/actions';
import { environment } from './support/environment';
import { expect, test } from './support/fixtures';
import { openMessageLink, openPeopleSection } from './support/members';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from './support/teams';

test('an invitee without an account joins from the e-mail', async ({
  openPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam('work');
  await createTestPerson(team);
  const email = generateEmail();
  const ownerPhone = await openSignedInPhone(team.email);
  await openPeopleSection(ownerPhone);
  await pressButton(ownerPhone, 'Invite someone');
  await ownerPhone.getByLabel('Their e-mail address').fill(email);
  await pressButton(ownerPhone, 'Send invitation');
  await expect(ownerPhone.getByText('Expires in 7 days')).toBeVisible();

  const inviteePhone = await openPhone();
  await openMessageLink(
    inviteePhone,
    await fetchLatestMessage(environment.inboxUrl, email),
  );
  await inviteePhone.getByLabel('Your name').fill('Priya');
  await pressButton(inviteePhone, 'Join');

  await expect(getVisibleText(inviteePhone, 'Maya')).toBeVisible();
  await expect(getVisibleText(ownerPhone, 'Priya')).toBeVisible();
  await expect(ownerPhone.getByText('Expires in 7 days')).toBeHidden();
});

test("a revoked phone deletes the person's data", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(
    await createTestPerson(team, [{ key: 'brush-teeth' }]),
  );
  await expect(getCard(personPhone, 'Brush teeth')).toBeVisible();
  await expect.poll(() => readStorage(personPhone)).toContain('Maya');
  const ownerPhone = await openSignedInPhone(team.email);

  await openPeopleSection(ownerPhone);
  await pressButton(ownerPhone, /^Maya Alerts are on/);
  await pressButton(ownerPhone, /^Disconnect /);
  await pressButton(ownerPhone, 'Disconnect phone');

  await expect(
    personPhone.getByText('A caregiver disconnected this phone'),
  ).toBeVisible();
  await expect
    .poll(() => readStorage(personPhone))
    .not.toMatch(/Maya|Brush teeth/);
});

test("a removed member's phone deletes the team's data", async ({
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  await createTestPerson(team, [{ key: 'brush-teeth' }]);
  const email = generateEmail();
  await addMember(environment, team.owner, team.id, { email, role: 'coach' });
  const memberPhone = await openSignedInPhone(email);
  await expect.poll(() => readStorage(memberPhone)).toContain('Maya');
  const ownerPhone = await openSignedInPhone(team.email);

  await openPeopleSection(ownerPhone);
  await pressButton(ownerPhone, / Coach$/);
  await pressButton(ownerPhone, 'Remove from team');
  await pressButton(ownerPhone, 'Remove');

  await expect(
    memberPhone.getByText("You're no longer in Test team"),
  ).toBeVisible();
  await expect
    .poll(() => readStorage(memberPhone))
    .not.toMatch(/Maya|Brush teeth|Test team/);
});
