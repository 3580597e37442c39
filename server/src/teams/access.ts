import type { AccountCaller, Caller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import type { Transaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { lockTeam, runTeamWrite, type TeamWrite } from '../sync/teamWrites.js';
import { findConsumerTeamId, findRole } from './queries.js';
import type { Role } from './schemas.js';

export const EDITOR_ROLES: Role[] = ['owner', 'caregiver', 'coach'];
export const ALL_ROLES: Role[] = [...EDITOR_ROLES, 'viewer'];

export async function assertRole(
  database: Database,
  caller: AccountCaller,
  teamId: string,
  allowedRoles: Role[],
): Promise<void> {
  const role = await findRole(database, teamId, caller.profileId);
  if (!role || !allowedRoles.includes(role)) {
    throw new ApiError(
      'forbidden',
      `role in the team must be one of: ${allowedRoles.join(', ')}`,
    );
  }
}

export async function assertConsumerRole(
  database: Database,
  caller: AccountCaller,
  consumerId: string,
  allowedRoles: Role[],
): Promise<void> {
  const teamId = await findConsumerTeamId(database, consumerId);
  if (!teamId) {
    throw new ApiError('not_found', `consumer ${consumerId} does not exist`);
  }
  await assertRole(database, caller, teamId, allowedRoles);
}

function isEditorRole(role: Role | undefined): boolean {
  return role !== undefined && EDITOR_ROLES.includes(role);
}

/** Uses the caller's role at the start of the request. */
export function canWriteTeam(caller: Caller, teamId: string): boolean {
  return caller.kind === 'device'
    ? caller.teamId === teamId
    : isEditorRole(caller.rolesByTeamId[teamId]);
}

/** Returns undefined when the caller may not write the team. See lockTeam for the lock order. */
export async function lockWritableTeam(
  database: Transaction,
  caller: Caller,
  teamId: string,
  now: Date,
): Promise<TeamWrite | undefined> {
  if (!canWriteTeam(caller, teamId)) {
    return undefined;
  }
  if (caller.kind === 'device') {
    return lockTeam(database, teamId, now);
  }
  // The role can change during the wait for the lock.
  const [write, role] = await Promise.all([
    lockTeam(database, teamId, now),
    findRole(database, teamId, caller.profileId),
  ]);
  return isEditorRole(role) ? write : undefined;
}

/** A member reads the whole team. A paired device must name its own consumer. */
export async function assertReadAccess(
  database: Database,
  caller: Caller,
  scope: { team_id: string; consumer_id?: string },
): Promise<void> {
  if (caller.kind === 'account') {
    await assertRole(database, caller, scope.team_id, ALL_ROLES);
  } else if (
    scope.team_id !== caller.teamId ||
    scope.consumer_id !== caller.consumerId
  ) {
    throw new ApiError(
      'forbidden',
      `device token is limited to consumer ${caller.consumerId}`,
    );
  }
}

/** Checks the role under the team's lock, so that it cannot change before the write commits. */
export function runMemberWrite<Result>(
  services: Services,
  caller: AccountCaller,
  teamId: string,
  allowedRoles: Role[],
  callback: (write: TeamWrite) => Promise<Result>,
): Promise<Result> {
  return runTeamWrite(services, teamId, async write => {
    await assertRole(write.database, caller, teamId, allowedRoles);
    return callback(write);
  });
}
