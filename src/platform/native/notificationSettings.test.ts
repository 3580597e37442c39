import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { notificationSettings } from './notificationSettings';

jest.mock(
  'react-native-notify-kit',
  () => jest.requireActual('../../../test/notifyKitMock').notifyKitMock,
);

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

beforeEach(() => {
  jest.clearAllMocks();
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

      expect(await notificationSettings.getPowerRestrictions()).toEqual(
        expected,
      );
    },
  );

  test.each([
    ['openBatterySettings', 'openBatteryOptimizationSettings'],
    ['openPowerManagerSettings', 'openPowerManagerSettings'],
  ] as const)('%s calls %s', async (method, expectedMethod) => {
    await notificationSettings[method]();

    expect(notifeeMock[expectedMethod]).toHaveBeenCalledTimes(1);
  });
});

describe('permissions', () => {
  test('both are enabled when granted', async () => {
    expect(await notificationSettings.getPermissions()).toEqual({
      notificationsEnabled: true,
      exactAlarmsEnabled: true,
    });
  });

  test.each(['NOT_DETERMINED', 'DENIED', 'PROVISIONAL'] as const)(
    'status %s disables notifications',
    async status => {
      setSettings({ authorizationStatus: AuthorizationStatus[status] });

      expect(await notificationSettings.getPermissions()).toMatchObject({
        notificationsEnabled: false,
      });
    },
  );

  test('a blocked channel disables notifications', async () => {
    setSettings({ isChannelBlocked: true });

    expect(await notificationSettings.getPermissions()).toMatchObject({
      notificationsEnabled: false,
    });
  });

  test('missing exact-alarm access is reported', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });

    expect(await notificationSettings.getPermissions()).toMatchObject({
      exactAlarmsEnabled: false,
    });
  });

  test('a request shows the system prompt', async () => {
    await notificationSettings.requestPermission();

    expect(notifee.requestPermission).toHaveBeenCalled();
  });
});

describe('settings', () => {
  test("iOS opens the app's settings", async () => {
    Platform.OS = 'ios';

    await notificationSettings.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("a blocked channel opens the channel's settings", async () => {
    setSettings({ isChannelBlocked: true });

    await notificationSettings.openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alerts-v1');
  });

  test("a denied permission opens the app's notification settings", async () => {
    setSettings({
      authorizationStatus: AuthorizationStatus.DENIED,
      isChannelBlocked: true,
    });

    await notificationSettings.openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith(undefined);
  });

  test('exact-alarm access has its own screen', async () => {
    await notificationSettings.openExactAlarmSettings();

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});
