import { hashSecret } from '../auth/secrets.js';
import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import type { TeamWrite } from '../sync/teamWrites.js';
import type { Invitation, NewInvitation } from './schemas.js';

async function selectInvitations(
  database: Database,
  condition: string,
  values: unknown[],
): Promise<Invitation[]> {
  const { rows } = await database.query<Invitation>(
    `SELECT id, team_id, email, role, status, expires_at,
       (SELECT name FROM teams WHERE id = team_id) AS team_name,
       (SELECT display_name FROM profiles WHERE id = invited_by) AS inviter_name
     FROM invitations WHERE ${condition} ORDER BY email, expires_at`,
    values,
  );
  return rows;
}

export async function findInvitationById(
  database: Database,
  invitationId: string,
): Promise<Invitation | undefined> {
  return (await selectInvitations(database, 'id = $1', [invitationId]))[0];
}

export async function findInvitationByToken(
  database: Database,
  token: string,
): Promise<Invitation | undefined> {
  const invitations = await selectInvitations(
    database,
    'id = (SELECT invitation_id FROM invitation_links WHERE token_hash = $1)',
    [hashSecret(token)],
  );
  return invitations[0];
}

/** Includes expired invitations, which can be resent. */
export function listSentInvitations(
  database: Database,
  teamId: string,
): Promise<Invitation[]> {
  return selectInvitations(database, "team_id = $1 AND status = 'pending'", [
    teamId,
  ]);
}

export function listReceivedInvitations(
  database: Database,
  profileId: string,
  now: Date,
): Promise<Invitation[]> {
  return selectInvitations(
    database,
    "email = (SELECT email FROM profiles WHERE id = $1) AND status = 'pending' AND expires_at > $2",
    [profileId, now],
  );
}

export async function selectSenderNames(
  database: Database,
  teamId: string,
  profileId: string,
): Promise<Pick<Invitation, 'team_name' | 'inviter_name'>> {
  const { rows } = await database.query(
    `SELECT teams.name AS team_name, profiles.display_name AS inviter_name
     FROM teams, profiles WHERE teams.id = $1 AND profiles.id = $2`,
    [teamId, profileId],
  );
  if (!rows[0]) {
    throw new ApiError(
      'not_found',
      `team ${teamId} or profile ${profileId} does not exist`,
    );
  }
  return rows[0];
}

/** Creates or renews the pending invitation of the address, and adds a link to it. */
export async function upsertInvitation(
  write: TeamWrite,
  invitation: NewInvitation & {
    invitedBy: string;
    expiresAt: Date;
    token: string;
  },
): Promise<void> {
  await write.database.query(
    `WITH invitation AS (
       INSERT INTO invitations (team_id, email, role, invited_by, expires_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (email, team_id) WHERE status = 'pending'
         DO UPDATE SET role = $3, invited_by = $4, expires_at = $5
       RETURNING id
     )
     INSERT INTO invitation_links (token_hash, invitation_id) SELECT $6, id FROM invitation`,
    [
      write.teamId,
      invitation.email,
      invitation.role,
      invitation.invitedBy,
      invitation.expiresAt,
      hashSecret(invitation.token),
    ],
  );
}

export async function updateInvitationStatus(
  write: TeamWrite,
  invitationId: string,
  status: Invitation['status'],
): Promise<void> {
  await write.database.query(
    'UPDATE invitations SET status = $2 WHERE id = $1',
    [invitationId, status],
  );
}

export async function cancelInvitationsBySender(
  write: TeamWrite,
  profileId: string,
): Promise<void> {
  await write.database.query(
    "UPDATE invitations SET status = 'cancelled' WHERE team_id = $1 AND invited_by = $2 AND status = 'pending'",
    [write.teamId, profileId],
  );
}
