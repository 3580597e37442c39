import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import {
  getVisibleText,
  openTab,
  pressButton,
  setSwitches,
} from '../support/actions';
import { test } from '../support/fixtures';
import { createPersonSince } from '../support/reports';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

function scrollToText(page, text) {
  return getVisibleText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

async function captureReport(page, name) {
  await getVisibleText(page, /^Updated/).waitFor();
  await captureScreen(page, name);
}

async function chooseRange(page, weekCount) {
  await pressButton(page, 'Choose the weeks');
  await page.getByRole('radio', { name: `Last ${weekCount} weeks` }).click();
}

test('reading reports', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.crewOwner.email);
  await openTab(page, 'Reports');
  await captureReport(page, 'reports-everyone');
  await pressButton(page, /^Amir\. /);
  await captureReport(page, 'reports-person');
  await scrollToText(page, 'Prompts each week');
  await captureScreen(page, 'reports-person-table');
  await scrollToText(page, 'Task by task');
  await captureScreen(page, 'reports-person-tasks');
  await pressButton(page, /^Wipe tables/);
  await captureReport(page, 'reports-task');
  await scrollToText(page, 'Step by step');
  await captureScreen(page, 'reports-task-steps');
  await pressButton(page, 'Back');
  await pressButton(page, /^This week so far/);
  await captureReport(page, 'reports-week');
  await pressButton(page, 'Back');
  await pressButton(page, 'Share the report');
  await captureScreen(page, 'reports-share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^PDF/),
  ]);
  await download.saveAs('screenshots/report.pdf');
  await chooseRange(page, 26);
  await scrollToText(page, /^Amir · /);
  await captureReport(page, 'reports-26-weeks');
  await setSwitches(page, { isOffline: true });
  await scrollToText(page, /^Showing the/);
  await captureScreen(page, 'reports-offline');
});

test('reports without data', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  await createTestPerson(team);
  await createTestPerson(team, [], {
    display_name: 'Maximiliana Wolkenstein-Featherstonehaugh de la Cruz',
  });
  const page = await openSignedInPhone(team.email);
  await openTab(page, 'Reports');
  await captureReport(page, 'report-states-long-name');
  await pressButton(page, /^Maya\. /);
  await captureReport(page, 'report-states-empty');
  await setSwitches(page, { isOffline: true });
  await page.getByRole('radio', { name: /^Maximiliana/ }).click();
  await captureScreen(page, 'report-states-error');
});

test('a task that leaves the report', async ({ openSignedInPhone }) => {
  const { team, completeItems } = await createPersonSince(2);
  await completeItems(1, [2]);
  const page = await openSignedInPhone(team.email);
  await openTab(page, 'Reports');
  await pressButton(page, /^Clock in/);
  await page.route(/\/reports\/person/, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), tasks: [] } });
  });
  // A synced change makes the screen refetch the report.
  await completeItems(1, [1]);
  await getVisibleText(page, 'Not on the list in these weeks').waitFor();
  await captureScreen(page, 'report-states-task-missing');
});

test('correcting the history', async ({ openSignedInPhone }) => {
  const page = await openSignedInPhone(DEMO_LOGINS.familyOwner.email);
  await pressButton(page, 'History');
  await captureScreen(page, 'history');
  await pressButton(page, 'Share the history');
  await captureScreen(page, 'history-share');
  await pressButton(page, 'Close');
  await pressButton(page, 'Everyone');
  await captureScreen(page, 'history-people');
  await pressButton(page, 'Close');
  await pressButton(page, 'All dates');
  await captureScreen(page, 'history-dates');
  await pressButton(page, 'Close');
  await page
    .getByRole('button', { name: /^Remove / })
    .first()
    .click();
  await captureScreen(page, 'history-remove');
  await pressButton(page, 'Keep it');
  // Offline, the change never reaches the demo team that other scenes show.
  await setSwitches(page, { isOffline: true });
  await pressButton(page, 'Mark something done');
  await pressButton(page, 'Walter');
  await captureScreen(page, 'history-mark-done');
  await pressButton(page, /^Eat lunch/);
  await captureScreen(page, 'history-mark-done-time');
  await pressButton(page, 'Mark done for Walter');
  await captureScreen(page, 'history-waiting');
});
