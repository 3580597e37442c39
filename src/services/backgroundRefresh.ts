import type { AppServices } from './appServices';
import { refreshClock } from './clock';
import { pullChanges } from './sync/pullChanges';
import { pushOutbox } from './sync/pushOutbox';
import { handleSyncError } from './sync/syncErrors';

// The system ends a background task after about 30 seconds.
const SYNC_TIMEOUT_MS = 12_000;

async function syncOnce(services: AppServices): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SYNC_TIMEOUT_MS);
  try {
    await pushOutbox(services, controller.signal);
    await pullChanges(services, { signal: controller.signal });
  } catch (error) {
    handleSyncError(services, error);
  } finally {
    clearTimeout(timer);
  }
}

/** Runs on background fetch and on notification delivery. Alerts are planned also when offline. */
export async function runBackgroundRefresh(
  services: AppServices,
): Promise<void> {
  await services.initializeState();
  if (!services.store.getState().session.identity) {
    return;
  }
  services.store.dispatch(refreshClock());
  await syncOnce(services);
  await services.persistence.saveState();
  await services.alerts.refreshAlerts();
  await services.deviceStatus.reportStatus();
}
