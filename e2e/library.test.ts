import { getCard, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

test('the selected tasks of a routine reach the paired phone', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(await createTestPerson(team));
  const caregiverPhone = await openSignedInPhone(team.email);
  await openTab(caregiverPhone, 'Library');
  await pressButton(caregiverPhone, 'Routines');
  await pressButton(caregiverPhone, /^Bedtime/);
  await caregiverPhone.getByRole('checkbox', { name: 'Take a bath' }).click();

  await pressButton(caregiverPhone, 'Add 4 tasks');

  for (const title of [
    'Put on pajamas',
    'Brush teeth',
    'Use the toilet',
    'Read a book',
  ]) {
    await expect(getCard(personPhone, title)).toBeVisible();
  }
  await expect(getCard(personPhone, 'Take a bath')).toHaveCount(0);
});
