import { listCatalogTasks } from '../src/catalog/catalogTasks';
import { fetchSyncPage } from '../src/services/sync/syncPages';
import {
  expectAudio,
  getButton,
  getCard,
  openList,
  openTab,
  pressButton,
  setSwitches,
  tapButton,
} from './support/actions';
import {
  addVideoStep,
  fillTitle,
  getStepSheet,
  openLibraryTask,
  openNewTask,
  recordVoice,
  takePhoto,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { createCustomItem, waitForStoredFiles } from './support/media';
import { createTestPerson, createTestTeam } from './support/teams';

test('a task with a photo and a recording takes at most 6 taps from the Library', async ({
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const page = await openSignedInPhone(team.email);
  await openTab(page, 'Library');
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });

  await pressButton(page, 'New');
  await takePhoto(page);
  await fillTitle(page, 'Feed Tom');
  await recordVoice(page);
  await pressButton(page, 'Save');

  await expect
    .poll(() => fetchSyncPage(team.owner))
    .toMatchObject({
      rows: {
        tasks: [
          {
            image_ref: expect.stringMatching(/\.jpg$/),
            audio_ref: expect.any(String),
          },
        ],
      },
    });
  expect(await counter.jsonValue()).toEqual({ tapCount: 6 });
});

test('a video task made offline on one phone arrives on the other and plays there offline without having been opened', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const person = await createTestPerson(await createTestTeam());
  const personPhone = await openPairedPhone(person);
  const page = await openSignedInPhone(person.team.email);
  await openList(page, 'Maya');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Add');
  await pressButton(page, 'New');
  await fillTitle(page, 'Feed Tom');
  await takePhoto(page);
  await addVideoStep(page, 'Fill the bowl.', 'landscape.mp4');
  await pressButton(getStepSheet(page), 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText('Not sent')).toBeVisible();

  await setSwitches(page, { isOffline: false });
  await waitForStoredFiles(personPhone, 2);
  await setSwitches(personPhone, { isOffline: true });
  await personPhone.reload();
  await tapButton(getCard(personPhone, 'Feed Tom'), 'Steps');

  const video = personPhone.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 320);
  await expect(video).toHaveJSProperty('ended', true);
});

test('a task with only a title and a picture speaks its title', async ({
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone((await createTestTeam()).email);
  await openNewTask(page);
  await fillTitle(page, 'Feed Tom');
  await takePhoto(page);

  await pressButton(page, 'Try it');

  await expectAudio(page, /^Feed Tom$/);
});

test('finishing a trial returns to the draft and records nothing', async ({
  openSignedInPhone,
}) => {
  const person = await createTestPerson(await createTestTeam());
  await createCustomItem(person, { title: 'Feed Tom' });
  const page = await openSignedInPhone(person.team.email);
  await openLibraryTask(page, 'Feed Tom');
  await setSwitches(page, { isOffline: true });
  await fillTitle(page, 'Feed Tom twice');
  await pressButton(page, 'Try it');

  await tapButton(page, 'Next');
  await tapButton(page, 'Yes');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Feed Tom twice',
  );
  expect(
    await page.evaluate(
      () => window.phone.services.store.getState().outbox.queue,
    ),
  ).toEqual({});
});

test('the picture chooser renders more pictures as it scrolls', async ({
  openSignedInPhone,
}) => {
  const page = await openSignedInPhone((await createTestTeam()).email);
  await openNewTask(page);
  await pressButton(page, 'Choose picture');
  await pressButton(page, 'Steplark pictures');
  await getButton(page, listCatalogTasks()[0].title).hover();
  const distantPicture = getButton(page, listCatalogTasks()[90].title);
  await expect(distantPicture).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(distantPicture).toBeAttached({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});

test('dragging a step reorders it', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone((await createTestTeam()).email, {
    viewport: { width: 390, height: 1200 },
  });
  await openLibraryTask(page, 'Wash hands');
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = await handles.nth(1).boundingBox();

  await page.mouse.down();
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height * 0.75,
    { steps: 30 },
  );
  await page.mouse.up();

  await expect(getButton(page, '2. Turn on the water.')).toBeVisible();
});

test('History keeps the title of a deleted task', async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const person = await createTestPerson(await createTestTeam());
  await createCustomItem(person, { title: 'Feed Tom' });
  const personPhone = await openPairedPhone(person);
  await tapButton(personPhone, 'Done');
  const page = await openSignedInPhone(person.team.email);
  await openLibraryTask(page, 'Feed Tom');

  await pressButton(page, 'Delete task');
  await pressButton(page, 'Delete');
  await personPhone.getByText('Nothing to do right now').waitFor();

  await openTab(page, 'Home');
  await openList(page, 'Maya');
  await pressButton(page, 'History');
  await expect(page.getByText('Feed Tom', { exact: true })).toBeVisible();
});
