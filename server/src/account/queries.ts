import type { Profile } from '../auth/schemas.js';
import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import type { TeamWrite } from '../sync/teamWrites.js';

export async function updateDisplayName(
  database: Database,
  profileId: string,
  displayName: string,
): Promise<Profile> {
  return getSingleRow(
    await database.query<Profile>(
      'UPDATE profiles SET display_name = $2 WHERE id = $1 RETURNING id, email, display_name',
      [profileId, displayName],
    ),
  );
}

/** A synced membership includes its profile's name, so it must be sent again when that changes. */
export async function markMembershipChanged(
  write: TeamWrite,
  profileId: string,
): Promise<void> {
  await write.database.query(
    'UPDATE memberships SET sync_version = $3 WHERE team_id = $1 AND profile_id = $2',
    [write.teamId, profileId, write.syncVersion],
  );
}
