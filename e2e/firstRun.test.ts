import {
  expectAudio,
  getCard,
  getVisibleText,
  pressButton,
  tapButton,
} from './support/actions';
import { environment, getTimeFromNow } from './support/environment';
import { expect, test } from './support/fixtures';
import { generateEmail } from './support/teams';

test('a new user goes from sign-in to a completion in History on the preview page', async ({
  openPhone,
}) => {
  const page = await openPhone({ viewport: { width: 1300, height: 920 } });
  await page.goto(environment.previewUrl);
  await page
    .frameLocator('[name=person]')
    .getByText('See it. Hear it. Do it.')
    .waitFor();
  const [caregiverPhone, personPhone] = [
    page.frame('caregiver'),
    page.frame('person'),
  ];
  const email = generateEmail();

  await test.step('sign in from the inbox', async () => {
    await caregiverPhone.getByLabel('E-mail address').fill(email);
    await pressButton(caregiverPhone, 'Send me a sign-in link');
    await page
      .locator('details', { hasText: email })
      .getByText("Open on caregiver's phone")
      .dispatchEvent('click');
  });

  await test.step('add a person', async () => {
    await pressButton(caregiverPhone, /^Support others/);
    await caregiverPhone.getByLabel('Team name').fill('Our family');
    await caregiverPhone.getByLabel('Your name').fill('Dana');
    await pressButton(caregiverPhone, 'Create team');
    await pressButton(caregiverPhone, 'Add person');
    await caregiverPhone.getByLabel('Name').fill('Sam');
    await caregiverPhone.getByLabel('Caregiver PIN').fill('2580');
    await pressButton(caregiverPhone, 'Save');
  });

  await test.step('pair the second phone', async () => {
    await pressButton(caregiverPhone, 'Pair a phone');
    await pressButton(personPhone, /^I have a pairing code/);
    await personPhone
      .getByLabel('Pairing code')
      .fill(await caregiverPhone.getByText(/^\d{3} \d{3}$/).innerText());
    await pressButton(personPhone, 'Turn on alerts');
    await pressButton(personPhone, 'Continue');
    await pressButton(caregiverPhone, 'Done');
  });

  await test.step('add a timed item', async () => {
    await pressButton(caregiverPhone, 'Add');
    await pressButton(caregiverPhone, 'Add Brush teeth');
    await pressButton(caregiverPhone, 'Done');
    await pressButton(caregiverPhone, /^Brush teeth/);
    await pressButton(caregiverPhone, 'Set a time');
    await caregiverPhone
      .getByLabel('Alert time', { exact: true })
      .fill(getTimeFromNow(2));
    await pressButton(caregiverPhone, 'Save');
    await expect(getCard(personPhone, 'Brush teeth')).toContainText(
      /\d:\d\d\s[AP]M/,
    );
  });

  await test.step('get the alert and press Done', async () => {
    await tapButton(personPhone, 'Listen: Brush teeth');
    await expectAudio(personPhone, /brush_teeth.*\.m4a/);
    await page.clock.fastForward('02:00');
    await expect(personPhone.locator('.notification')).toContainText(
      'Brush teeth',
    );
    await tapButton(personPhone, 'Done');
    await expect(personPhone.locator('.notification')).toBeHidden();
  });

  await pressButton(caregiverPhone, 'History');
  await expect(
    getVisibleText(caregiverPhone, /^\d+:\d\d\s[AP]M/),
  ).toBeVisible();
});
