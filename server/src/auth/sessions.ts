import type { Database } from '../database/pool.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { insertSession, type Session, updateSessionExpiry } from './queries.js';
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

/** Extends the expiry of a live session, at most once a day. */
export async function renewSession(
  database: Database,
  session: Session,
  now: Date,
): Promise<void> {
  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (expiresAt.getTime() - Date.parse(session.expires_at) > DAY_MS) {
    await updateSessionExpiry(database, session.token_hash, expiresAt);
  }
}
