import type { AppServices } from './appServices';
import { refreshClock } from './clock';
import { pullChanges } from './sync/pullChanges';
import { pushOutbox } from './sync/pushOutbox';
import { handleSyncError } from './sync/syncErrors';

// The system ends a background task after about 30 seconds.
const SYNC_TIMEOUT_MS = 12_000;
const MEDIA_TIMEOUT_MS = 12_000;

async function runRequests(
  services: AppServices,
  timeoutMs: number,
  sendRequests: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    await sendRequests(controller.signal);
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
  await runRequests(services, SYNC_TIMEOUT_MS, async signal => {
    await pushOutbox(services, signal);
    await pullChanges(services, { signal });
  });
  await services.persistence.saveState();
  await services.alerts.refreshAlerts();
  await runRequests(services, MEDIA_TIMEOUT_MS, async signal => {
    await services.media.runTransfers(signal);
    if (!signal.aborted) {
      await pushOutbox(services, signal);
    }
  });
  await services.persistence.saveState();
  await services.deviceStatus.reportStatus();
}
