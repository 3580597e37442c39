import { readFile } from 'node:fs/promises';
import { pairCaller, sendChanges } from '../../dev/demo/apiCaller';
import { buildCompletionChange, createItems } from '../../dev/demo/rows';
import { addDays, getLocalDateTime, getTimestamp } from '../../src/domain/time';
import {
  enterPin,
  getButton,
  getVisibleText,
  openPinSheet,
  openTab,
  pressButton,
} from '../support/actions';
import { environment } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';

const TASK_KEYS = [
  'clock-in',
  'wash-hands',
  'wipe-tables',
  'eat-lunch',
  'mop-the-floor',
];

function getMorning(daysAgo) {
  const date = addDays(
    getLocalDateTime(Date.now(), environment.timeZone).date,
    -daysAgo,
  );
  return {
    date,
    time: new Date(getTimestamp({ date, time: '08:00' }, environment.timeZone)),
  };
}

/** Creates Maya with five items that have been on her list since `daysAgo`. */
async function createPersonSince(daysAgo) {
  const team = await createTestTeam('work');
  const person = await createTestPerson(team);
  const device = await pairCaller(environment, team.owner, person.id);
  const items = await createItems(
    device,
    person,
    TASK_KEYS.map(key => ({ key })),
    getMorning(daysAgo).time,
  );

  function completeItems(itemCount, dayOffsets) {
    return sendChanges(
      device,
      dayOffsets.map(getMorning).flatMap(({ date, time }) =>
        items.slice(0, itemCount).map(item =>
          buildCompletionChange(device, item, {
            local_date: date,
            completed_at: time.toISOString(),
          }),
        ),
      ),
    );
  }

  return { team, person, completeItems };
}

function getRateTile(page, rate) {
  return page.getByRole('group', { name: `Completed ${rate}` }).getByText(rate);
}

test('acceptance check 10: 7 days with 4 of 5 items done show 80%', async ({
  openSignedInPhone,
}) => {
  const { team, completeItems } = await createPersonSince(6);
  await completeItems(4, [6, 5, 4, 3, 2, 1, 0]);
  const page = await openSignedInPhone(team.email);

  await openTab(page, 'Reports');

  await expect(getRateTile(page, '80%')).toBeVisible();
});

test('an open report follows new completions', async ({
  openSignedInPhone,
}) => {
  const { team, completeItems } = await createPersonSince(0);
  const page = await openSignedInPhone(team.email);
  await openTab(page, 'Reports');
  await expect(page.getByText('Nothing to report yet')).toBeVisible();

  await completeItems(2, [0]);

  await expect(getRateTile(page, '40%')).toBeVisible();
});

test('a report is shared as a PDF', async ({ openSignedInPhone }) => {
  const { team } = await createPersonSince(3);
  const page = await openSignedInPhone(team.email);
  await openTab(page, 'Reports');
  await pressButton(page, 'Share the report');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^PDF/),
  ]);

  expect(download.suggestedFilename()).toBe(
    `Steplark report - Maya - ${getMorning(0).date}.pdf`,
  );
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});

test('a completion removed after three weeks stays gone', async ({
  openSignedInPhone,
}) => {
  const { team, completeItems } = await createPersonSince(21);
  await completeItems(2, [21]);
  const page = await openSignedInPhone(team.email);
  await pressButton(page, 'History');

  await pressButton(page, /^Remove Clock in/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Back');
  await pressButton(page, 'History');

  await expect(getButton(page, /^Remove Wash hands/)).toBeVisible();
  await expect(getButton(page, /^Remove Clock in/)).toHaveCount(0);
});

test("a paired phone reads its own person's report and history", async ({
  openPairedPhone,
}) => {
  const { team, person, completeItems } = await createPersonSince(21);
  await createTestPerson(team, [], { display_name: 'Rosa' });
  await completeItems(1, [21]);
  const page = await openPairedPhone(person);
  await openPinSheet(page);
  await enterPin(page);

  await pressButton(page, 'History');
  await expect(getVisibleText(page, 'Marked by Maya')).toHaveCount(1);
  await pressButton(page, 'Back');
  await openTab(page, 'Reports');

  await expect(getRateTile(page, '0%')).toBeVisible();
  await expect(page.getByText(/Everyone|Rosa/)).toHaveCount(0);
});
