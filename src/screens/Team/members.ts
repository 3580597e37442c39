import { formatList } from '../../domain/formatting';
import type { Membership } from '../../domain/types';
import { selectConsumerRows } from '../../redux/selectors/rows';
import { selectTeamConsumers } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';
import type { ApiClient } from '../../services/api/apiClient';

/** Returns the names of the people who use a phone that is signed in as the member. */
export function selectPhoneUserNames(
  state: RootState,
  profileId: string,
): string {
  const phoneUsers = selectTeamConsumers(state).filter(consumer =>
    selectConsumerRows(state, 'devices', consumer.id).some(
      device => device.profile_id === profileId,
    ),
  );
  return formatList(phoneUsers.map(consumer => consumer.display_name));
}

export function removeMember(
  api: ApiClient,
  { team_id, profile_id }: Membership,
): Promise<void> {
  return api.sendRequest('delete', '/teams/{team_id}/members/{profile_id}', {
    path: { team_id, profile_id },
  });
}
