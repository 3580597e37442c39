import { pressButton, setSwitches } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/teams';
import { captureScreen } from './captureScreen';

test('setting up for oneself', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(generateEmail());
  await pressButton(page, /^Set up for myself/);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'self-setup-errors');
  await page.getByLabel('Name').fill('Sam');
  await pressButton(page, 'Continue');
  // Focus scrolls the field into view on a small screen.
  await expect(page.getByLabel('Your PIN')).toBeFocused();
  await page.getByLabel('Your PIN').fill('2580');
  await pressButton(page, 'Continue');
  await setSwitches(page, { deniesNotifications: true });
  await pressButton(page, 'Turn on alerts');
  await captureScreen(page, 'self-alerts-denied');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'self-home');
});
