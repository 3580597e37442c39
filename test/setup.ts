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
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
