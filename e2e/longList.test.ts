import { MINUTE_MS } from '../src/domain/time';
import { getCard } from './support/actions';
import { getTimeFromNow } from './support/environment';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

test('a long list scrolls to an item that becomes due beyond its rendered cards', async ({
  openPairedPhone,
}) => {
  const items = [
    ...Array(45).fill({ key: 'drink-water' }),
    { key: 'paint', daily_time: getTimeFromNow(5) },
  ];
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), items),
  );
  await getCard(page, 'Drink water').first().waitFor();

  await page.clock.fastForward(5 * MINUTE_MS);

  await expect(getCard(page, 'Paint')).toBeInViewport();
});
