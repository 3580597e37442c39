import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import {
  enterCaregiverMode,
  getButton,
  getCard,
  getVisibleText,
  openList,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { fillTitle, openNewTask } from '../support/editor';
import { test } from '../support/fixtures';
import { createCustomItem, uploadFixture } from '../support/media';
import { createNamedMember } from '../support/messages';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

test('a viewer', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.viewer.email);
  await pressButton(page, /switch team$/);
  await page.getByRole('radio', { name: /^Demo family/ }).click();
  await openList(page, 'Maya');
  await captureScreen(page, 'viewer-list');
  await pressButton(page, 'History');
  await captureScreen(page, 'viewer-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await captureScreen(page, 'viewer-library');
  await openTab(page, 'Team');
  await getCard(page, 'Maya').waitFor();
  await captureScreen(page, 'viewer-board');
  await page.getByRole('radio', { name: 'Resources' }).click();
  await captureScreen(page, 'viewer-resources');
});

test('a new team', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  const page = await openSignedInPhone(team.email);
  await getButton(page, 'Add person').waitFor();
  await captureScreen(page, 'empty-home');
  await openTab(page, 'Reports');
  await captureScreen(page, 'empty-reports');
  await openTab(page, 'Library');
  await pressButton(page, 'Categories');
  await pressButton(page, /^Your own/);
  await captureScreen(page, 'empty-custom-tasks');
  await openTab(page, 'Home');
  await createTestPerson(team);
  await openList(page, 'Maya');
  await captureScreen(page, 'empty-list');
  await pressButton(page, 'History');
  await getVisibleText(page, 'Nothing finished yet').waitFor();
  await captureScreen(page, 'empty-history');
  await pressButton(page, 'All dates');
  await pressButton(page, 'Show');
  await getButton(page, 'Show all dates').waitFor();
  await captureScreen(page, 'empty-history-dates');
  await pressButton(page, 'Back');
  await pressButton(page, "Maya's settings");
  await pressButton(page, /there now$/);
  await captureScreen(page, 'person-time-zone');
});

test('a viewer of an empty team', async ({ openSignedInPhone }) => {
  const viewer = await createNamedMember(
    await createTestTeam(),
    'Ruth',
    'viewer',
  );
  const page = await openSignedInPhone(viewer.email);
  await getVisibleText(page, 'No people yet').waitFor();
  await captureScreen(page, 'empty-home-viewer');
});

test('Messages on a paired phone', async ({ openPairedPhone }) => {
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam()),
  );
  await enterCaregiverMode(page);
  await openTab(page, 'Messages');
  await getVisibleText(page, "This is on a caregiver's own phone").waitFor();
  await captureScreen(page, 'messages-paired');
});

test('long names', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  await team.owner.sendRequest('patch', '/teams/{team_id}', {
    path: { team_id: team.id },
    body: { name: 'Lakeshore Supported Living, North House' },
  });
  const person = await createTestPerson(
    team,
    [{ key: 'brush-teeth', daily_time: '23:30' }],
    {
      display_name: 'Rosa-Maria Fernández de la Cruz',
      timezone: 'America/Argentina/Buenos_Aires',
    },
  );
  await createCustomItem(person, {
    title: 'Put the recycling in the blue bin behind the garage',
    image_ref: await uploadFixture(team, 'photo.jpg', 'picture'),
  });
  const page = await openSignedInPhone(team.email);
  await getButton(page, /^Rosa-Maria /).waitFor();
  await captureScreen(page, 'long-text-home');
  await openList(page, 'Rosa-Maria');
  await captureScreen(page, 'long-text-list');
  await pressButton(page, /^Put the recycling/);
  await captureScreen(page, 'long-text-item');
});

test('a slow connection that fails', async ({ openSignedInPhone }) => {
  const person = await createTestPerson(await createTestTeam());
  const page = await openSignedInPhone(person.team.email);
  // The handler never responds, so these requests stay pending.
  await page.route(/\/reports\/(team|person)/, () => {});
  await openTab(page, 'Reports');
  await getVisibleText(page, 'Loading the report…').waitFor();
  await captureScreen(page, 'report-states-loading');
  await setSwitches(page, { isOffline: true });
  await openTab(page, 'Home');
  await pressButton(page, 'History');
  await getVisibleText(page, "Couldn't load the history").waitFor();
  await captureScreen(page, 'history-error');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Missed-item e-mails/);
  await getVisibleText(page, "Couldn't load your e-mail settings").waitFor();
  await captureScreen(page, 'settings-missed-items-error');
});

test('recording and denied permissions', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone((await createTestTeam()).email);
  await openNewTask(page);
  await fillTitle(page, 'Feed the cat');
  await pressButton(page, 'Record voice');
  await getButton(page, 'Stop recording').waitFor();
  await captureScreen(page, 'recorder-recording');
  await pressButton(page, 'Stop recording');
  await getButton(page, 'Use recording').waitFor();
  await captureScreen(page, 'recorder-recorded');
  await page.keyboard.press('Escape');
  await setSwitches(page, { deniesCamera: true, deniesMicrophone: true });
  await pressButton(page, 'Record voice');
  await captureScreen(page, 'permission-microphone');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'permission-camera');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');
  await captureScreen(page, 'editor-discard');
});
