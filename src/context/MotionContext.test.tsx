import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { buildListItem } from '../../test/factories';
import {
  advanceTime,
  pressButton,
  renderConsumerApp,
  tapButton,
} from '../../test/renderApp';
import { MINUTE_MS } from '../domain/time';
import { CONFIRMATION_DURATION_MS } from '../screens/TalkingPictures/DoneConfirmation';
import { MOTION_DURATION_MS } from './MotionContext';

function renderList({ isReduced, dailyTime = null }) {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValue(isReduced);
  return renderConsumerApp({
    list_items: [buildListItem({ daily_time: dailyTime })],
  });
}

function queryConfirmation() {
  return screen.queryByTestId('done-confirmation', {
    includeHiddenElements: true,
  });
}

function getStackAnimation() {
  return screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation;
}

describe('the confirmation of Done', () => {
  test('plays over the updated list', async () => {
    await renderList({ isReduced: false });

    await tapButton('Done');

    expect(queryConfirmation()).not.toBeNull();
    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });

  test('ends by itself', async () => {
    await renderList({ isReduced: false });
    await pressButton('Done');

    await advanceTime(CONFIRMATION_DURATION_MS);

    expect(queryConfirmation()).toBeNull();
  });

  test('is absent under reduced motion', async () => {
    await renderList({ isReduced: true });

    await pressButton('Done');

    expect(queryConfirmation()).toBeNull();
  });
});

describe('a dismissed sheet', () => {
  test('closes after its exit animation', async () => {
    await renderList({ isReduced: false, dailyTime: '20:00' });
    await tapButton('Done');
    await pressButton('Wait');
    expect(screen.getByText('Done anyway')).toBeOnTheScreen();

    await advanceTime(MOTION_DURATION_MS);

    expect(screen.queryByText('Done anyway')).toBeNull();
  });

  test('closes at once under reduced motion', async () => {
    await renderList({ isReduced: true, dailyTime: '20:00' });
    await tapButton('Done');

    await pressButton('Wait');

    expect(screen.queryByText('Done anyway')).toBeNull();
  });
});

describe.each([
  {
    isReduced: false,
    stackAnimation: 'default',
    durationMs: MOTION_DURATION_MS,
  },
  { isReduced: true, stackAnimation: 'none', durationMs: 0 },
])(
  'with reduced motion $isReduced',
  ({ isReduced, stackAnimation, durationMs }) => {
    test(`the stack animation is ${stackAnimation}`, async () => {
      await renderList({ isReduced });

      expect(getStackAnimation()).toBe(stackAnimation);
    });

    test(`a toast moves for ${durationMs} ms`, async () => {
      await renderList({ isReduced });

      expect(
        screen.UNSAFE_getByType(Toast).props.animationConfig.duration,
      ).toBe(durationMs);
    });

    test(`the scroll to a due item has animated ${!isReduced}`, async () => {
      const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
      await renderList({ isReduced, dailyTime: '09:01' });

      await advanceTime(MINUTE_MS);

      expect(scrollToIndex).toHaveBeenLastCalledWith(
        expect.objectContaining({ animated: !isReduced }),
      );
    });
  },
);

test('a change of the system setting applies without a restart', async () => {
  await renderList({ isReduced: false });
  const [, listener] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.findLast(([eventName]) => eventName === 'reduceMotionChanged');

  await act(async () => listener(true));

  expect(getStackAnimation()).toBe('none');
});
