import { getButton, getCard, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createTestPerson, createTestTeam } from './support/teams';

/** Dismisses a sheet and finishes a task. Returns the types of the animation events that this causes. */
async function recordAnimationEvents(openPairedPhone, reducedMotion) {
  const person = await createTestPerson(await createTestTeam(), [
    { key: 'brush-teeth' },
    { key: 'take-medicine', daily_time: '20:00' },
  ]);
  const page = await openPairedPhone(person, { reducedMotion });
  const eventTypes = await page.evaluateHandle(() => {
    const types = new Set();
    for (const type of ['animationstart', 'transitionrun']) {
      document.addEventListener(type, () => types.add(type));
    }
    return types;
  });

  await tapButton(getCard(page, 'Take medicine'), 'Done');
  await tapButton(page, 'Wait');
  await expect(getButton(page, 'Wait')).toBeHidden();
  await tapButton(getCard(page, 'Brush teeth'), 'Done');
  await tapButton(page, 'Undo Brush teeth');
  return eventTypes.evaluate(types => [...types]);
}

test('Talking Pictures is animated by default', async ({ openPairedPhone }) => {
  expect(
    await recordAnimationEvents(openPairedPhone, 'no-preference'),
  ).toContain('animationstart');
});

test('nothing is animated under reduced motion', async ({
  openPairedPhone,
}) => {
  expect(await recordAnimationEvents(openPairedPhone, 'reduce')).toEqual([]);
});
