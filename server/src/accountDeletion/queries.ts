import type { Database } from '../database/pool.js';
import type { TeamWrite } from '../sync/teamWrites.js';

async function runStatements(
  database: Database,
  id: string,
  statements: string[],
): Promise<void> {
  for (const statement of statements) {
    await database.query(statement, [id]);
  }
}

export function revokeTeamAccess({
  database,
  teamId,
}: TeamWrite): Promise<void> {
  return runStatements(database, teamId, [
    `WITH deleted AS (DELETE FROM devices WHERE team_id = $1 RETURNING token_hash)
     INSERT INTO revoked_tokens SELECT token_hash FROM deleted WHERE token_hash IS NOT NULL`,
    'DELETE FROM pairing_codes WHERE consumer_id IN (SELECT id FROM consumers WHERE team_id = $1)',
    'DELETE FROM invitations WHERE team_id = $1',
    'DELETE FROM memberships WHERE team_id = $1',
  ]);
}

/** Foreign keys cascade to the teams' other rows. The media cleanup deletes their files. */
function buildTeamDeletionStatements(teamCondition: string): string[] {
  const selectTeamIds = `SELECT id FROM teams WHERE ${teamCondition}`;
  return [
    // Waits for a running write, whose rows the next statements must see.
    `${selectTeamIds} ORDER BY id FOR UPDATE`,
    `DELETE FROM completions WHERE team_id IN (${selectTeamIds})`,
    `DELETE FROM outbox_receipts WHERE team_id IN (${selectTeamIds})`,
    `DELETE FROM teams WHERE ${teamCondition}`,
  ];
}

export async function deleteTeam(write: TeamWrite): Promise<void> {
  await revokeTeamAccess(write);
  await runStatements(
    write.database,
    write.teamId,
    buildTeamDeletionStatements('id = $1'),
  );
}

export function revokeCredentials(
  database: Database,
  profileId: string,
): Promise<void> {
  return runStatements(database, profileId, [
    `WITH deleted AS (DELETE FROM sessions WHERE profile_id = $1 RETURNING token_hash)
     INSERT INTO revoked_tokens SELECT token_hash FROM deleted`,
    'DELETE FROM pairing_codes WHERE created_by = $1',
    'DELETE FROM sign_in_links WHERE email = (SELECT email FROM profiles WHERE id = $1)',
    'DELETE FROM invitations WHERE email = (SELECT email FROM profiles WHERE id = $1)',
  ]);
}

/** Releases the address, which can then sign up again. */
export async function markProfileForDeletion(
  database: Database,
  profileId: string,
  now: Date,
): Promise<void> {
  await database.query(
    "UPDATE profiles SET email = NULL, display_name = '', deletion_requested_at = $2 WHERE id = $1",
    [profileId, now],
  );
}

export async function listMarkedProfileIds(
  database: Database,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM profiles WHERE deletion_requested_at IS NOT NULL ORDER BY deletion_requested_at',
  );
  return rows.map(row => row.id);
}

/** Returns false when another process has deleted the profile or holds its lock. */
export async function claimProfile(
  database: Database,
  profileId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM profiles WHERE id = $1 FOR UPDATE SKIP LOCKED',
    [profileId],
  );
  return rowCount === 1;
}

/** Foreign keys cascade to every other row of the profile. */
export function deleteProfileAndTeams(
  database: Database,
  profileId: string,
): Promise<void> {
  return runStatements(database, profileId, [
    ...buildTeamDeletionStatements('owner_id = $1'),
    'UPDATE completions SET recorded_by = NULL WHERE recorded_by = $1',
    'DELETE FROM profiles WHERE id = $1',
  ]);
}
