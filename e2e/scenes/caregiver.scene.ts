import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import {
  openList,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureConsumerScreen, captureScreen } from './captureScreen';

test('managing a list', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.familyOwner.email);
  await expect(page.getByText('Today so far')).toBeVisible();
  await captureScreen(page, 'caregiver-home');
  await openList(page, 'Maya');
  await captureScreen(page, 'caregiver-list');
  await pressButton(page, /^Catch the bus/);
  await captureScreen(page, 'caregiver-item-schedule');
  await pressButton(page, 'Save');
  await pressButton(page, 'History');
  await captureScreen(page, 'caregiver-history');
  await pressButton(page, 'Back');
  await pressButton(page, "Maya's settings");
  await captureScreen(page, 'caregiver-person');
  await pressButton(page, 'Back');
  await pressButton(page, 'Talking Pictures');
  await captureScreen(page, 'caregiver-phone-use');
  await pressButton(page, 'No, just preview');
  await captureConsumerScreen(page, 'caregiver-preview');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await setSwitches(page, { isOffline: true });
  await openTab(page, 'Library');
  await captureScreen(page, 'caregiver-library');
  await pressButton(page, 'Preview Brush teeth');
  await captureScreen(page, 'caregiver-task-preview');
  await pressButton(page, 'Add to list');
  await page.getByRole('checkbox', { name: 'Walter' }).click();
  await captureScreen(page, 'library-people');
  await pressButton(page, 'Add to list');
  await pressButton(page, 'Set time');
  await captureScreen(page, 'library-set-time');
  await page.keyboard.press('Escape');
  await openTab(page, 'Home');
  await captureScreen(page, 'caregiver-home-offline');
});
