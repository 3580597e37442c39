import { act } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildListItem } from '../../../test/factories';
import { advanceTime, renderConsumerApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../domain/time';
import { ALERT_SOUND_DURATION_MS } from '../../services/audio/audioPlayer';

const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');

let adapters;
beforeEach(async () => {
  ({ adapters } = await renderConsumerApp({
    list_items: [
      buildListItem(),
      buildListItem({ taskKey: 'take-medicine', daily_time: '09:01' }),
    ],
  }));
});

async function setForeground(isForeground) {
  adapters.appState.isForeground.mockReturnValue(isForeground);
  await act(async () => adapters.appState.emitEvent(isForeground));
}

async function advancePastAlert() {
  await advanceTime(MINUTE_MS);
  await advanceTime(ALERT_SOUND_DURATION_MS);
  scrollToIndex.mockClear();
}

test('an item that becomes due in the background is not spoken there', async () => {
  await setForeground(false);

  await advancePastAlert();

  expect(adapters.audio.playAudio).not.toHaveBeenCalled();
});

test('an item that became due in the background is spoken in the foreground', async () => {
  await setForeground(false);
  await advancePastAlert();
  adapters.audio.playAudio.mockClear();

  await setForeground(true);
  await advanceTime(ALERT_SOUND_DURATION_MS);

  expect(adapters.audio.playAudio).toHaveBeenCalledTimes(1);
});

test('returning to the app scrolls to the overdue item', async () => {
  await advancePastAlert();
  await setForeground(false);

  await setForeground(true);
  await advanceTime(1000);

  expect(scrollToIndex).toHaveBeenCalledWith(
    expect.objectContaining({ index: 1 }),
  );
});

test('pressing a notification scrolls to the overdue item', async () => {
  await advancePastAlert();

  adapters.notifications.emitPress();

  expect(scrollToIndex).toHaveBeenCalledWith(
    expect.objectContaining({ index: 1 }),
  );
});
