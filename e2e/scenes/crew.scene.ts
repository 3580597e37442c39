import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { CATALOG_TASKS } from '../../src/catalog/catalogTasks';
import { selectRows } from '../../src/redux/selectors/rows';
import { reassignItems } from '../../src/redux/thunks/moves';
import {
  getCard,
  openList,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createHeadlessPhone } from '../support/headlessPhone';
import { createTestPerson, createTestTeam } from '../support/teams';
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
  await pressButton(page, 'Copy');
  await captureScreen(page, 'crew-copy');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Move 2');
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

test("a move that lost to another coach's", async ({ openSignedInPhone }) => {
  const team = await createTestTeam('work');
  await createTestPerson(team, [{ key: 'sweep-the-floor' }], {
    display_name: 'Daniel',
  });
  await createTestPerson(team, [], {
    display_name: 'Rosa-Maria Fernández de la Cruz Montenegro',
  });
  const tom = await createTestPerson(team, [], { display_name: 'Tom' });
  const otherPhone = await createHeadlessPhone(team.owner);
  const page = await openSignedInPhone(team.email);
  await openTab(page, /Team|Crew/);
  await pressButton(page, 'Select all left');
  await pressButton(page, 'Move 1');
  await page.getByRole('radio', { name: /^Rosa/ }).click();
  await page.getByRole('radio', { name: 'From now on' }).click();
  await captureScreen(page, 'crew-move-permanent');
  await pressButton(page, /^Move to Rosa/);
  otherPhone.dispatch(
    reassignItems(selectRows(otherPhone.getState(), 'list_items'), tom.id),
  );
  await otherPhone.syncChanges();
  await expect(page.getByText('Not everything went through.')).toBeVisible();
  await captureScreen(page, 'crew-conflict');
  await pressButton(page, 'See why');
  await captureScreen(page, 'crew-conflict-cause');
});

test('a crew of 50 with 20 items each', async ({ openSignedInPhone }) => {
  const team = await createTestTeam('work');
  const itemPlans = CATALOG_TASKS.slice(0, 20).map(({ key }) => ({ key }));
  for (let index = 0; index < 50; index += 1) {
    await createTestPerson(team, itemPlans, {
      display_name: `Worker ${index + 10}`,
    });
  }
  const page = await openSignedInPhone(team.email);
  await openTab(page, /Team|Crew/);
  await captureScreen(page, 'crew-large');
  await page.getByLabel('Find a person').fill('Zelda');
  await captureScreen(page, 'crew-no-match');
});
