import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking, Platform } from 'react-native';
import { createLinkAdapter } from './links';

jest.mock('react-native', () => ({
  Linking: {
    addEventListener: jest.fn(() => ({ remove: jest.fn() })),
    getInitialURL: jest.fn(),
    openURL: jest.fn(),
  },
  Platform: {},
}));

const SIGN_IN_URL = 'steplark://sign-in?token=abc';
const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(SIGN_IN_URL);
});

test('the launch link is delivered', async () => {
  createLinkAdapter().subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(SIGN_IN_URL);
});

test('the launch link is not delivered again after a remount', async () => {
  const links = createLinkAdapter();
  const unsubscribe = links.subscribe(jest.fn());
  await flushPromises();
  unsubscribe();

  links.subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test('a cancelled subscription does not consume the launch link', async () => {
  const links = createLinkAdapter();
  const unsubscribe = links.subscribe(jest.fn());
  unsubscribe();

  links.subscribe(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(SIGN_IN_URL);
});

test('a link that opens the running app is delivered', () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  createLinkAdapter().subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: SIGN_IN_URL });

  expect(listener).toHaveBeenCalledWith(SIGN_IN_URL);
});

test.each([
  ['android', 'geo:0,0?q=12%20Oak%20St', 'geo:0,0?q=12%20Oak%20St'],
  ['ios', 'geo:0,0?q=12%20Oak%20St', 'https://maps.apple.com/?q=12%20Oak%20St'],
  ['ios', 'tel:+13125550142', 'tel:+13125550142'],
])('on %s, %s opens as %s', async (platform, url, expectedUrl) => {
  Platform.OS = platform;

  await createLinkAdapter().openUrl(url);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
