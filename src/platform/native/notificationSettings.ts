import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import type { NotificationSettingsAdapter } from '../adapters';
import { ALERT_CHANNEL } from './alertChannel';

export const notificationSettings: NotificationSettingsAdapter = {
  async getPermissions() {
    const settings = await notifee.getNotificationSettings();
    const isChannelBlocked = await notifee.isChannelBlocked(ALERT_CHANNEL.id);
    return {
      notificationsEnabled:
        settings.authorizationStatus === AuthorizationStatus.AUTHORIZED &&
        !isChannelBlocked,
      exactAlarmsEnabled:
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  async openNotificationSettings() {
    // The library's method does nothing on iOS.
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isOnlyChannelBlocked =
      authorizationStatus === AuthorizationStatus.AUTHORIZED &&
      (await notifee.isChannelBlocked(ALERT_CHANNEL.id));
    return notifee.openNotificationSettings(
      isOnlyChannelBlocked ? ALERT_CHANNEL.id : undefined,
    );
  },

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async getPowerRestrictions() {
    const { activity } = await notifee.getPowerManagerInfo();
    return {
      isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
      hasPowerManager: Boolean(activity),
    };
  },

  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),

  openPowerManagerSettings: () => notifee.openPowerManagerSettings(),
};
