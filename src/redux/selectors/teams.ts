import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';
import { selectRows } from './rows';
import { selectActiveTeam } from './session';

/** Returns the account's teams, ordered by name. */
export const selectTeams = createSelector(
  [(state: RootState) => selectRows(state, 'teams')],
  teams =>
    [...teams].sort((first, second) => first.name.localeCompare(second.name)),
);

/** Returns the members of the active team: its owner, then the others by name. */
export const selectTeamMembers = createSelector(
  [(state: RootState) => selectRows(state, 'memberships'), selectActiveTeam],
  (memberships, team) =>
    memberships
      .filter(member => member.team_id === team?.id)
      .sort(
        (first, second) =>
          Number(second.role === 'owner') - Number(first.role === 'owner') ||
          first.display_name.localeCompare(second.display_name),
      ),
);
