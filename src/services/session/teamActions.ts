import type { Membership } from '../../domain/types';
import { setActiveTeam } from '../../redux/slices/sessionSlice';
import type { ApiClient } from '../api/apiClient';
import type { CoreServices } from '../coreServices';
import { pullChanges } from '../sync/pullChanges';
import { handleSyncError } from '../sync/syncErrors';

/** Reads the result of a request into the local copy. After a failure, the sync service reads it later. */
export function refreshLocalCopy(services: CoreServices): Promise<void> {
  return pullChanges(services).catch(error => handleSyncError(services, error));
}

/** Makes a team that the account has just created or joined the active one. */
export async function openTeam(
  services: CoreServices,
  teamId: string,
): Promise<void> {
  await refreshLocalCopy(services);
  services.store.dispatch(setActiveTeam(teamId));
}

export function transferOwnership(
  api: ApiClient,
  { team_id, profile_id }: Membership,
): Promise<void> {
  return api.sendRequest('put', '/teams/{team_id}/owner', {
    path: { team_id },
    body: { profile_id },
  });
}
