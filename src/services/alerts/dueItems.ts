import { MINUTE_MS } from '../../domain/time';
import type { Unsubscribe } from '../../platform/adapters';
import { selectDueItems } from '../../redux/selectors/dueItems';
import { queueAnnouncements } from '../../redux/slices/runtimeSlice';
import type { RootState } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import type { AudioPlayer } from '../audio/audioPlayer';
import type { CoreServices } from '../coreServices';

function listItemIdsDueSince(state: RootState, since: number): string[] {
  return selectDueItems(state)
    .filter(({ dueTimestamp }) => dueTimestamp > since)
    .map(({ item }) => item.id);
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
      const { alertPermissions } = state.runtime;
      const hasTimelyNotification =
        alertPermissions?.notificationsEnabled &&
        alertPermissions.exactAlarmsEnabled;
      const isDueNow =
        listItemIdsDueSince(state, minute - MINUTE_MS).length > 0;
      if (
        isDueNow &&
        !hasTimelyNotification &&
        adapters.appState.isForeground()
      ) {
        void audioPlayer.playSound('alert');
      }
      store.dispatch(queueAnnouncements(itemIds));
    },
  );
}
