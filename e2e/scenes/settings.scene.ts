import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import {
  enterPin,
  getButton,
  openPinSheet,
  pressButton,
  setSwitches,
  tapButton,
} from '../support/actions';
import { failStepPlayerRender } from '../support/crashes';
import { test } from '../support/fixtures';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from '../support/teams';
import { captureConsumerScreen, captureScreen } from './captureScreen';

async function captureTarget(page, buttonName, screenshotName) {
  await pressButton(page, buttonName);
  await captureScreen(page, `settings-${screenshotName}`);
}

test('settings of an account', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.familyOwner.email);

  await captureTarget(page, 'Settings', 'main');
  await captureTarget(page, /^Change PIN/, 'pin');
  await pressButton(page, 'Close');
  await captureTarget(page, /^Who uses this phone/, 'phone-use');
  await pressButton(page, 'Done');
  await pressButton(page, /^Missed-item e-mails/);
  await page.getByRole('switch', { name: 'Walter' }).click();
  await captureScreen(page, 'settings-missed-items');
  await pressButton(page, 'Back');
  await captureTarget(page, /^Changes that didn't save/, 'no-failed-changes');
  await pressButton(page, 'Back');
  await captureTarget(page, 'Sign out', 'sign-out');
  await pressButton(page, 'Cancel');
  await captureTarget(page, /^Your data/, 'privacy');
  await pressButton(page, 'Back');
  await captureTarget(page, 'Credits', 'credits');
  await captureTarget(page, /^Fluent Emoji/, 'credits-notice');
  await pressButton(page, 'Done');
  await captureTarget(page, /^Open-source licenses/, 'credits-licenses');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureTarget(page, 'Delete account', 'delete');
  await captureTarget(page, 'Transfer to a member', 'delete-transfer');
  await pressButton(page, 'Close');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Delete my account');
  await captureTarget(page, 'Delete', 'delete-offline');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-main-offline');
});

test('notification check of an account without a team', async ({
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone(
    `alexandria.montgomery.${generateEmail()}`,
  );
  await getButton(page, 'Settings').waitFor();
  await setSwitches(page, { deniesExactAlarms: true, restrictsPower: true });
  await captureTarget(page, 'Settings', 'main-no-team');
  await captureTarget(page, /^Notification check/, 'notifications-off');
  await pressButton(page, 'Allow notifications');
  await pressButton(page, 'Open alarm settings');
  await pressButton(page, 'Open battery settings');
  await captureTarget(page, 'Send a test alert', 'notifications-on');
});

test('settings of a paired phone', async ({ openPairedPhone }) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam()),
  );
  await openPinSheet(page);
  await enterPin(page);
  await getButton(page, 'Settings').waitFor();
  await captureScreen(page, 'caregiver-home-paired');
  await captureTarget(page, 'Settings', 'paired');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Disconnect this phone');
  await captureTarget(page, 'Disconnect', 'paired-disconnect');
});

test('automatic crash recovery', async ({ openPairedPhone }) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), [{ key: 'brush-teeth' }]),
  );
  await failStepPlayerRender(page);
  // Disables the reset timer. A paused clock would also stop the short timers that axe needs.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs >= 3000 ? 0 : scheduleTimer(callback, delayMs, ...parameters);
  });
  await tapButton(page, 'Steps');
  await page.getByText('One moment').waitFor();
  await captureConsumerScreen(page, 'crash-recovery');
});

test('a render error', async ({ openPairedPhone }) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), [{ key: 'brush-teeth' }]),
  );
  await failStepPlayerRender(page);
  await tapButton(page, 'Steps');
  await tapButton(page, 'Steps');
  await captureConsumerScreen(page, 'crash-repeated');
});
