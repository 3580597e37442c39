import { createVideoTask } from '../../dev/demo/videoTask';
import { buildTask } from '../../test/factories';
import { getButton, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createCustomItem } from '../support/media';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureConsumerScreen } from './captureScreen';
import { applyVariant } from './variants';

test('video steps', async ({ openPairedPhone }) => {
  const team = await createTestTeam();
  const person = await createTestPerson(team);
  await createVideoTask(team.owner, person, 0);
  const page = await openPairedPhone(person);
  await tapButton(page, 'Steps');
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureConsumerScreen(page, 'player-video');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await tapButton(page, 'Next');
  }
  await captureConsumerScreen(page, 'player-all-done');
});

test('the longest title and step', async ({ openPairedPhone }) => {
  const person = await createTestPerson(await createTestTeam());
  await createCustomItem(person, {
    title: 'Brush your teeth with the new electric toothbrush from Nanna',
    steps: [
      {
        ...buildTask().steps[0],
        text: 'Take the electric toothbrush off its charger beside the bathroom mirror, hold it under the cold tap for a moment, then squeeze a pea-sized amount of the blue toothpaste onto the middle of the bristles',
      },
    ],
  });
  const page = await openPairedPhone(person);
  await captureConsumerScreen(page, 'player-long-title');
  await tapButton(page, 'Steps');
  await captureConsumerScreen(page, 'player-long-step');
  for (const variantName of [
    'small-light',
    'phone-landscape',
    'phone-large-text',
  ]) {
    await applyVariant(page, variantName);
    await expect(getButton(page, 'Say it again')).toBeInViewport({ ratio: 1 });
  }
});
