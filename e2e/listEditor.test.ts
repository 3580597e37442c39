import { openList } from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

test("dragging an item reorders the cards on the person's phone", async ({
  openPairedPhone,
  openSignedInPhone,
}) => {
  const team = await createTestTeam();
  const personPhone = await openPairedPhone(
    await createTestPerson(team, [{ key: 'brush-teeth' }, { key: 'paint' }]),
  );
  const page = await openSignedInPhone(team.email);
  await openList(page, 'Maya');

  await page.getByTestId('drag-handle').first().hover();
  const target = await page.getByTestId('drag-handle').last().boundingBox();
  await page.mouse.down();
  // The drag starts after the press-in delay.
  await page.waitForTimeout(500);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {
    steps: 20,
  });
  await page.mouse.up();

  await expect(personPhone.getByRole('group').first()).toContainText('Paint');
});
