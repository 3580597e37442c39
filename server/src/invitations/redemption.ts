import type { AccountCaller } from '../auth/callers.js';
import { findProfileId, insertProfile } from '../auth/queries.js';
import type { AccountSession } from '../auth/schemas.js';
import { createSession } from '../auth/sessions.js';
import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { runTeamWrite, type TeamWrite } from '../sync/teamWrites.js';
import { assertRole, EDITOR_ROLES } from '../teams/access.js';
import { addMember } from '../teams/members.js';
import {
  findInvitationById,
  findInvitationByToken,
  updateInvitationStatus,
} from './queries.js';
import type { Invitation, SignUp } from './schemas.js';
import { assertAcceptable } from './validity.js';

async function getInvitation(
  database: Database,
  invitationId: string,
): Promise<Invitation> {
  const invitation = await findInvitationById(database, invitationId);
  if (!invitation) {
    throw new ApiError(
      'not_found',
      `invitation ${invitationId} does not exist`,
    );
  }
  return invitation;
}

/** `callback` receives the invitation as read under its team's lock, so that its status changes once. */
async function runInvitationWrite<Result>(
  services: Services,
  invitationId: string,
  callback: (write: TeamWrite, invitation: Invitation) => Promise<Result>,
): Promise<Result> {
  const { team_id } = await getInvitation(services.pool, invitationId);
  return runTeamWrite(services, team_id, async write =>
    callback(write, await getInvitation(write.database, invitationId)),
  );
}

async function isInvitee(
  database: Database,
  caller: AccountCaller,
  invitation: Invitation,
): Promise<boolean> {
  return (await findProfileId(database, invitation.email)) === caller.profileId;
}

export function acceptInvitation(
  services: Services,
  caller: AccountCaller,
  invitationId: string,
): Promise<void> {
  return runInvitationWrite(
    services,
    invitationId,
    async (write, invitation) => {
      if (!(await isInvitee(write.database, caller, invitation))) {
        throw new ApiError(
          'forbidden',
          `invitation ${invitationId} is for another e-mail address`,
        );
      }
      await redeemInvitation(write, invitation, caller.profileId);
    },
  );
}

async function redeemInvitation(
  write: TeamWrite,
  invitation: Invitation,
  profileId: string,
): Promise<void> {
  assertAcceptable(invitation, write.now);
  await updateInvitationStatus(write, invitation.id, 'used');
  await addMember(write, profileId, invitation.role);
}

/**
 * An invitation link is valid for days, so it never opens an existing account.
 * A new account holds only the team that the link grants.
 */
export async function signUpInvitee(
  services: Services,
  { token, display_name }: SignUp,
): Promise<AccountSession> {
  const linkedInvitation = await findInvitationByToken(services.pool, token);
  assertAcceptable(linkedInvitation, services.clock.getTime());
  return runInvitationWrite(
    services,
    linkedInvitation.id,
    async (write, invitation) => {
      const { database, now } = write;
      assertAcceptable(invitation, now);
      const profile = await insertProfile(
        database,
        { email: invitation.email, display_name },
        now,
      );
      if (!profile) {
        throw new ApiError(
          'account_exists',
          'the invited address has an account, which must sign in',
        );
      }
      await redeemInvitation(write, invitation, profile.id);
      return { token: await createSession(database, profile.id, now), profile };
    },
  );
}

/** The invitee declines an invitation, or a member who may invite cancels it. */
export function cancelInvitation(
  services: Services,
  caller: AccountCaller,
  invitationId: string,
): Promise<void> {
  return runInvitationWrite(
    services,
    invitationId,
    async (write, invitation) => {
      if (!(await isInvitee(write.database, caller, invitation))) {
        await assertRole(write.database, caller, write.teamId, EDITOR_ROLES);
      }
      if (invitation.status === 'used') {
        throw new ApiError(
          'invitation_used',
          `invitation ${invitationId} was already accepted`,
        );
      }
      await updateInvitationStatus(write, invitationId, 'cancelled');
    },
  );
}
