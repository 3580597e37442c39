import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import type { TeamWrite } from '../sync/teamWrites.js';
import type { NewTeam, Role } from './schemas.js';

export async function findRole(
  database: Database,
  teamId: string,
  profileId: string,
): Promise<Role | undefined> {
  const { rows } = await database.query<{ role: Role }>(
    prepareStatement(
      'SELECT role FROM memberships WHERE team_id = $1 AND profile_id = $2 AND deleted_at IS NULL',
    ),
    [teamId, profileId],
  );
  return rows[0]?.role;
}

export async function listTeamIds(
  database: Database,
  profileId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ team_id: string }>(
    'SELECT team_id FROM memberships WHERE profile_id = $1 AND deleted_at IS NULL',
    [profileId],
  );
  return rows.map(row => row.team_id);
}

/** Returns false when a team with that id exists. */
export async function insertTeam(
  database: Database,
  team: NewTeam,
  ownerId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'INSERT INTO teams (id, name, kind, owner_id) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [team.id, team.name, team.kind, ownerId],
  );
  return rowCount === 1;
}

export async function upsertMembership(
  write: TeamWrite,
  profileId: string,
  role: Role,
): Promise<void> {
  await write.database.query(
    `INSERT INTO memberships (team_id, profile_id, role, updated_at, sync_version)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (profile_id, team_id) DO UPDATE
       SET role = $3, updated_at = $4, sync_version = $5, deleted_at = NULL`,
    [write.teamId, profileId, role, write.now, write.syncVersion],
  );
}

export async function findConsumerTeamId(
  database: Database,
  consumerId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ team_id: string }>(
    'SELECT team_id FROM consumers WHERE id = $1 AND deleted_at IS NULL',
    [consumerId],
  );
  return rows[0]?.team_id;
}

export async function deleteMembership(
  write: TeamWrite,
  profileId: string,
): Promise<void> {
  await write.database.query(
    `UPDATE memberships SET deleted_at = $3, updated_at = $3, sync_version = $4
     WHERE team_id = $1 AND profile_id = $2`,
    [write.teamId, profileId, write.now, write.syncVersion],
  );
}

export async function markConsumersChanged(write: TeamWrite): Promise<void> {
  await write.database.query(
    'UPDATE consumers SET sync_version = $2 WHERE team_id = $1 AND deleted_at IS NULL',
    [write.teamId, write.syncVersion],
  );
}

export async function updateTeamName(
  write: TeamWrite,
  name: string,
): Promise<void> {
  await write.database.query('UPDATE teams SET name = $2 WHERE id = $1', [
    write.teamId,
    name,
  ]);
}

export async function updateTeamOwner(
  write: TeamWrite,
  ownerId: string,
): Promise<Pick<NewTeam, 'kind'>> {
  return getSingleRow(
    await write.database.query(
      'UPDATE teams SET owner_id = $2 WHERE id = $1 RETURNING kind',
      [write.teamId, ownerId],
    ),
  );
}
