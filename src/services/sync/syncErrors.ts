import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { RequestError } from '../api/requestError';
import type { CoreServices } from '../coreServices';
import { endRevokedSession } from '../session/sessionActions';

/** Records why a background request failed. Only `access_revoked` deletes local data, never a bare 401. */
export function handleSyncError(services: CoreServices, error: unknown): void {
  const { store, adapters } = services;
  if (!(error instanceof RequestError)) {
    adapters.crashReporter.reportError(error);
  } else if (error.code === 'access_revoked') {
    endRevokedSession(services).catch(adapters.crashReporter.reportError);
  } else {
    store.dispatch(updateRuntime({ syncErrorCode: error.code }));
  }
}
