import { MINUTE_MS } from '../../domain/time';
import type { ApiSchemas } from '../../domain/types';
import type { Unsubscribe } from '../../platform/adapters';
import { selectRows } from '../../redux/selectors/rows';
import { selectIsStorageFull } from '../../redux/selectors/media';
import { selectPhoneUsers } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import { RequestError } from '../api/requestError';
import type { CoreServices } from '../coreServices';
import { createSerialTask } from '../serialTask';

// An unchanged status is sent this often, which gives caregivers the time of the last sync.
export const HEARTBEAT_INTERVAL_MS = 5 * MINUTE_MS;

export interface DeviceStatusReporter {
  start(): Unsubscribe;
  reportStatus(): Promise<void>;
}

function buildStatus(
  state: RootState,
  deviceName: string,
): ApiSchemas['DeviceStatus'] | null {
  const { alertPermissions, alertsEndDate } = state.runtime;
  const hasPhoneUseAnswer = Object.keys(state.session.phoneUse).length > 0;
  // A sign-out without a connection leaves device rows, which the next session's report removes.
  const isListed = selectRows(state, 'devices').some(
    device => device.installation_id === state.installation.id,
  );
  if (
    !(hasPhoneUseAnswer || isListed) ||
    !alertPermissions ||
    !state.sync.cursor
  ) {
    return null;
  }
  return {
    installation_id: state.installation.id,
    name: deviceName,
    notifications_enabled: alertPermissions.notificationsEnabled,
    exact_alarms_enabled: alertPermissions.exactAlarmsEnabled,
    alerts_end_date: alertsEndDate,
    storage_full: selectIsStorageFull(state),
    consumers: selectPhoneUsers(state).map(({ id, list_version }) => ({
      id,
      list_version,
    })),
  };
}

export function createDeviceStatusReporter({
  api,
  store,
  adapters,
}: CoreServices): DeviceStatusReporter {
  let lastReport = { json: '', time: 0 };

  const reportStatus = createSerialTask(async () => {
    const status = buildStatus(store.getState(), adapters.deviceName);
    const report = {
      json: JSON.stringify([store.getState().session.identity, status]),
      time: adapters.clock.getTime(),
    };
    if (
      !status ||
      (report.json === lastReport.json &&
        report.time - lastReport.time < HEARTBEAT_INTERVAL_MS)
    ) {
      return;
    }
    try {
      await api.sendRequest('put', '/device-status', { body: status });
      lastReport = report;
    } catch (error) {
      // A failed request is repeated after the next successful sync.
      if (!(error instanceof RequestError)) {
        adapters.crashReporter.reportError(error);
      }
    }
  });

  return {
    reportStatus,
    start: () =>
      watchState(
        store,
        state => [
          state.sync,
          state.session.phoneUse,
          state.runtime.alertPermissions,
          state.runtime.alertsEndDate,
          selectIsStorageFull(state),
        ],
        reportStatus,
      ),
  };
}
