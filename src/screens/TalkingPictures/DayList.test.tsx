import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildListItem } from '../../../test/factories';
import {
  advanceTime,
  pressButton,
  renderConsumerApp,
} from '../../../test/renderApp';
import { MOTION_DURATION_MS } from '../../context/MotionContext';
import { REPEATED_TAP_INTERVAL_MS } from '../../domain/tapGuard';
import { DONE_CARD_DURATION_MS } from './DayList';
import { RENDER_DELAY_MS } from './useDelayedDayItems';

describe('after Done, an overdue card', () => {
  beforeEach(async () => {
    await renderConsumerApp({
      list_items: [buildListItem({ daily_time: '08:00' })],
    });
    await pressButton('Done');
  });

  test('shows a check mark at once', () => {
    expect(screen.getByLabelText('Done: Brush teeth')).toBeOnTheScreen();
  });

  test('loses its notice at once', () => {
    expect(screen.queryByLabelText(/^It's time/)).toBeNull();
  });

  test('then leaves the list', async () => {
    await advanceTime(DONE_CARD_DURATION_MS);

    expect(screen.queryByLabelText('Brush teeth')).toBeNull();
  });
});

describe('while a done card is still on the list', () => {
  beforeEach(async () => {
    await renderConsumerApp({ list_items: [buildListItem()] });
    await pressButton('Done');
    await advanceTime(RENDER_DELAY_MS);
  });

  test('the progress counts it', () => {
    expect(screen.getByLabelText('1 of 1 done')).toBeOnTheScreen();
  });

  test('Undo is offered', () => {
    expect(screen.getByLabelText('Undo Brush teeth')).toBeOnTheScreen();
  });
});

test('the cards stop moving before the tap guard accepts another tap', () => {
  expect(DONE_CARD_DURATION_MS + MOTION_DURATION_MS).toBeLessThan(
    REPEATED_TAP_INTERVAL_MS,
  );
});

test('a burst acts once although one of its taps hits no control', async () => {
  const { server } = await renderConsumerApp({
    list_items: [buildListItem(), buildListItem({ taskKey: 'take-medicine' })],
  });
  const tapIntervalMs = REPEATED_TAP_INTERVAL_MS - 100;

  await pressButton('Done');
  await advanceTime(tapIntervalMs);
  await fireEventAsync(
    screen.getByLabelText('Take medicine'),
    'startShouldSetResponderCapture',
  );
  await advanceTime(tapIntervalMs);
  await pressButton('Done');

  expect(server.listLiveRows('completions')).toHaveLength(1);
});
