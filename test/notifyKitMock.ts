/** The enums of react-native-notify-kit, with a mock of each method that the adapters call. */
export const notifyKitMock = {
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
};
