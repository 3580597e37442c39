import {
  enterPin,
  expectAudio,
  getButton,
  getCard,
  getVisibleText,
  holdAppIcon,
  openList,
  openPinSheet,
  openTab,
  pressButton,
  setSwitches,
  tapButton,
} from '../support/actions';
import { getTimeFromNow } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from '../support/teams';

test('acceptance check 1: a new person starts with an empty list', async ({
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone(generateEmail());
  await pressButton(page, /^Set up for myself/);
  await page.getByLabel('Name').fill('Sam');
  await page.getByLabel('Your PIN').fill('2580');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Talking Pictures');

  await expect(page.getByText('Nothing to do right now')).toBeVisible();
  await expect(getButton(page, 'Done')).toHaveCount(0);
});

test('acceptance check 2: a task from the Library reaches the paired phone', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(await createTestPerson(team));
  const caregiverPhone = await openSignedInPhone(team.email);

  await openTab(caregiverPhone, 'Library');
  await pressButton(caregiverPhone, 'Preview Brush teeth');
  await pressButton(caregiverPhone, 'Add to list');

  await expect(getCard(personPhone, 'Brush teeth')).toBeVisible({
    timeout: 10_000,
  });
});

test('acceptance check 3: the hidden gesture and the PIN open Caregiver home', async ({
  openPairedPhone,
}) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam()),
  );
  await expect(getButton(page, 'Caregiver mode')).toBeHidden();

  await holdAppIcon(page);
  await pressButton(page, 'Caregiver mode');
  await enterPin(page);

  await expectAudio(page, /gate.*\.m4a/);
  await expect(page.getByText('Today so far')).toBeVisible();
});

test('acceptance check 4: 5 wrong PINs lock the gate for 60 seconds', async ({
  openPairedPhone,
}) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam()),
  );
  const pinField = page.getByLabel('PIN', { exact: true });
  await openPinSheet(page);
  await expect(pinField).toBeEditable();
  await page.clock.pauseAt(Date.now() + 10_000);

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await enterPin(page, '0000');
  }

  await expect(page.getByText('Try again in 60 seconds')).toBeVisible();
  await page.clock.fastForward(59_000);
  await expect(page.getByText('Try again in 1 second')).toBeVisible();
  await expect(pinField).not.toBeEditable();
  await page.clock.resume();
  await expect(pinField).toBeEditable();
});

test('acceptance check 5: a timed item sounds, notifies and shows the overdue ring', async ({
  openPairedPhone,
}) => {
  const person = await createTestPerson(await createTestTeam(), [
    { key: 'take-medicine', daily_time: getTimeFromNow(2) },
  ]);
  const page = await openPairedPhone(person);
  const bell = page.getByRole('img', { name: "It's time: Take medicine" });
  await expect(getCard(page, 'Take medicine')).toBeVisible();
  await expect(bell).toBeHidden();

  await page.clock.fastForward('02:00');

  await expectAudio(page, /alert.*\.m4a/);
  await expect(page.locator('.notification')).toContainText('Take medicine');
  await expect(bell).toBeVisible();
});

test('acceptance check 6: playing through 3 steps records one completion', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const page = await openPairedPhone(
    await createTestPerson(team, [{ key: 'drink-water' }]),
  );

  await tapButton(page, 'Steps');
  for (const stepNumber of [1, 2, 3]) {
    await expect(page.getByText(`Step ${stepNumber} of 3`)).toBeVisible();
    await tapButton(page, 'Next');
  }
  await expect(page.getByText('All done?')).toBeVisible();
  await tapButton(page, 'Yes');

  await expectOneHistoryEntry(
    await openSignedInPhone(team.email),
    'Drink water',
  );
});

test('acceptance check 7: an offline completion syncs and shows once', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const page = await openPairedPhone(
    await createTestPerson(team, [{ key: 'brush-teeth' }]),
  );
  await setSwitches(page, { isOffline: true });

  await tapButton(page, 'Done');
  await expect(page.getByText('All done for today')).toBeVisible();
  await page.reload();
  await expect(page.getByText('All done for today')).toBeVisible();
  await setSwitches(page, { isOffline: false });

  await expectOneHistoryEntry(
    await openSignedInPhone(team.email),
    'Brush teeth',
  );
});

async function expectOneHistoryEntry(page, title) {
  await openList(page, 'Maya');
  await pressButton(page, 'History');
  await expect(getVisibleText(page, /^\d+:\d\d\s[AP]M/)).toHaveCount(1);
  await expect(getVisibleText(page, title)).toHaveCount(1);
}
