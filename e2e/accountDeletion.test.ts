import { addMember } from '../dev/demo/members';
import {
  getCard,
  getVisibleText,
  pressButton,
  readStorage,
} from './support/actions';
import { environment } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from './support/teams';

async function openDeletionScreen(phone) {
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Delete account');
}

async function confirmDeletion(phone) {
  await pressButton(phone, 'Delete my account');
  await pressButton(phone, 'Delete');
  await expect(phone.getByText('Your account was deleted')).toBeVisible();
}

test("deleting an account clears its phones and its team's paired phone", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(
    await createTestPerson(team, [{ key: 'brush-teeth' }]),
  );
  const secondPhone = await openSignedInPhone(team.email);
  await expect(getVisibleText(secondPhone, 'Maya')).toBeVisible();
  const ownerPhone = await openSignedInPhone(team.email);

  await openDeletionScreen(ownerPhone);
  await confirmDeletion(ownerPhone);

  for (const phone of [ownerPhone, secondPhone, personPhone]) {
    await expect
      .poll(() => readStorage(phone))
      .not.toMatch(/Maya|Test team|example\.com/);
    await expect
      .poll(() =>
        phone.evaluate(() =>
          window.phone.services.adapters.keychain.readToken(),
        ),
      )
      .toBeNull();
  }
});

test('a team that is transferred first is not deleted with the account', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(
    await createTestPerson(team, [{ key: 'brush-teeth' }]),
  );
  const email = generateEmail();
  await addMember(environment, team.owner, team.id, {
    email,
    role: 'caregiver',
  });
  const ownerPhone = await openSignedInPhone(team.email);

  await openDeletionScreen(ownerPhone);
  await pressButton(ownerPhone, 'Transfer to a member');
  await ownerPhone.getByRole('radio', { name: email }).click();
  await pressButton(ownerPhone, 'Transfer');
  await confirmDeletion(ownerPhone);

  await expect(
    getVisibleText(await openSignedInPhone(email), 'Maya'),
  ).toBeVisible();
  await expect(getCard(personPhone, 'Brush teeth')).toBeVisible();
});
