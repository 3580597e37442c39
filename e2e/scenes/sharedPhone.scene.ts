import {
  enterPin,
  openList,
  openPinSheet,
  pressButton,
  tapButton,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';
import { captureConsumerScreen, captureScreen } from './captureScreen';

async function openTalkingPictures(page, personName) {
  await openList(page, personName);
  await pressButton(page, 'Talking Pictures');
  await pressButton(page, 'Yes, use this phone');
}

test('a phone that two people use', async ({ openSignedInPhone }) => {
  const team = await createTestTeam();
  await createTestPerson(team, [{ key: 'brush-teeth' }]);
  await createTestPerson(
    team,
    [{ key: 'take-medicine', daily_time: '08:00' }],
    { display_name: 'Leo' },
  );
  const page = await openSignedInPhone(team.email);
  await openTalkingPictures(page, 'Leo');
  await pressButton(page, 'Not now');
  await openPinSheet(page);
  await enterPin(page);
  await openTalkingPictures(page, 'Maya');
  await captureConsumerScreen(page, 'shared-phone-list');

  await tapButton(page, 'For Leo: Take medicine');
  await captureConsumerScreen(page, 'shared-phone-switch');

  await team.owner.sendRequest('delete', '/teams/{team_id}', {
    path: { team_id: team.id },
  });
  await page.getByText("Your list isn't on this phone any more").waitFor();
  expect(await page.getByText(/no longer in/).count()).toBe(0);
  await captureScreen(page, 'shared-phone-list-removed');
});
