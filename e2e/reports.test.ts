import { readFile } from 'node:fs/promises';

import {
  enterPin,
  getButton,
  getVisibleText,
  openPinSheet,
  openTab,
  pressButton,
  pressDownloadButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createPersonSince, getMorning, getRateTile } from './support/reports';
import { createTestPerson } from './support/teams';

test('an open report refreshes after new completions', async ({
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

  const download = await pressDownloadButton(page, /^PDF/);

  expect(download.suggestedFilename()).toBe(
    `Steplark report - Maya - ${getMorning(0).date}.pdf`,
  );
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});

test('a completion removed after three weeks does not reappear', async ({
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
