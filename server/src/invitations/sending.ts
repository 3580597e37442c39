import type { AccountCaller } from '../auth/callers.js';
import { findProfileId } from '../auth/queries.js';
import { generateToken } from '../auth/secrets.js';
import { ApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { deliverMail } from '../mail/delivery.js';
import type { Services } from '../services.js';
import { assertRole, EDITOR_ROLES, runMemberWrite } from '../teams/access.js';
import { findRole } from '../teams/queries.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { buildInvitationMail, INVITATION_LIFETIME_DAYS } from './content.js';
import { selectSenderNames, upsertInvitation } from './queries.js';
import type { NewInvitation } from './schemas.js';

export async function sendInvitation(
  services: Services,
  caller: AccountCaller,
  teamId: string,
  { email, role }: NewInvitation,
): Promise<void> {
  const { pool, config } = services;
  await assertRole(pool, caller, teamId, EDITOR_ROLES);
  const inviteeId = await findProfileId(pool, email);
  if (inviteeId && (await findRole(pool, teamId, inviteeId))) {
    throw new ApiError(
      'already_member',
      `email belongs to a member of team ${teamId}`,
    );
  }
  await consumeRateLimit(pool, {
    name: 'invitations_per_account',
    key: caller.profileId,
  });
  await consumeRateLimit(pool, { name: 'invitations_per_email', key: email });

  // Delivery comes first, so that a failure stores nothing and SMTP never holds the team's lock.
  const token = generateToken();
  const names = await selectSenderNames(pool, teamId, caller.profileId);
  const url = `${config.PUBLIC_URL}/invitation?token=${token}`;
  await deliverMail(
    services,
    email,
    buildInvitationMail({ ...names, role }, url),
  );
  await runMemberWrite(services, caller, teamId, EDITOR_ROLES, write =>
    upsertInvitation(write, {
      email,
      role,
      token,
      invitedBy: caller.profileId,
      expiresAt: addMilliseconds(write.now, INVITATION_LIFETIME_DAYS * DAY_MS),
    }),
  );
}
