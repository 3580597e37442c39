import { getTimestamp, MINUTE_MS } from '../../domain/time';
import type { Unsubscribe } from '../../platform/adapters';
import { selectDayItems } from '../../redux/selectors/day';
import { selectPhoneUsers } from '../../redux/selectors/session';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import type { RootState } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import type { AudioPlayer } from '../audio/audioPlayer';
import type { CoreServices } from '../coreServices';

function listItemIdsDueSince(state: RootState, since: number): string[] {
  return selectPhoneUsers(state).flatMap(consumer =>
    selectDayItems(state, consumer)
      .filter(
        ({ isOverdue, item, occurrence }) =>
          isOverdue &&
          item.daily_time &&
          getTimestamp(
            { date: occurrence.local_date, time: item.daily_time },
            consumer.timezone,
          ) > since,
      )
      .map(({ item }) => item.id),
  );
}

/** Queues the items that become due for Talking Pictures, and makes sure that the alert sounds once. */
export function watchDueItems(
  { store, adapters }: CoreServices,
  audioPlayer: AudioPlayer,
): Unsubscribe {
  return watchState(
    store,
    state => state.runtime.minute,
    (minute, previousMinute) => {
      const state = store.getState();
      const itemIds = listItemIdsDueSince(state, previousMinute);
      if (itemIds.length === 0) {
        return;
      }
      const { alertPermissions, unannouncedItemIds } = state.runtime;
      const notificationSounds =
        alertPermissions?.notificationsEnabled &&
        alertPermissions.exactAlarmsEnabled;
      const isDueNow =
        listItemIdsDueSince(state, minute - MINUTE_MS).length > 0;
      if (isDueNow && !notificationSounds && adapters.appState.isForeground()) {
        void audioPlayer.playSound('alert');
      }
      store.dispatch(
        updateRuntime({
          unannouncedItemIds: [...new Set([...unannouncedItemIds, ...itemIds])],
        }),
      );
    },
  );
}
