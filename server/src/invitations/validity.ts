import { ApiError } from '../http/errors.js';
import type { Invitation } from './schemas.js';

export type InvitationFault = 'invalid' | 'used' | 'cancelled' | 'expired';

/** Returns why the invitation cannot be accepted, or undefined when it can. */
export function findInvitationFault(
  invitation: Invitation | undefined,
  now: Date,
): InvitationFault | undefined {
  if (!invitation) {
    return 'invalid';
  }
  if (invitation.status !== 'pending') {
    return invitation.status;
  }
  return new Date(invitation.expires_at) <= now ? 'expired' : undefined;
}

export function assertAcceptable(
  invitation: Invitation | undefined,
  now: Date,
): asserts invitation is Invitation {
  const fault = findInvitationFault(invitation, now);
  if (fault) {
    throw new ApiError(`invitation_${fault}`, `invitation is ${fault}`);
  }
}
