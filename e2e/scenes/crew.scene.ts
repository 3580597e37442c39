import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import {
  getCard,
  openList,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

test('the crew board', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.crewOwner.email);
  const card = getCard(page, 'Daniel');
  await openTab(page, /Team|Crew/);
  await captureScreen(page, 'crew-board');
  await pressButton(card, /^Daniel/);
  await card.getByRole('checkbox', { name: /Mop the floor/ }).click();
  await card.getByRole('checkbox', { name: /Empty the trash/ }).click();
  await captureScreen(page, 'crew-selection');
  // The changes stay on this phone, so that other scenes find the demo data unchanged.
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Copy to…');
  await captureScreen(page, 'crew-copy');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Move to…');
  await page.getByRole('radio', { name: /^Ben/ }).click();
  await captureScreen(page, 'crew-move');
  await pressButton(page, 'Move to Ben');
  await captureScreen(page, 'crew-moved');
  await pressButton(card, 'Day off');
  await captureScreen(page, 'crew-day-off');
  await pressButton(page, 'Give the day off');
  await captureScreen(page, 'crew-hand-over');
  await pressButton(page, 'Not now');
  await openTab(page, 'Home');
  await openList(page, 'Daniel');
  await captureScreen(page, 'crew-list-day-off');
  await pressButton(page, 'Day off');
  await captureScreen(page, 'crew-planned-days');
  await page.keyboard.press('Escape');
  await pressButton(page, /^Mop the floor/);
  await captureScreen(page, 'crew-item-sheet');
});

test('an empty crew', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone((await createTestTeam('work')).email);
  await openTab(page, /Team|Crew/);
  await expect(page.getByText('No people yet')).toBeVisible();
  await captureScreen(page, 'crew-without-people');
});
