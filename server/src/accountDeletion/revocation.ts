import type { Transaction } from '../database/transaction.js';
import { eraseMessages, listAuthorTeamIds } from '../messages/queries.js';
import { notifyChange } from '../sync/changeListener.js';
import { beginAccountWrites, removeMember } from '../teams/members.js';
import { findRole } from '../teams/queries.js';
import { revokeCredentials, revokeTeamAccess } from './queries.js';

/** Revokes everyone's access to the teams that the account owns, and removes it and its messages from the others. */
export async function revokeAccountAccess(
  database: Transaction,
  profileId: string,
  now: Date,
): Promise<void> {
  const writes = await beginAccountWrites(
    database,
    profileId,
    now,
    await listAuthorTeamIds(database, profileId),
  );
  for (const write of writes) {
    await eraseMessages(write, { authorId: profileId });
    const role = await findRole(database, write.teamId, profileId);
    if (role === 'owner') {
      await revokeTeamAccess(write);
    } else if (role) {
      await removeMember(write, profileId);
    }
  }
  await revokeCredentials(database, profileId);
  notifyChange(database, profileId);
}
