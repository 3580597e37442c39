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

test.describe('a resource on two phones', () => {
  let page;
  let memberPage;

  test.beforeEach(async ({ openSignedInPhone }) => {
    const team = await createTestTeam();
    await createResources(team.owner, team.id, [
      { title: 'Pharmacy', note: '' },
    ]);
    page = await openSignedInPhone(team.email);
    memberPage = await openSignedInPhone(
      (await createNamedMember(team, 'Marcus')).email,
    );
    await openResources(page);
    await openResources(memberPage);
    await getCard(memberPage, 'Pharmacy').waitFor();
    await pressButton(page, 'Options for Pharmacy');
  });

  test('is edited on both', async () => {
    await pressButton(page, 'Edit');
    await page.getByLabel('Note').fill('Call +1 312 555 0142');
    await pressButton(page, 'Save');

    await expect(getCard(memberPage, 'Pharmacy').getByRole('link')).toHaveText(
      '+1 312 555 0142',
    );
  });

  test('is deleted on both', async () => {
    await pressButton(page, 'Delete resource');
    await pressButton(page, 'Delete');

    await expect(memberPage.getByText('No resources yet')).toBeVisible();
  });
});
