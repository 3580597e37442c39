import Bugsnag, { Event, type OnErrorCallback } from '@bugsnag/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@bugsnag/react-native', () => ({
  __esModule: true,
  Event: jest.requireActual('@bugsnag/core/event'),
  default: { notify: jest.fn(), setUser: jest.fn(), start: jest.fn() },
}));

function getStartOptions() {
  return jest.mocked(Bugsnag.start).mock.lastCall![0]!;
}

function buildRedactedEvent(thrownValue: unknown, component: string) {
  const handledState = {
    severity: 'error',
    unhandled: true,
    severityReason: { type: 'unhandledException' },
  };
  const event = Event.create(thrownValue, false, handledState, component, 0);
  const onError = getStartOptions().onError as OnErrorCallback;
  onError(event, jest.fn());
  return event;
}

beforeEach(() => jest.resetAllMocks());

test('Bugsnag is not used without a key', () => {
  createCrashReporter(null).reportError(new Error('failed'));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('a failed start does not stop the app', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(Bugsnag.start).mockImplementation(() => {
    throw new Error('native client is not started');
  });

  expect(() => createCrashReporter('key')).not.toThrow();
});

test('an error is reported', () => {
  const error = new Error('failed');

  createCrashReporter('key').reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

test.each([
  ['user-1', 'user-1'],
  [null, undefined],
])('user id %s is set as %s', (id, expected) => {
  createCrashReporter('key').setUserId(id);

  expect(Bugsnag.setUser).toHaveBeenCalledWith(expected);
});

test('breadcrumbs are discarded', () => {
  createCrashReporter('key');
  const onBreadcrumb = getStartOptions().onBreadcrumb as () => boolean;

  expect(onBreadcrumb()).toBe(false);
});

describe.each(['ErrorUtils globalHandler', 'promise rejection tracking'])(
  'an event from %s',
  component => {
    test.each([
      ['the message', new Error('Maria')],
      ['the cause', new Error('failed', { cause: { title: 'Maria' } })],
      ['a thrown object', { title: 'Maria' }],
    ])('omits the content of %s', (_description, thrownValue) => {
      createCrashReporter('key');

      const event = buildRedactedEvent(thrownValue, component);

      expect(JSON.stringify(event)).not.toContain('Maria');
    });
  },
);
