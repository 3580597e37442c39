import alertSound from '../../../../assets/sounds/alert.m4a';
import type { PlannedNotification } from '../../../../src/domain/notificationSchedule';
import { SECOND_MS } from '../../../../src/domain/time';
import type { NotificationAdapter } from '../../../../src/platform/adapters';
import { readSwitches, writeSwitches } from '../../phoneSwitches';
import { audioAdapter } from './audio';

const pressListeners = new Set<() => void>();

function displayNotification({ id, title, body }: PlannedNotification): void {
  const banner = Object.assign(document.createElement('button'), {
    id,
    className: 'notification',
  });
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    body,
  );
  banner.onclick = () => {
    banner.remove();
    pressListeners.forEach(listener => listener());
  };
  document.body.append(banner);
  audioAdapter
    .playAudio(alertSound, { rate: 1, signal: new AbortController().signal })
    .catch(console.warn);
}

/** Shows a banner in the page. Opening the "system settings" grants the permission. */
export function createNotificationAdapter(
  phoneName: string,
): NotificationAdapter {
  const promptKey = `${phoneName}:notification-prompt-answered`;
  const isEnabled = (): boolean =>
    promptKey in localStorage && !readSwitches(phoneName).deniesNotifications;
  const scheduledNotifications = new Map<string, PlannedNotification>();

  setInterval(() => {
    for (const notification of scheduledNotifications.values()) {
      if (notification.timestamp <= Date.now()) {
        scheduledNotifications.delete(notification.id);
        if (isEnabled()) {
          displayNotification(notification);
        }
      }
    }
  }, SECOND_MS / 4);

  return {
    getPermissions: async () => ({
      notificationsEnabled: isEnabled(),
      exactAlarmsEnabled: !readSwitches(phoneName).deniesExactAlarms,
    }),
    requestPermission: async () => localStorage.setItem(promptKey, 'true'),
    async openNotificationSettings() {
      localStorage.setItem(promptKey, 'true');
      writeSwitches(phoneName, { deniesNotifications: false });
    },
    openExactAlarmSettings: async () =>
      writeSwitches(phoneName, { deniesExactAlarms: false }),
    async getPowerRestrictions() {
      const { restrictsPower } = readSwitches(phoneName);
      return {
        isBatteryOptimized: restrictsPower,
        hasPowerManager: restrictsPower,
      };
    },
    openBatterySettings: async () =>
      writeSwitches(phoneName, { restrictsPower: false }),
    openPowerManagerSettings: async () =>
      writeSwitches(phoneName, { restrictsPower: false }),
    scheduleNotification: async notification =>
      void scheduledNotifications.set(notification.id, notification),
    listNotificationIds: async () => [
      ...scheduledNotifications.keys(),
      ...[...document.querySelectorAll('.notification')].map(
        banner => banner.id,
      ),
    ],
    async cancelNotification(id) {
      scheduledNotifications.delete(id);
      document.getElementById(id)?.remove();
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
