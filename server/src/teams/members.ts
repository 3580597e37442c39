import { ApiError } from '../http/errors.js';
import { MAX_TEAMS_PER_ACCOUNT } from '../limits.js';
import { notifyChange } from '../sync/changeListener.js';
import type { TeamWrite } from '../sync/teamWrites.js';
import { listTeamIds, upsertMembership } from './queries.js';
import type { Role } from './schemas.js';

export async function addMember(
  write: TeamWrite,
  profileId: string,
  role: Role,
): Promise<void> {
  const teamIds = await listTeamIds(write.database, profileId);
  if (teamIds.length >= MAX_TEAMS_PER_ACCOUNT) {
    throw new ApiError(
      'too_many_teams',
      `account has reached the limit of ${MAX_TEAMS_PER_ACCOUNT} teams`,
    );
  }
  await upsertMembership(write, profileId, role);
  // The account's open long polls are not subscribed to this team yet.
  await notifyChange(write.database, profileId);
}
