import { openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createPersonSince, getRateTile } from '../support/reports';

test('acceptance check 10: 7 days with 4 of 5 items done show 80%', async ({
  openSignedInPhone,
}) => {
  const { team, completeItems } = await createPersonSince(6);
  await completeItems(4, [6, 5, 4, 3, 2, 1, 0]);
  const page = await openSignedInPhone(team.email);

  await openTab(page, 'Reports');

  await expect(getRateTile(page, '80%')).toBeVisible();
});
