import {
  FOLLOW_UP_DELAY_MS,
  getAlertId,
} from '../../domain/notificationSchedule';
import type { Unsubscribe } from '../../platform/adapters';
import { type DueItem, selectDueItems } from '../../redux/selectors/dueItems';
import { queueAnnouncements } from '../../redux/slices/runtimeSlice';
import { watchState } from '../../redux/watchState';
import type { AudioPlayer } from '../audio/audioPlayer';
import type { CoreServices } from '../coreServices';

function hasAlertAt({ dueTimestamp }: DueItem, minute: number): boolean {
  return (
    minute === dueTimestamp || minute === dueTimestamp + FOLLOW_UP_DELAY_MS
  );
}

/** Queues an item for Talking Pictures at its alert and its follow-up, and makes sure that each sounds once. */
export function watchDueItems(
  { store, adapters: { appState, crashReporter, notifications } }: CoreServices,
  audioPlayer: AudioPlayer,
): Unsubscribe {
  function replaceUnreliableNotification(minute: number): void {
    const { alertPermissions } = store.getState().runtime;
    const isNotificationReliable =
      alertPermissions?.notificationsEnabled &&
      alertPermissions.exactAlarmsEnabled;
    if (!isNotificationReliable && appState.isForeground()) {
      void audioPlayer.playSound('alert');
      // An inexact alarm is still pending, and would sound a second time.
      notifications
        .cancelNotification(getAlertId(minute))
        .catch(crashReporter.reportError);
    }
  }

  return watchState(
    store,
    state => state.runtime.minute,
    (minute, previousMinute) => {
      const dueItems = selectDueItems(store.getState()).filter(
        dueItem =>
          dueItem.dueTimestamp > previousMinute || hasAlertAt(dueItem, minute),
      );
      if (dueItems.length === 0) {
        return;
      }
      if (dueItems.some(dueItem => hasAlertAt(dueItem, minute))) {
        replaceUnreliableNotification(minute);
      }
      store.dispatch(queueAnnouncements(dueItems.map(({ item }) => item.id)));
    },
  );
}
