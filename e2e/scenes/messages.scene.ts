import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { FAMILY_MESSAGES, FAMILY_RESOURCES } from '../../dev/demo/demoMessages';
import { createMessages, createResources } from '../../dev/demo/messages';
import {
  getButton,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { test } from '../support/fixtures';
import {
  attachFile,
  createNamedMember,
  getMessageInput,
  openResources,
  PICTURE_PLAN,
  sendMessage,
  setMemberRole,
  VIDEO_PLAN,
} from '../support/messages';
import { createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

test('messages', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  const elena = await createNamedMember(team, 'Elena Brooks');
  const marcus = await createNamedMember(team, 'Marcus Hale');
  const page = await openSignedInPhone(elena.email);
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages-empty');

  await openTab(page, 'Home');
  for (const { author, ...plan } of FAMILY_MESSAGES) {
    await createMessages(
      author === DEMO_LOGINS.familyOwner ? elena : marcus,
      team.id,
      [plan],
    );
  }
  await openTab(page, 'Messages, 3 new');
  await captureScreen(page, 'messages-thread');

  await createMessages(marcus, team.id, [
    { body: '', file: VIDEO_PLAN },
    { body: 'From this morning', file: PICTURE_PLAN },
  ]);
  await pressButton(page, /^Open picture/);
  await captureScreen(page, 'messages-viewer');
  await pressButton(page, 'Back');
  await captureScreen(page, 'messages-media');
  await pressButton(page, 'Attach a file');
  await captureScreen(page, 'messages-attach');
  await page.keyboard.press('Escape');
  await attachFile(page, 'Choose a photo', PICTURE_PLAN.filePath);
  await getButton(page, 'Remove photo.jpg').waitFor();
  await getMessageInput(page).fill('A long story. '.repeat(150));
  await captureScreen(page, 'messages-too-long');

  await pressButton(page, 'Remove photo.jpg');
  await setSwitches(page, { isOffline: true });
  await pressButton(page, /^Open video/);
  await page.getByText("Couldn't download this").waitFor();
  await captureScreen(page, 'messages-viewer-error');
  await pressButton(page, 'Back');
  await sendMessage(page, 'I can drive on Friday.');
  await captureScreen(page, 'messages-offline');
  await pressButton(page, /^You, Waiting/);
  await captureScreen(page, 'messages-options');
  await pressButton(page, 'Delete message');
  await captureScreen(page, 'messages-delete');
  await pressButton(page, 'Cancel');
  await page.keyboard.press('Escape');
  await setMemberRole(team, elena, 'viewer');
  await setSwitches(page, { isOffline: false });
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'messages-failed-read-only');
});

test('resources', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  await createMessages(await createNamedMember(team, 'Marcus Hale'), team.id, [
    { body: 'Hello' },
  ]);
  const page = await openSignedInPhone(team.email);
  await openResources(page);
  await captureScreen(page, 'resources-empty');

  await createResources(team.owner, team.id, FAMILY_RESOURCES);
  await page.getByRole('searchbox').fill('dentist');
  await captureScreen(page, 'resources-no-match');
  await pressButton(page, 'Show all');
  await captureScreen(page, 'resources-list');
  await pressButton(page, "Options for Maya's support plan");
  await captureScreen(page, 'resources-options');
  await pressButton(page, 'Delete resource');
  await captureScreen(page, 'resources-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'resources-editor');
});
