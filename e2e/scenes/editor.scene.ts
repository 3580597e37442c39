import {
  getButton,
  openTab,
  pressButton,
  setSwitches,
  tapControl,
} from '../support/actions';
import {
  addVideoStep,
  fillTitle,
  getStepSheet,
  openLibraryTask,
  openNewTask,
  recordVoice,
} from '../support/editor';
import { test } from '../support/fixtures';
import { chooseFixture } from '../support/media';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureConsumerScreen, captureScreen } from './captureScreen';

test('a built-in task', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone((await createTestTeam()).email);
  await openLibraryTask(page, 'Wash hands');
  await captureScreen(page, 'editor-builtin');
  await pressButton(page, 'Try it');
  await captureConsumerScreen(page, 'editor-trial');
  await tapControl(getButton(page, 'Close').first());
  await pressButton(page, 'Add video');
  await chooseFixture(page, 'five_minutes.mp4', () =>
    pressButton(page, 'Files'),
  );
  await captureScreen(page, 'editor-video-refused');
});

test('a new task', async ({ openSignedInPhone }) => {
  const person = await createTestPerson(await createTestTeam());
  const page = await openSignedInPhone(person.team.email);
  await openNewTask(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-errors');
  await fillTitle(page, 'Feed the cat');
  await pressButton(page, 'Choose picture');
  await captureScreen(page, 'editor-picture-sources');
  await pressButton(page, 'Steplark pictures');
  await captureScreen(page, 'editor-pictures');
  await page.getByLabel('Search pictures').fill('xylophone');
  await captureScreen(page, 'editor-pictures-no-match');
  await page.getByLabel('Search pictures').clear();
  await getButton(page, /cat|pet/i)
    .first()
    .click();
  await recordVoice(page);
  await pressButton(page, /^Voice · /);
  await captureScreen(page, 'editor-voice');
  await page.keyboard.press('Escape');
  await addVideoStep(
    page,
    'Fill the bowl with one scoop of dry food.',
    'landscape.mp4',
  );
  await recordVoice(page, getStepSheet(page));
  await captureScreen(page, 'editor-step');

  await setSwitches(page, { isOffline: true });
  await page.reload();
  await getButton(page, 'Keep editing').waitFor();
  await captureScreen(page, 'editor-draft');
  await openTab(page, 'Library');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await getButton(page, 'Add Feed the cat').first().click();
  await captureScreen(page, 'editor-upload-card');
  await openLibraryTask(page, 'Feed the cat');
  await page.clock.fastForward(10_000);
  await getButton(page, 'Delete task').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-upload-rows');
  await pressButton(page, 'Delete task');
  await captureScreen(page, 'editor-delete');
});
