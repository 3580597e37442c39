import type { Request } from 'express';
import { ApiError } from '../http/errors.js';
import { getBearerToken } from '../http/tokens.js';
import type { Services } from '../services.js';
import type { Role } from '../teams/schemas.js';
import { findTokenRecords, isTokenRevoked } from './queries.js';
import { hashSecret } from './secrets.js';
import { renewSession } from './sessions.js';

export interface AccountCaller {
  kind: 'account';
  profileId: string;
  tokenHash: string;
  rolesByTeamId: Record<string, Role>;
}

export interface DeviceCaller {
  kind: 'device';
  deviceId: string;
  teamId: string;
  consumerId: string;
}

export type Caller = AccountCaller | DeviceCaller;

/** Accepts a session token or a paired device's token. */
export async function authenticateCaller(
  request: Request,
  { pool, lookupPool, clock }: Services,
): Promise<Caller> {
  const token = getBearerToken(request);
  if (!token) {
    throw new ApiError(
      'unauthenticated',
      'Authorization header has no bearer token',
    );
  }
  const tokenHash = hashSecret(token);
  const now = clock.getTime();

  const { device, session, roles } = await findTokenRecords(
    lookupPool,
    tokenHash,
    now,
  );
  if (device?.deleted_at) {
    throw new ApiError('access_revoked', `device ${device.id} is revoked`);
  }
  if (device) {
    return {
      kind: 'device',
      deviceId: device.id,
      teamId: device.team_id,
      consumerId: device.consumer_id,
    };
  }
  if (session) {
    await renewSession(pool, session, now);
    return {
      kind: 'account',
      profileId: session.profile_id,
      tokenHash,
      rolesByTeamId: roles ?? {},
    };
  }
  if (await isTokenRevoked(pool, tokenHash)) {
    throw new ApiError(
      'access_revoked',
      'token belongs to a deleted account or team',
    );
  }
  throw new ApiError('unauthenticated', 'token is unknown or expired');
}

export async function authenticateAccount(
  request: Request,
  services: Services,
): Promise<AccountCaller> {
  const caller = await authenticateCaller(request, services);
  if (caller.kind !== 'account') {
    throw new ApiError(
      'forbidden',
      'route requires a session token, not a device token',
    );
  }
  return caller;
}
