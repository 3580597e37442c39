import type { Transaction } from '../database/transaction.js';
import { deleteAccountDevices } from '../devices/queries.js';
import { ApiError } from '../http/errors.js';
import { cancelInvitationsBySender } from '../invitations/queries.js';
import { MAX_TEAMS_PER_ACCOUNT } from '../limits.js';
import { notifyChange } from '../sync/changeListener.js';
import { beginTeamWrite, type TeamWrite } from '../sync/teamWrites.js';
import {
  deleteMembership,
  findRole,
  listTeamIds,
  markConsumersChanged,
  updateTeamOwner,
  upsertMembership,
} from './queries.js';
import type { AssignableRole, Role } from './schemas.js';

/** Begins a write in every team of the account and of `otherTeamIds`, in team id order. */
export async function beginAccountWrites(
  database: Transaction,
  profileId: string,
  now: Date,
  otherTeamIds: string[] = [],
): Promise<TeamWrite[]> {
  const teamIds = new Set([
    ...(await listTeamIds(database, profileId)),
    ...otherTeamIds,
  ]);
  const writes: TeamWrite[] = [];
  for (const teamId of [...teamIds].sort()) {
    writes.push(await beginTeamWrite(database, teamId, now));
  }
  return writes;
}

async function setRole(
  write: TeamWrite,
  profileId: string,
  role: Role,
): Promise<void> {
  await upsertMembership(write, profileId, role);
  // The role decides whether a synced consumer has its pin_hash.
  await markConsumersChanged(write);
}

async function assertNonOwnerMember(
  write: TeamWrite,
  profileId: string,
): Promise<void> {
  const role = await findRole(write.database, write.teamId, profileId);
  if (!role) {
    throw new ApiError(
      'not_found',
      `profile ${profileId} is not a member of team ${write.teamId}`,
    );
  }
  if (role === 'owner') {
    throw new ApiError(
      'owner_required',
      `profile ${profileId} owns team ${write.teamId} until it is transferred to another member`,
    );
  }
}

/** Removes what only a member who may edit can have: phones that people use, and pending invitations. */
async function revokeEditorGrants(
  write: TeamWrite,
  profileId: string,
): Promise<void> {
  await deleteAccountDevices(write, profileId);
  await cancelInvitationsBySender(write, profileId);
}

/** An existing member keeps their role. */
export async function addMember(
  write: TeamWrite,
  profileId: string,
  role: Role,
): Promise<void> {
  const teamIds = await listTeamIds(write.database, profileId);
  if (teamIds.includes(write.teamId)) {
    return;
  }
  if (teamIds.length >= MAX_TEAMS_PER_ACCOUNT) {
    throw new ApiError(
      'too_many_teams',
      `account has reached the limit of ${MAX_TEAMS_PER_ACCOUNT} teams`,
    );
  }
  await setRole(write, profileId, role);
  // The account's open long polls are not subscribed to this team yet.
  notifyChange(write.database, profileId);
}

export async function changeRole(
  write: TeamWrite,
  profileId: string,
  role: AssignableRole,
): Promise<void> {
  await assertNonOwnerMember(write, profileId);
  await setRole(write, profileId, role);
  if (role === 'viewer') {
    await revokeEditorGrants(write, profileId);
  }
}

export async function removeMember(
  write: TeamWrite,
  profileId: string,
): Promise<void> {
  await assertNonOwnerMember(write, profileId);
  await deleteMembership(write, profileId);
  await revokeEditorGrants(write, profileId);
}

/** The previous owner stays, as a coach of a work team or a caregiver of any other. */
export async function transferOwnership(
  write: TeamWrite,
  previousOwnerId: string,
  newOwnerId: string,
): Promise<void> {
  await assertNonOwnerMember(write, newOwnerId);
  const { kind } = await updateTeamOwner(write, newOwnerId);
  await setRole(write, newOwnerId, 'owner');
  await setRole(
    write,
    previousOwnerId,
    kind === 'work' ? 'coach' : 'caregiver',
  );
}
