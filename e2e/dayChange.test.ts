import { DAY_MS } from '../src/domain/time';
import { getCard } from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

test("a new day's list starts at its first card", async ({
  openPairedPhone,
}) => {
  const items = ['brush-teeth', 'drink-water', 'water-plants', 'paint'].map(
    key => ({ key }),
  );
  const page = await openPairedPhone(
    await createTestPerson(await createTestTeam(), items),
  );
  await getCard(page, 'Paint').scrollIntoViewIfNeeded();
  await expect(getCard(page, 'Brush teeth')).not.toBeInViewport();

  await page.clock.fastForward(DAY_MS);

  await expect(getCard(page, 'Brush teeth')).toBeInViewport();
});
