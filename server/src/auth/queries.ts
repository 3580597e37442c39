import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import type { Role } from '../teams/schemas.js';
import type { Profile } from './schemas.js';

export interface SignInLink {
  token_hash: string;
  email: string;
  expires_at: string;
  used_at: string | null;
}

export async function insertSignInLink(
  database: Database,
  link: { tokenHash: string; codeHash: string; email: string; expiresAt: Date },
): Promise<void> {
  await database.query(
    'INSERT INTO sign_in_links (token_hash, code_hash, email, expires_at) VALUES ($1, $2, $3, $4)',
    [link.tokenHash, link.codeHash, link.email, link.expiresAt],
  );
}

export async function lockLinkByToken(
  database: Database,
  tokenHash: string,
): Promise<SignInLink | undefined> {
  const { rows } = await database.query<SignInLink>(
    'SELECT * FROM sign_in_links WHERE token_hash = $1 FOR UPDATE',
    [tokenHash],
  );
  return rows[0];
}

export async function lockLinkByCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<SignInLink | undefined> {
  const { rows } = await database.query<SignInLink>(
    'SELECT * FROM sign_in_links WHERE email = $1 AND code_hash = $2 FOR UPDATE',
    [email, codeHash],
  );
  return rows[0];
}

export async function markLinkUsed(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE sign_in_links SET used_at = $2 WHERE token_hash = $1',
    [tokenHash, now],
  );
}

export async function findOrCreateProfile(
  database: Database,
  email: string,
  now: Date,
): Promise<Profile> {
  return getSingleRow(
    await database.query<Profile>(
      `INSERT INTO profiles (email, display_name, created_at)
       VALUES ($1, left(split_part($1, '@', 1), 60), $2)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING id, email, display_name`,
      [email, now],
    ),
  );
}

/** Returns undefined when the address already has a profile. */
export async function insertProfile(
  database: Database,
  profile: Omit<Profile, 'id'>,
  now: Date,
): Promise<Profile | undefined> {
  const { rows } = await database.query<Profile>(
    `INSERT INTO profiles (email, display_name, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING id, email, display_name`,
    [profile.email, profile.display_name, now],
  );
  return rows[0];
}

export async function findProfileId(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM profiles WHERE email = $1',
    [email],
  );
  return rows[0]?.id;
}

export async function isCaregiverOfConsumer(
  database: Database,
  email: string,
  consumerId: string,
): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM profiles
     JOIN memberships ON memberships.profile_id = profiles.id
     JOIN consumers ON consumers.team_id = memberships.team_id
     WHERE profiles.email = $1 AND consumers.id = $2
       AND memberships.deleted_at IS NULL AND memberships.role <> 'viewer'`,
    [email, consumerId],
  );
  return rows.length > 0;
}

export async function insertSession(
  database: Database,
  session: { tokenHash: string; profileId: string; expiresAt: Date },
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, profile_id, expires_at) VALUES ($1, $2, $3)',
    [session.tokenHash, session.profileId, session.expiresAt],
  );
}

export async function updateSessionExpiry(
  database: Database,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1',
    [tokenHash, expiresAt],
  );
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function isTokenRevoked(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT FROM revoked_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  return rows.length > 0;
}

export interface Session {
  token_hash: string;
  profile_id: string;
  expires_at: string;
}

/** At most one of session and device is not null. */
interface TokenRecords {
  /** A session's role in each of its teams. */
  roles: Record<string, Role> | null;
  session: Session | null;
  device: {
    id: string;
    team_id: string;
    consumer_id: string;
    deleted_at: string | null;
  } | null;
}

export async function findTokenRecords(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<TokenRecords> {
  return getSingleRow(
    await database.query<TokenRecords>(
      prepareStatement(`SELECT
        (SELECT to_json(sessions) FROM sessions WHERE token_hash = $1 AND expires_at > $2) AS session,
        (SELECT to_json(devices) FROM devices WHERE token_hash = $1) AS device,
        (SELECT json_object_agg(team_id, role) FROM sessions JOIN memberships USING (profile_id)
         WHERE token_hash = $1 AND deleted_at IS NULL) AS roles`),
      [tokenHash, now],
    ),
  );
}
