import type { Database } from '../database/pool.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { findSession, insertSession, updateSessionExpiry } from './queries.js';
import { generateToken, hashSecret } from './secrets.js';

/** A session expires after this long without a request. */
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

/** Returns the token of the new session. */
export async function createSession(
  database: Database,
  profileId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await insertSession(database, {
    tokenHash: hashSecret(token),
    profileId,
    expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
  });
  return token;
}

/** Returns the profile id of a live session, and extends its expiry at most once a day. */
export async function resumeSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<string | undefined> {
  const session = await findSession(database, tokenHash, now);
  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (
    session &&
    expiresAt.getTime() - Date.parse(session.expires_at) > DAY_MS
  ) {
    await updateSessionExpiry(database, tokenHash, expiresAt);
  }
  return session?.profile_id;
}
