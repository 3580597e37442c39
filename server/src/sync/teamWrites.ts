import type { Database } from '../database/pool.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { notifyChange } from './changeListener.js';

/** A transaction that holds a team's lock. Every synced row that it writes gets `syncVersion`. */
export interface TeamWrite {
  database: Database;
  teamId: string;
  syncVersion: number;
  now: Date;
}

/**
 * Locks the team until the transaction ends, so that its versions commit in order.
 * A transaction that writes several teams must call this in team id order.
 */
export async function beginTeamWrite(
  database: Database,
  teamId: string,
  now: Date,
): Promise<TeamWrite> {
  const { rows } = await database.query<{ sync_version: number }>(
    'UPDATE teams SET sync_version = sync_version + 1 WHERE id = $1 RETURNING sync_version',
    [teamId],
  );
  const [team] = rows;
  if (!team) {
    throw new ApiError('not_found', `team ${teamId} does not exist`);
  }
  await notifyChange(database, teamId);
  return { database, teamId, syncVersion: team.sync_version, now };
}

export function runTeamWrite<Result>(
  { pool, clock }: Services,
  teamId: string,
  callback: (write: TeamWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async database =>
    callback(await beginTeamWrite(database, teamId, clock.getTime())),
  );
}
