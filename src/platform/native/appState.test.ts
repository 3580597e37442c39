import { AppState, type AppStateStatus } from 'react-native';
import { appState } from './appState';

const mockRemove = jest.fn();

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: mockRemove })) },
}));

function emitStatus(status: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('isForeground for status %s is %s', (status, expected) => {
  AppState.currentState = status;

  expect(appState.isForeground()).toBe(expected);
});

test('the listener is called only on entering and leaving the background', () => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  appState.subscribe(listener);

  emitStatus('inactive');
  emitStatus('background');
  emitStatus('inactive');
  emitStatus('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(mockRemove).toHaveBeenCalled();
});
