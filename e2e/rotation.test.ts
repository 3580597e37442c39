import { sendInvitation } from '../dev/demo/members';
import { pressButton } from './support/actions';
import { environment } from './support/environment';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

/** Waits until `element` has moved, because the app handles the new size later than the browser. */
async function rotateToLandscape(page, element) {
  const { x } = await element.boundingBox();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await element.boundingBox())?.x).not.toBe(x);
}

test("a rotation keeps a sheet of a grid's header open", async ({
  openSignedInPhone,
}) => {
  const { team } = await createTestPerson(await createTestTeam());
  const otherTeam = await createTestTeam('work');
  await sendInvitation(environment, otherTeam.owner, otherTeam.id, {
    email: team.email,
    role: 'coach',
  });
  const page = await openSignedInPhone(team.email);
  await pressButton(page, 'Decline');

  await rotateToLandscape(page, page.getByText('Maya', { exact: true }));

  await expect(page.getByRole('dialog')).toBeVisible();
});
