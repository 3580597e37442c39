import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  type DisplayedNotification,
  EventType,
} from 'react-native-notify-kit';
import { notifications, registerDeliveryHandler } from './notifications';

jest.mock(
  'react-native-notify-kit',
  () => jest.requireActual('../../../test/notifyKitMock').notifyKitMock,
);

const NOW = Date.parse('2027-03-01T07:00:00Z');
const ALERT = {
  id: 'alert-1',
  timestamp: Date.parse('2027-03-01T08:00:00Z'),
  title: 'Take medicine',
  body: "It's 8:00 AM.",
};
const notifeeMock = jest.mocked(notifee);

async function scheduleAlert(overrides: Partial<typeof ALERT> = {}) {
  await notifications.scheduleNotification({ ...ALERT, ...overrides });
  const [notification, trigger] =
    notifeeMock.createTriggerNotification.mock.lastCall!;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  Platform.OS = 'android';
});

describe('scheduling', () => {
  test.each(['ENABLED', 'DISABLED'] as const)(
    'the trigger is an alarm clock with exact-alarm access %s',
    async access => {
      notifeeMock.getNotificationSettings.mockResolvedValue({
        android: { alarm: AndroidNotificationSetting[access] },
      });

      const { trigger } = await scheduleAlert();

      expect(trigger).toMatchObject({
        timestamp: ALERT.timestamp,
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      });
    },
  );

  test('a timestamp that has just passed fires in 2 seconds', async () => {
    const { trigger } = await scheduleAlert({ timestamp: NOW - 1 });

    expect(trigger).toMatchObject({ timestamp: NOW + 2000 });
  });

  test("the notification's channel has the alert sound", async () => {
    const { notification } = await scheduleAlert();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: notification.android!.channelId,
        sound: 'steplark_alert',
      }),
    );
  });

  test('an iOS alert is audible during a Focus', async () => {
    const { notification } = await scheduleAlert();

    expect(notification.ios).toEqual({
      sound: 'steplark_alert.wav',
      interruptionLevel: 'timeSensitive',
    });
  });

  test.each([
    ['android', 'Test &amp; eat if &lt;70'],
    ['ios', 'Test & eat if <70'],
  ] as const)(
    'a title with HTML characters on %s is %s',
    async (platform, expected) => {
      Platform.OS = platform;

      const { notification } = await scheduleAlert({
        title: 'Test & eat if <70',
      });

      expect(notification.title).toBe(expected);
    },
  );

  test('scheduled and displayed ids are listed once each', async () => {
    notifeeMock.getTriggerNotificationIds.mockResolvedValue([
      'alert-1',
      'alert-2',
    ]);
    notifeeMock.getDisplayedNotifications.mockResolvedValue([
      { id: 'alert-2' },
      { id: 'alert-3' },
      {},
    ] as DisplayedNotification[]);

    expect(await notifications.listNotificationIds()).toEqual([
      'alert-1',
      'alert-2',
      'alert-3',
    ]);
  });

  test('a notification is cancelled by id', async () => {
    await notifications.cancelNotification('alert-1');

    expect(notifee.cancelNotification).toHaveBeenCalledWith('alert-1');
  });
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'] as const)(
  '%s',
  method => {
    const onDelivery = jest.fn();

    async function emitEvent(type: EventType) {
      await notifeeMock[method].mock.lastCall![0]({ type, detail: {} });
    }

    beforeEach(() => registerDeliveryHandler(onDelivery));

    test('a delivery runs the handler', async () => {
      await emitEvent(EventType.DELIVERED);

      expect(onDelivery).toHaveBeenCalledTimes(1);
    });

    test('the creation of a trigger does not run the handler', async () => {
      await emitEvent(EventType.TRIGGER_NOTIFICATION_CREATED);

      expect(onDelivery).not.toHaveBeenCalled();
    });
  },
);

test('only a press on a notification calls the press listener', () => {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  const [emitEvent] = notifeeMock.onForegroundEvent.mock.lastCall!;

  emitEvent({ type: EventType.DELIVERED, detail: {} });
  emitEvent({ type: EventType.PRESS, detail: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});
