import { formatCount } from './formatting';
import { DAY_MS } from './time';
import type { Invitation, RowsById, Team } from './types';

export function getTeamNoun(team: Team): 'crew' | 'team' {
  return team.kind === 'work' ? 'crew' : 'team';
}

export function listRemovedTeams(
  previousTeams: RowsById<'teams'>,
  teams: RowsById<'teams'>,
): Team[] {
  return Object.values(previousTeams).filter(team => !(team.id in teams));
}

export function describeInvitationExpiry(
  invitation: Invitation,
  now: number,
): string {
  const remainingMs = Date.parse(invitation.expires_at) - now;
  if (remainingMs <= 0) {
    return 'Expired';
  }
  return remainingMs < DAY_MS
    ? 'Expires within a day'
    : `Expires in ${formatCount(Math.round(remainingMs / DAY_MS), 'day')}`;
}
