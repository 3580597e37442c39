import { createSelector } from '@reduxjs/toolkit';
import type { Consumer, Membership, Role, Team } from '../../domain/types';
import type { RootState } from '../store';
import { selectRow, selectRows } from './rows';

export function selectIsPairedDevice(state: RootState): boolean {
  return state.session.identity?.kind === 'device';
}

export function selectActiveTeam(state: RootState): Team | undefined {
  return (
    selectRow(state, 'teams', state.session.activeTeamId) ??
    selectRows(state, 'teams')[0]
  );
}

/** Returns the account's membership of a team, by default the active one. */
export function selectOwnMembership(
  state: RootState,
  teamId = selectActiveTeam(state)?.id,
): Membership | undefined {
  const { identity } = state.session;
  return selectRows(state, 'memberships').find(
    membership =>
      membership.team_id === teamId &&
      identity?.kind === 'account' &&
      membership.profile_id === identity.profile.id,
  );
}

/** A membership has the name as last changed on any phone. An account without a team has only its profile. */
export function selectOwnName(state: RootState): string {
  const { identity } = state.session;
  return identity?.kind === 'account'
    ? (selectOwnMembership(state) ?? identity.profile).display_name
    : '';
}

/** Returns the account's role in the active team. A paired device has none. */
function selectRole(state: RootState): Role | undefined {
  return selectOwnMembership(state)?.role;
}

export function selectCanEdit(state: RootState): boolean {
  return selectRole(state) !== 'viewer';
}

/** Returns true for a member who may add people, pair phones and invite. */
export function selectCanManagePeople(state: RootState): boolean {
  return selectCanEdit(state) && !selectIsPairedDevice(state);
}

/** Returns the people of the active team, ordered by name. */
export const selectTeamConsumers = createSelector(
  [
    (state: RootState) => selectRows(state, 'consumers'),
    (state: RootState) => selectActiveTeam(state)?.id,
  ],
  (consumers, teamId) =>
    consumers
      .filter(consumer => consumer.team_id === teamId)
      .sort((first, second) =>
        first.display_name.localeCompare(second.display_name),
      ),
);

/** Returns the people who use this phone. A viewer has no pin_hash and can record nothing for anyone. */
export const selectPhoneUsers = createSelector(
  [
    (state: RootState) => selectRows(state, 'consumers'),
    (state: RootState) => state.session.phoneUse,
  ],
  (consumers, phoneUse) =>
    consumers.filter(
      consumer => phoneUse[consumer.id] && consumer.pin_hash !== null,
    ),
);

/** Returns the profile's id, or a paired device's. */
export function selectUserId({
  session: { identity },
}: RootState): string | null {
  return identity?.kind === 'account'
    ? identity.profile.id
    : (identity?.deviceId ?? null);
}

/** Returns the person whose Talking Pictures was last open, or else anyone who uses this phone. */
export function selectLastPhoneUser(state: RootState): Consumer | undefined {
  const phoneUsers = selectPhoneUsers(state);
  return (
    phoneUsers.find(({ id }) => id === state.mode.consumerId) ?? phoneUsers[0]
  );
}

/** Returns the person whose Talking Pictures is open, or undefined in caregiver mode. */
export function selectModeConsumer(state: RootState): Consumer | undefined {
  return state.mode.caregiverActivityTime === null
    ? selectLastPhoneUser(state)
    : undefined;
}

/** True when a sync removed a signed-in phone's last list, and its PIN, in consumer mode. */
export function selectIsListRemoved(state: RootState): boolean {
  return (
    state.session.identity?.kind === 'account' &&
    state.mode.consumerId !== null &&
    state.mode.caregiverActivityTime === null &&
    selectPhoneUsers(state).length === 0
  );
}
