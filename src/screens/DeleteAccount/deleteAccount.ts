import type { Team } from '../../domain/types';
import { UserError } from '../../services/api/errorMessages';
import type { CoreServices } from '../../services/coreServices';
import { endRevokedSession } from '../../services/session/sessionActions';
import { pullChanges } from '../../services/sync/pullChanges';
import { selectOwnedTeams } from './ownedTeams';

/** Rejects when the account owns a team that is not in `confirmedTeams`. */
export async function deleteAccount(
  services: CoreServices,
  confirmedTeams: Team[],
): Promise<void> {
  await pullChanges(services);
  const unconfirmedTeam = selectOwnedTeams(services.store.getState()).find(
    team => !confirmedTeams.some(({ id }) => id === team.id),
  );
  if (unconfirmedTeam) {
    throw new UserError(
      `You now also own ${unconfirmedTeam.name}, so it would be deleted too. Nothing has been deleted yet.`,
    );
  }
  await services.api.sendRequest('delete', '/account', {});
  await endRevokedSession(services);
}
