import { createSelector } from '@reduxjs/toolkit';
import type { Membership, Team } from '../../domain/types';
import { selectRows } from '../../redux/selectors/rows';
import { selectUserId } from '../../redux/selectors/session';
import { selectTeams } from '../../redux/selectors/teams';
import type { RootState } from '../../redux/store';

export interface OwnedTeam extends Team {
  consumerCount: number;
  otherMembers: Membership[];
}

export const selectOwnedTeams = createSelector(
  [
    selectUserId,
    selectTeams,
    (state: RootState) => selectRows(state, 'memberships'),
    (state: RootState) => selectRows(state, 'consumers'),
  ],
  (profileId, teams, memberships, consumers): OwnedTeam[] =>
    teams
      .filter(team => team.owner_id === profileId)
      .map(team => ({
        ...team,
        consumerCount: consumers.filter(
          consumer => consumer.team_id === team.id,
        ).length,
        otherMembers: memberships.filter(
          member =>
            member.team_id === team.id && member.profile_id !== profileId,
        ),
      })),
);
