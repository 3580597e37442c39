import {
  ALERT_ID_PREFIX,
  buildNotificationSchedule,
  type NotificationSchedule,
} from '../../domain/notificationSchedule';
import { HOUR_MS } from '../../domain/time';
import type { Unsubscribe } from '../../platform/adapters';
import { selectDayItems } from '../../redux/selectors/day';
import { selectPhoneUsers } from '../../redux/selectors/session';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import type { RootState } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import type { CoreServices } from '../coreServices';
import { createSerialTask } from '../serialTask';
import { combineSubscriptions } from '../subscriptions';
import { selectScheduleInput } from './scheduleInput';

// Planning waits for the screen to show the change that caused it.
const PLANNING_DELAY_MS = 100;

export interface AlertScheduler {
  start(): Unsubscribe;
  /** Reads the permissions again and makes the system's notifications match the list. */
  refreshAlerts(): Promise<void>;
}

/** A person's day items change on any edit, Done, Undo, due time, midnight or zone change. */
function selectPlanInputs(state: RootState): unknown[] {
  const hour = Math.floor(state.runtime.minute / HOUR_MS);
  return [
    hour,
    state.runtime.timeZone,
    ...selectPhoneUsers(state).map(consumer => selectDayItems(state, consumer)),
  ];
}

export function createAlertScheduler({
  store,
  adapters,
}: CoreServices): AlertScheduler {
  const { notifications, clock, crashReporter } = adapters;
  // Empty at launch, so everything is scheduled again: a force-stop clears alarms without notice.
  let scheduledSignatures = new Set<string>();
  let hasFailed = false;

  /** Reports the first error of a refresh, which is then repeated at the next minute. */
  function recordFailure(error: unknown): void {
    if (!hasFailed) {
      crashReporter.reportError(error);
    }
    hasFailed = true;
  }

  async function applySchedule({
    upcoming,
    overdueIds,
  }: NotificationSchedule): Promise<void> {
    const retainedIds = new Set([
      ...upcoming.map(notification => notification.id),
      ...overdueIds,
    ]);
    const existingIds = await notifications.listNotificationIds();
    for (const id of existingIds) {
      if (id.startsWith(ALERT_ID_PREFIX) && !retainedIds.has(id)) {
        await notifications.cancelNotification(id).catch(recordFailure);
      }
    }

    // A trigger depends on the permissions and the device zone at the time it was created.
    const { alertPermissions, timeZone } = store.getState().runtime;
    const previousSignatures = scheduledSignatures;
    scheduledSignatures = new Set();
    for (const notification of upcoming) {
      const signature = JSON.stringify([
        notification,
        alertPermissions,
        timeZone,
      ]);
      try {
        if (
          !previousSignatures.has(signature) ||
          !existingIds.includes(notification.id)
        ) {
          await notifications.scheduleNotification(notification);
        }
        scheduledSignatures.add(signature);
      } catch (error) {
        recordFailure(error);
      }
    }
  }

  const refreshAlerts = createSerialTask(async () => {
    hasFailed = false;
    try {
      const alertPermissions = await notifications.getPermissions();
      const schedule = buildNotificationSchedule(
        selectScheduleInput(store.getState(), clock.getTime()),
      );
      store.dispatch(
        updateRuntime({ alertPermissions, alertsEndDate: schedule.endDate }),
      );
      await applySchedule(schedule);
    } catch (error) {
      recordFailure(error);
    }
  });

  return {
    refreshAlerts,
    start() {
      let timer = setTimeout(refreshAlerts, PLANNING_DELAY_MS);
      return combineSubscriptions([
        watchState(store, selectPlanInputs, () => {
          clearTimeout(timer);
          timer = setTimeout(refreshAlerts, PLANNING_DELAY_MS);
        }),
        watchState(
          store,
          state => state.runtime.minute,
          () => hasFailed && refreshAlerts(),
        ),
        adapters.appState.subscribe(refreshAlerts),
        () => clearTimeout(timer),
      ]);
    },
  };
}
