import {
  type AndroidChannel,
  AndroidImportance,
} from 'react-native-notify-kit';

export const SOUND_NAME = 'steplark_alert';

// Android fixes a channel's sound and importance at creation. Changing either needs a new id.
export const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts-v1',
  name: 'Task alerts',
  description: 'Sounds when it is time for a task.',
  importance: AndroidImportance.HIGH,
  sound: SOUND_NAME,
  vibration: true,
};
