import { runTransaction, type Transaction } from '../database/transaction.js';
import { prepareStatement } from '../database/statements.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { CHANNEL, getMembersKey, notifyChange } from './changeListener.js';

/** A transaction that holds a team's lock. Every synced row that it writes gets `syncVersion`. */
export interface TeamWrite {
  database: Transaction;
  teamId: string;
  syncVersion: number;
  now: Date;
}

/**
 * Locks the team until the transaction ends, so that its versions commit in order.
 * A transaction that writes several teams must call this in team id order.
 * The write must then be published with publishToTeam or publishToAffectedConsumers.
 */
export async function lockTeam(
  database: Transaction,
  teamId: string,
  now: Date,
): Promise<TeamWrite> {
  const { rows } = await database.query<{ sync_version: number }>(
    prepareStatement(
      'UPDATE teams SET sync_version = sync_version + 1 WHERE id = $1 RETURNING sync_version',
    ),
    [teamId],
  );
  const [team] = rows;
  if (!team) {
    throw new ApiError('not_found', `team ${teamId} does not exist`);
  }
  return { database, teamId, syncVersion: team.sync_version, now };
}

/** Wakes every long poll of the team on commit. */
export function publishToTeam(write: TeamWrite): void {
  notifyChange(write.database, write.teamId);
}

/**
 * Like publishToTeam, but skips the paired devices of other people. Valid only for a write that
 * changed no team, task, exception or absence, and that stamped the owner of each changed item.
 */
export function publishToAffectedConsumers(write: TeamWrite): void {
  write.database.sendStatement(
    prepareStatement(`WITH affected AS (
       SELECT id FROM consumers WHERE team_id = $1 AND sync_version = $2
       UNION
       SELECT consumer_id FROM completions WHERE team_id = $1 AND sync_version = $2
       UNION
       SELECT consumer_id FROM devices WHERE team_id = $1 AND sync_version = $2
       UNION
       SELECT consumer_id FROM schedule_exceptions WHERE list_item_id = ANY(ARRAY(
         SELECT id FROM list_items WHERE team_id = $1 AND sync_version = $2
       ))
     )
     SELECT pg_notify($3, key) FROM (SELECT id::text AS key FROM affected UNION ALL SELECT $4) AS keys`),
    [write.teamId, write.syncVersion, CHANNEL, getMembersKey(write.teamId)],
  );
}

/** Begins a write that may change any synced row of the team. See lockTeam for the lock order. */
export async function beginTeamWrite(
  database: Transaction,
  teamId: string,
  now: Date,
): Promise<TeamWrite> {
  const write = await lockTeam(database, teamId, now);
  publishToTeam(write);
  return write;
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
