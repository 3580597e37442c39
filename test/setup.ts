import { AccessibilityInfo } from 'react-native';
import { START_TIME } from './factories';

// Each library ships the mock of its own native part.
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  // Under reduced motion, no test has to wait for an animation.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
