import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { openList, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

async function captureSearch(page, query, name) {
  await page.getByRole('searchbox').fill(query);
  await captureScreen(page, name);
}

test('browsing and searching the Library', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.familyOwner.email);
  await openTab(page, 'Library');
  await captureScreen(page, 'library-grid');
  await pressButton(page, 'Categories');
  await captureScreen(page, 'library-categories');
  await pressButton(page, /^Money and shopping/);
  await captureScreen(page, 'library-category');
  await pressButton(page, 'Show all categories');
  await pressButton(page, 'Categories');
  await pressButton(page, /^Your own/);
  await captureScreen(page, 'library-custom');
  await captureSearch(page, 'cafe', 'library-search');
  await captureSearch(page, 'feed the dog', 'library-search-partial');
  await captureSearch(page, 'piano', 'library-search-empty');
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await captureSearch(page, 'trash', 'library-search-some-hidden');
  await captureSearch(page, 'mop', 'library-search-all-hidden');
});

test('adding a routine', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  await createTestPerson(team, [
    { key: 'roll-silverware' },
    { key: 'brush-teeth' },
  ]);
  await createTestPerson(team, [], { display_name: 'Daniel' });
  const page = await openSignedInPhone(team.email);
  await openList(page, 'Maya');
  await pressButton(page, 'Add');
  await captureScreen(page, 'library-add-tasks');
  await pressButton(page, 'Preview Brush teeth');
  await captureScreen(page, 'library-preview');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await pressButton(page, 'Routines');
  await captureScreen(page, 'library-routines');
  await pressButton(page, /^Café shift/);
  await page.getByRole('checkbox', { name: 'Maya', exact: true }).click();
  await captureScreen(page, 'library-routine-preview');
  await pressButton(page, 'Add 8 tasks');
  await captureScreen(page, 'library-routine-added');
});
