import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type DisplayedNotification,
  EventType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { notifications, registerDeliveryHandler } from './notifications';

jest.mock('react-native-notify-kit', () => ({
  ...jest.requireActual('react-native-notify-kit/dist/types/Notification'),
  ...jest.requireActual(
    'react-native-notify-kit/dist/types/NotificationAndroid',
  ),
  ...jest.requireActual('react-native-notify-kit/dist/types/Trigger'),
  __esModule: true,
  default: {
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getDisplayedNotifications: jest.fn(),
    getNotificationSettings: jest.fn(),
    getPowerManagerInfo: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    isBatteryOptimizationEnabled: jest.fn(),
    isChannelBlocked: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    openPowerManagerSettings: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const NOW = Date.parse('2027-03-01T07:00:00Z');
const ALERT = {
  id: 'alert-1',
  timestamp: Date.parse('2027-03-01T08:00:00Z'),
  title: 'Take medicine',
  body: "It's 8:00 AM.",
};
const notifeeMock = jest.mocked(notifee);

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
  isChannelBlocked = false,
} = {}) {
  notifeeMock.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  } as NotificationSettings);
  notifeeMock.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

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
  setSettings();
});

describe('power restrictions', () => {
  test.each([
    [true, null, { isBatteryOptimized: true, hasPowerManager: false }],
    [
      false,
      'BatteryActivity',
      { isBatteryOptimized: false, hasPowerManager: true },
    ],
  ])(
    'optimization %s and activity %s give %j',
    async (isOptimized, activity, expected) => {
      notifeeMock.isBatteryOptimizationEnabled.mockResolvedValue(isOptimized);
      notifeeMock.getPowerManagerInfo.mockResolvedValue({ activity });

      expect(await notifications.getPowerRestrictions()).toEqual(expected);
    },
  );

  test.each([
    ['openBatterySettings', 'openBatteryOptimizationSettings'],
    ['openPowerManagerSettings', 'openPowerManagerSettings'],
  ] as const)('%s calls %s', async (method, expectedMethod) => {
    await notifications[method]();

    expect(notifeeMock[expectedMethod]).toHaveBeenCalledTimes(1);
  });
});

describe('permissions', () => {
  test('both are enabled when granted', async () => {
    expect(await notifications.getPermissions()).toEqual({
      notificationsEnabled: true,
      exactAlarmsEnabled: true,
    });
  });

  test.each(['NOT_DETERMINED', 'DENIED', 'PROVISIONAL'] as const)(
    'status %s disables notifications',
    async status => {
      setSettings({ authorizationStatus: AuthorizationStatus[status] });

      expect(await notifications.getPermissions()).toMatchObject({
        notificationsEnabled: false,
      });
    },
  );

  test('a blocked channel disables notifications', async () => {
    setSettings({ isChannelBlocked: true });

    expect(await notifications.getPermissions()).toMatchObject({
      notificationsEnabled: false,
    });
  });

  test('missing exact-alarm access is reported', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });

    expect(await notifications.getPermissions()).toMatchObject({
      exactAlarmsEnabled: false,
    });
  });

  test('a request shows the system prompt', async () => {
    await notifications.requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalled();
  });
});

describe('settings', () => {
  test("iOS opens the app's settings", async () => {
    Platform.OS = 'ios';

    await notifications.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("a blocked channel opens the channel's settings", async () => {
    setSettings({ isChannelBlocked: true });

    await notifications.openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alerts-v1');
  });

  test("a denied permission opens the app's notification settings", async () => {
    setSettings({
      authorizationStatus: AuthorizationStatus.DENIED,
      isChannelBlocked: true,
    });

    await notifications.openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith(undefined);
  });

  test('exact-alarm access has its own screen', async () => {
    await notifications.openExactAlarmSettings();

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test.each(['ENABLED', 'DISABLED'] as const)(
    'the trigger is an alarm clock with exact-alarm access %s',
    async access => {
      setSettings({ alarm: AndroidNotificationSetting[access] });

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
