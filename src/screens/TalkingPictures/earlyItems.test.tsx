import { screen } from '@testing-library/react-native';
import { buildListItem } from '../../../test/factories';
import { CLIP_DURATION_MS } from '../../../test/fakeAdapters';
import {
  advanceTime,
  renderConsumerApp,
  tapButton,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/time';

const eveningItem = buildListItem({
  taskKey: 'take-medicine',
  daily_time: '20:00',
});

test('an unanswered question about an early Done closes', async () => {
  await renderConsumerApp({ list_items: [eveningItem] });
  await tapButton('Done');
  expect(screen.getByText('Wait')).toBeOnTheScreen();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByText('Wait')).toBeNull();
});

test.each([
  { daily_time: '20:00', expectedTexts: ['This is for later, at 8:00 PM.'] },
  { daily_time: '11:00', expectedTexts: [] },
])(
  'at 09:00, a tapped card for $daily_time adds $expectedTexts to its clip',
  async ({ daily_time, expectedTexts }) => {
    const { adapters } = await renderConsumerApp({
      list_items: [{ ...eveningItem, daily_time }],
    });

    await tapButton('Listen: Take medicine');
    await advanceTime(CLIP_DURATION_MS);

    expect(adapters.speech.speakText.mock.calls.map(([text]) => text)).toEqual(
      expectedTexts,
    );
  },
);
