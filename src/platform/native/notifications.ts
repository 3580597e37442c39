import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';
import { COLORS } from '../../constants/tokens';
import type { PlannedNotification } from '../../domain/notificationSchedule';
import type { NotificationAdapter } from '../adapters';
import { ALERT_CHANNEL, SOUND_NAME } from './alertChannel';
import { notificationSettings } from './notificationSettings';

// The library throws for a past timestamp, and iOS truncates a trigger to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

// On Android, the library renders the title and the body as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function buildNotification({
  id,
  title,
  body,
}: PlannedNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: ALERT_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: COLORS.caregiver.light.action,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Android 7 has no channels.
      importance: ALERT_CHANNEL.importance,
      sound: SOUND_NAME,
    },
    // The sound also plays in the foreground by default, which watchDueItems relies on.
    ios: { sound: `${SOUND_NAME}.wav`, interruptionLevel: 'timeSensitive' },
  };
}

export const notifications: NotificationAdapter = {
  ...notificationSettings,

  async scheduleNotification(notification) {
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.createTriggerNotification(buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(
        notification.timestamp,
        Date.now() + MIN_TRIGGER_DELAY_MS,
      ),
      // Doze delays every other type. Without exact-alarm access, the library sets an inexact alarm.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  },

  async listNotificationIds() {
    // In this order, a trigger that fires between the two calls is still listed.
    const triggerIds = await notifee.getTriggerNotificationIds();
    const displayed = await notifee.getDisplayedNotifications();
    const displayedIds = displayed.flatMap(({ id }) => id ?? []);
    return [...new Set([...triggerIds, ...displayedIds])];
  },

  cancelNotification: id => notifee.cancelNotification(id),

  subscribeToPresses: listener =>
    notifee.onForegroundEvent(({ type }) => {
      if (type === EventType.PRESS) {
        listener();
      }
    }),
};

/** Call once per process: the library keeps one background handler. `onDelivery` must not reject. */
export function registerDeliveryHandler(onDelivery: () => Promise<void>): void {
  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.DELIVERED) {
      await onDelivery();
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}
