import type { Request } from 'express';
import { ApiError } from '../http/errors.js';
import { getBearerToken } from '../http/tokens.js';
import type { Services } from '../services.js';
import { findPairedDevice, isTokenRevoked } from './queries.js';
import { hashSecret } from './secrets.js';
import { resumeSession } from './sessions.js';

export interface AccountCaller {
  kind: 'account';
  profileId: string;
  tokenHash: string;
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
  { pool, clock }: Services,
): Promise<Caller> {
  const token = getBearerToken(request);
  if (!token) {
    throw new ApiError(
      'unauthenticated',
      'Authorization header has no bearer token',
    );
  }
  const tokenHash = hashSecret(token);

  const device = await findPairedDevice(pool, tokenHash);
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

  const profileId = await resumeSession(pool, tokenHash, clock.getTime());
  if (!profileId && (await isTokenRevoked(pool, tokenHash))) {
    throw new ApiError(
      'access_revoked',
      'token belongs to a deleted account or team',
    );
  }
  if (!profileId) {
    throw new ApiError('unauthenticated', 'token is unknown or expired');
  }
  return { kind: 'account', profileId, tokenHash };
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
