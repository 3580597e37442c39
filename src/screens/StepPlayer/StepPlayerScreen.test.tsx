import { screen } from '@testing-library/react-native';
import { buildListItem } from '../../../test/factories';
import {
  advanceTime,
  renderConsumerApp,
  tapButton,
} from '../../../test/renderApp';
import { getTimestamp, MINUTE_MS } from '../../domain/time';

async function advanceToNextDay(time) {
  jest.setSystemTime(
    getTimestamp({ date: '2027-01-13', time }, 'America/Chicago'),
  );
  await advanceTime(MINUTE_MS);
}

beforeEach(async () => {
  await renderConsumerApp({
    list_items: [
      buildListItem(),
      buildListItem({ taskKey: 'take-medicine', daily_time: '09:01' }),
    ],
  });
  await tapButton('Steps');
});

test('an item that becomes due shows a notice that leads to its card', async () => {
  await advanceTime(MINUTE_MS);

  await tapButton("It's time: Take medicine");

  expect(screen.getByLabelText('Listen: Take medicine')).toBeOnTheScreen();
});

test('the player stays open just after midnight', async () => {
  await advanceToNextDay('00:10');

  expect(screen.getByText('Next')).toBeOnTheScreen();
});

test('a player that was left open overnight closes', async () => {
  await advanceToNextDay('07:00');

  expect(screen.queryByText('Next')).toBeNull();
});
