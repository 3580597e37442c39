import { fetchSyncPage } from '../../src/services/sync/syncPages';
import { getButton, pressButton } from '../support/actions';
import {
  fillTitle,
  openLibraryTask,
  openNewTask,
  takePhoto,
} from '../support/editor';
import { expect, test } from '../support/fixtures';
import { chooseFixture } from '../support/media';
import { createTestPerson, createTestTeam } from '../support/teams';

async function fetchTasks(team, source) {
  const { rows } = await fetchSyncPage(team.owner);
  return rows.tasks.filter(task => task.source === source);
}

test('acceptance check 8: a new photo makes a custom copy and leaves the built-in task unchanged', async ({
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  await createTestPerson(team, [{ key: 'wash-hands' }]);
  const builtinTasks = await fetchTasks(team, 'builtin');
  const page = await openSignedInPhone(team.email);
  await openLibraryTask(page, 'Wash hands');

  await takePhoto(page);
  await pressButton(page, 'Save');

  const cards = getButton(page, 'Preview Wash hands');
  await expect(cards.locator('img[src^="blob:"]')).toHaveJSProperty(
    'naturalHeight',
    1080,
  );
  await expect(cards.locator('img[src*="wash_hands"]')).toHaveCount(1);
  await expect
    .poll(() => fetchTasks(team, 'custom'))
    .toMatchObject([
      {
        title: 'Wash hands',
        image_ref: expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/),
      },
    ]);
  expect(await fetchTasks(team, 'builtin')).toEqual(builtinTasks);
});

test('acceptance check 11: a 5-minute video is rejected with the 2-minute limit', async ({
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone((await createTestTeam()).email);
  await openNewTask(page);
  await fillTitle(page, 'Feed Tom');
  await pressButton(page, 'Add video');

  await chooseFixture(page, 'five_minutes.mp4', () =>
    pressButton(page, 'Photo library'),
  );

  await expect(page.getByRole('alert')).toHaveText(
    'This video is 5 minutes long. The limit is 2 minutes.',
  );
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Add video')).toBeVisible();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue(
    'Feed Tom',
  );
});
