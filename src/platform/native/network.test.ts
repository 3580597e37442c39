import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkAdapter } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const listener = jest.fn();

function emitState(state: { type: string; isConnected: boolean }) {
  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0](state as NetInfoState);
}

beforeEach(() => {
  listener.mockClear();
  createNetworkAdapter('https://api.example.com').subscribe(listener);
  emitState({ type: 'wifi', isConnected: true });
});

test("the reachability URL is the server's health route", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
    }),
  );
});

test('reachability polling is disabled', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test('an unchanged connection is not reported', () => {
  emitState({ type: 'wifi', isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});

test('a lost connection is reported', () => {
  emitState({ type: 'wifi', isConnected: false });

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a change of connection type is reported', () => {
  emitState({ type: 'cellular', isConnected: true });

  expect(listener.mock.calls).toEqual([[true]]);
});
