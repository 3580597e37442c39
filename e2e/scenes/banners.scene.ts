import { MINUTE_MS } from '../../src/domain/time';
import {
  enterCaregiverMode,
  getVisibleText,
  openList,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { runStatements } from '../support/database';
import { test } from '../support/fixtures';
import { createPersonSince } from '../support/reports';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

test('the banner for a revoked alert permission', async ({
  openPairedPhone,
}) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), [{ key: 'brush-teeth' }]),
  );
  await setSwitches(page, { deniesNotifications: true });
  await page.reload();
  await enterCaregiverMode(page);
  await getVisibleText(page, "This phone won't ring").waitFor();
  await captureScreen(page, 'banner-alert-permission');
});

test('the banner for an unsaved schedule', async ({ openPairedPhone }) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), [{ key: 'brush-teeth' }]),
  );
  async function openItemSheet() {
    await enterCaregiverMode(page);
    await openList(page, 'Maya');
    await pressButton(page, /^Brush teeth/);
  }
  await openItemSheet();
  await pressButton(page, 'Set a time');
  // The idle timeout returns the phone to Talking Pictures.
  await page.clock.fastForward(15 * MINUTE_MS);
  await openItemSheet();
  await getVisibleText(page, "Your earlier changes aren't saved").waitFor();
  await captureScreen(page, 'banner-unsaved-schedule');
});

test('the banner for a phone that has not synced', async ({
  openSignedInPhone,
}) => {
  const { team, person, completeItems } = await createPersonSince(2);
  await completeItems(3, [1, 2]);
  await runStatements(
    [
      "UPDATE devices SET last_sync_at = now() - interval '20 hours' WHERE consumer_id = $1",
    ],
    [person.id],
  );
  const page = await openSignedInPhone(team.email);
  const banner = getVisibleText(page, /^More may be done/);
  await openList(page, 'Maya');
  await pressButton(page, 'History');
  await banner.waitFor();
  await captureScreen(page, 'banner-last-sync-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Reports');
  await banner.waitFor();
  await captureScreen(page, 'banner-last-sync-report');
});
