import { readFileSync } from 'node:fs';
import { createResources, DEMO_DOCUMENT } from '../dev/demo/messages';
import { getCard, pressButton, pressDownloadButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  attachFile,
  createNamedMember,
  openResources,
} from './support/messages';
import { createTestTeam } from './support/teams';

test("a viewer opens the document of the owner's new resource", async ({
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const viewer = await createNamedMember(team, 'Owen', 'viewer');
  const page = await openSignedInPhone(team.email);
  await openResources(page);
  await pressButton(page, 'Add a resource');
  await page.getByLabel('Title').fill('Care plan');
  await attachFile(page, /^Choose a document/, DEMO_DOCUMENT.filePath);
  await pressButton(page, 'Save');

  const viewerPage = await openSignedInPhone(viewer.email);
  await openResources(viewerPage);
  const download = await pressDownloadButton(
    viewerPage,
    'Open document support_plan.pdf',
  );

  expect(readFileSync(await download.path())).toEqual(
    readFileSync(DEMO_DOCUMENT.filePath),
  );
});

test('an edit and a deletion reach another phone', async ({
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  await createResources(team.owner, team.id, [{ title: 'Pharmacy', note: '' }]);
  const page = await openSignedInPhone(team.email);
  const memberPage = await openSignedInPhone(
    (await createNamedMember(team, 'Marcus')).email,
  );
  await openResources(page);
  await openResources(memberPage);

  await pressButton(page, 'Options for Pharmacy');
  await pressButton(page, 'Edit');
  await page.getByLabel('Note').fill('Call +1 312 555 0142');
  await pressButton(page, 'Save');
  await expect(getCard(memberPage, 'Pharmacy').getByRole('link')).toHaveText(
    '+1 312 555 0142',
  );

  await pressButton(page, 'Options for Pharmacy');
  await pressButton(page, 'Delete resource');
  await pressButton(page, 'Delete');
  await expect(memberPage.getByText('No resources yet')).toBeVisible();
});
