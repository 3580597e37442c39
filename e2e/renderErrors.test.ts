import { getCard, tapButton } from './support/actions';
import { failStepPlayerRender } from './support/crashes';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

test('a screen that fails to render returns to Talking Pictures by itself', async ({
  openPairedPhone,
}) => {
  const phone = await openPairedPhone(
    await createTestPerson(await createTestTeam(), [{ key: 'brush-teeth' }]),
  );
  await failStepPlayerRender(phone);

  await tapButton(phone, 'Steps');

  await expect(phone.getByText('One moment')).toBeVisible();
  await expect(getCard(phone, 'Brush teeth')).toBeVisible();
});
