import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { listCatalogTasks } from '../../src/catalog/catalogTasks';
import { buildEmptyStep } from '../../src/domain/taskDraft';
import { selectRows } from '../../src/redux/selectors/rows';
import { reassignItems } from '../../src/redux/thunks/moves';
import {
  getButton,
  getCard,
  openList,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { openLibraryTask } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { createHeadlessPhone } from '../support/headlessPhone';
import { createCustomItem } from '../support/media';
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
  await captureScreen(page, 'crew-selection', { scrollTarget: card });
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

test('adding and pairing several people', async ({
  openSignedInPhone,
  openPhone,
}) => {
  const page = await openSignedInPhone((await createTestTeam('work')).email);
  await pressButton(page, 'Add person');
  await page.getByLabel('Name').fill('Daniel');
  await page.getByLabel('Caregiver PIN').fill('2580');
  await pressButton(page, 'Save, add another');
  await captureScreen(page, 'crew-add-another');
  await page.getByLabel('Name').fill('Rosa');
  // Rosa reaches the server only after the pairing screen has opened.
  await page.route(/\/outbox$/, async route => {
    await page.getByRole('heading', { name: 'Pair a phone' }).waitFor();
    await route.continue();
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Pair a phone');
  const personPhone = await openPhone();
  await personPhone.evaluate(
    code => window.phone.pairPhone(code),
    await page.getByText(/^\d{3} \d{3}$/).innerText(),
  );
  await expect(page.getByText('Pair the next phone')).toBeVisible();
  await captureScreen(page, 'crew-pair-next');
});

test("a step edit that lost to another coach's", async ({
  openSignedInPhone,
}) => {
  const team = await createTestTeam('work');
  await createCustomItem(await createTestPerson(team), {
    title: 'Sanitize the counter',
    steps: [{ ...buildEmptyStep(), text: 'Spray' }],
  });
  const page = await openSignedInPhone(team.email);
  const otherPage = await openSignedInPhone(team.email);
  for (const [editorPage, text] of [
    [page, 'Spray the whole counter'],
    [otherPage, 'Spray three times'],
  ]) {
    await openLibraryTask(editorPage, 'Sanitize the counter');
    await pressButton(editorPage, '1. Spray');
    await editorPage.getByLabel('Words for this step').fill(text);
    await pressButton(editorPage, 'Done');
  }
  await Promise.all([
    otherPage.waitForResponse(/outbox/),
    pressButton(otherPage, 'Save'),
  ]);
  await pressButton(page, 'Save');
  await openTab(page, 'Home');
  await getButton(page, 'Review').first().click();
  await captureScreen(page, 'crew-step-conflict');
});

test('a crew of 50 with 20 items each', async ({ openSignedInPhone }) => {
  const team = await createTestTeam('work');
  const itemPlans = listCatalogTasks()
    .slice(0, 20)
    .map(({ key }) => ({ key }));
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
