import type { Database } from '../database/pool.js';
import { notifyChange } from '../sync/changeListener.js';
import { beginAccountWrites, removeMember } from '../teams/members.js';
import { findRole } from '../teams/queries.js';
import { revokeCredentials, revokeTeamAccess } from './queries.js';

/** Revokes everyone's access to the teams that the account owns, and removes it from the others. */
export async function revokeAccountAccess(
  database: Database,
  profileId: string,
  now: Date,
): Promise<void> {
  for (const write of await beginAccountWrites(database, profileId, now)) {
    const role = await findRole(database, write.teamId, profileId);
    if (role === 'owner') {
      await revokeTeamAccess(write);
    } else if (role) {
      await removeMember(write, profileId);
    }
  }
  await revokeCredentials(database, profileId);
  await notifyChange(database, profileId);
}
