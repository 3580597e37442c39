import { createVideoTask } from '../../dev/demo/videoTask';
import { tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureScreen } from './captureScreen';

test('video steps', async ({ openPairedPhone }) => {
  const team = await createTestTeam();
  const person = await createTestPerson(team);
  await createVideoTask(team.owner, person, 0);
  const page = await openPairedPhone(person);
  await tapButton(page, 'Steps');
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'player-video');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await tapButton(page, 'Next');
  }
  await captureScreen(page, 'player-all-done');
});
