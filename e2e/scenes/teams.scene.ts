import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { sendInvitation } from '../../dev/demo/members';
import {
  enterPin,
  getButton,
  openPinSheet,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { environment } from '../support/environment';
import { test } from '../support/fixtures';
import { openMessageLink, openPeopleSection } from '../support/members';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from '../support/teams';
import { captureScreen } from './captureScreen';

test('members and invitations', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.familyOwner.email);
  await openPeopleSection(page);
  await pressButton(page, 'Invite someone');
  await page
    .getByLabel('Their e-mail address')
    .fill('alexandria.montgomery.whitfield@example.com');
  await captureScreen(page, 'team-invite');
  await pressButton(page, 'Send invitation');
  await pressButton(page, /Expires in/);
  await captureScreen(page, 'team-sent-invitation');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Marcus/);
  await captureScreen(page, 'team-member');
  await pressButton(page, 'Make owner');
  await captureScreen(page, 'team-transfer');
  await pressButton(page, 'Cancel');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'team-people');
  await pressButton(page, 'Delete team');
  await captureScreen(page, 'team-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Rename team/);
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Save');
  await captureScreen(page, 'team-rename-offline');
});

test("a person's phones", async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.crewCoach.email);
  await openPeopleSection(page);
  await pressButton(page, /^Daniel Alerts/);
  await captureScreen(page, 'team-person');
  await pressButton(page, /^Disconnect /);
  await captureScreen(page, 'team-revoke');
});

test('a viewer of two teams', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.viewer.email);
  await pressButton(page, /switch team$/);
  await captureScreen(page, 'team-switcher');
  await page.getByRole('radio', { name: /^Demo family/ }).click();
  await openPeopleSection(page);
  await captureScreen(page, 'team-viewer');
  await pressButton(page, 'Leave team');
  await captureScreen(page, 'team-leave');
});

test('joining', async ({ openPhone, openSignedInPhone, openPairedPhone }) => {
  const team = await createTestTeam('work');
  await team.owner.sendRequest('patch', '/account', {
    body: { display_name: 'Dana Okafor' },
  });
  const email = generateEmail();
  const message = await sendInvitation(environment, team.owner, team.id, {
    email,
    role: 'coach',
  });
  const newPhone = await openPhone();
  await openMessageLink(newPhone, message);
  await newPhone.getByLabel('Your name').waitFor();
  await captureScreen(newPhone, 'join-sign-up');

  const pairedPhone = await openPairedPhone(await createTestPerson(team));
  await openPinSheet(pairedPhone);
  await enterPin(pairedPhone);
  await openTab(pairedPhone, 'Team');
  await captureScreen(pairedPhone, 'join-paired-team-tab');
  await openMessageLink(pairedPhone, message);
  await captureScreen(pairedPhone, 'join-paired');
  await pressButton(pairedPhone, 'Back');
  await setSwitches(pairedPhone, { isOffline: true });
  await openMessageLink(pairedPhone, message);
  await pairedPhone.getByText("Couldn't open the invitation").waitFor();
  await captureScreen(pairedPhone, 'join-offline');

  const signedInPhone = await openSignedInPhone(email);
  await getButton(signedInPhone, 'Join').waitFor();
  await captureScreen(signedInPhone, 'join-received');
  await pressButton(signedInPhone, 'Decline');
  await captureScreen(signedInPhone, 'join-decline');
  await signedInPhone.keyboard.press('Escape');
  await pressButton(signedInPhone, 'Join');
  await getButton(signedInPhone, /switch team$/).waitFor();
  await openMessageLink(signedInPhone, message);
  await captureScreen(signedInPhone, 'join-used');
});
