import { buildLateNotifications } from '../../domain/notificationSchedule';
import type { Unsubscribe } from '../../platform/adapters';
import { type DueItem, selectDueItems } from '../../redux/selectors/dueItems';
import { queueAnnouncements } from '../../redux/slices/runtimeSlice';
import type { RootState } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import type { CoreServices } from '../coreServices';
import { selectScheduleInput } from './scheduleInput';

/** Returns the items that were saved before their time, and that a sync delivered after it. */
function listLateItems(state: RootState, previousState: RootState): DueItem[] {
  const { lastSyncTime } = previousState.sync;
  if (state.localCopy === previousState.localCopy || lastSyncTime === null) {
    return [];
  }
  const knownIds = selectDueItems(previousState).map(({ item }) => item.id);
  return selectDueItems(state).filter(
    ({ item, dueTimestamp }) =>
      !knownIds.includes(item.id) &&
      dueTimestamp > Math.max(lastSyncTime, Date.parse(item.updated_at)),
  );
}

/** Alerts at once for an item whose time passed before it reached this phone. */
export function watchLateItems({
  store,
  adapters: { notifications, clock, crashReporter },
}: CoreServices): Unsubscribe {
  async function displayAlerts(lateItems: DueItem[]): Promise<void> {
    for (const notification of buildLateNotifications(
      selectScheduleInput(store.getState(), clock.getTime()),
      lateItems.map(({ dueTimestamp }) => dueTimestamp),
    )) {
      // Android plays no sound for a notification that replaces a displayed one.
      await notifications.cancelNotification(notification.id);
      await notifications.scheduleNotification(notification);
    }
    store.dispatch(queueAnnouncements(lateItems.map(({ item }) => item.id)));
  }

  return watchState(
    store,
    state => state,
    (state, previousState) => {
      const lateItems = listLateItems(state, previousState);
      if (lateItems.length > 0) {
        displayAlerts(lateItems).catch(crashReporter.reportError);
      }
    },
  );
}
