import { MINUTE_MS } from '../domain/time';
import type { Unsubscribe } from '../platform/adapters';
import { selectRow } from '../redux/selectors/rows';
import { setClock } from '../redux/slices/runtimeSlice';
import { setReportedTimeZone } from '../redux/slices/sessionSlice';
import type { AppThunk } from '../redux/store';
import { updateConsumer } from '../redux/thunks/consumers';
import { leaveIdleCaregiverMode } from '../redux/thunks/mode';
import { watchState } from '../redux/watchState';
import type { CoreServices } from './coreServices';
import { combineSubscriptions } from './subscriptions';

/** A paired device writes its zone to its consumer after pairing and whenever the zone changes. */
function reportTimeZone(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { identity, reportedTimeZone } = state.session;
    const { timeZone } = state.runtime;
    const consumer =
      identity?.kind === 'device' &&
      selectRow(state, 'consumers', identity.consumerId);
    if (consumer && reportedTimeZone !== timeZone) {
      dispatch(setReportedTimeZone(timeZone));
      dispatch(updateConsumer(consumer, { timezone: timeZone }));
    }
  };
}

export function refreshClock(): AppThunk {
  return (dispatch, _getState, clock) => {
    dispatch(leaveIdleCaregiverMode());
    dispatch(
      setClock({ time: clock.getTime(), timeZone: clock.getTimeZone() }),
    );
    dispatch(reportTimeZone());
  };
}

/** Refreshes the store's clock at the start of every minute and when the app returns to the foreground. */
export function startClock({ store, adapters }: CoreServices): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(
      handleTick,
      MINUTE_MS - (adapters.clock.getTime() % MINUTE_MS),
    );
    store.dispatch(refreshClock());
  }
  handleTick();
  return combineSubscriptions([
    adapters.appState.subscribe(handleTick),
    watchState(
      store,
      state => state.localCopy.consumers,
      () => store.dispatch(reportTimeZone()),
    ),
    () => clearTimeout(timer),
  ]);
}
