import { runTransaction } from '../database/transaction.js';
import { deleteAccountDevices, deleteDevice } from '../devices/queries.js';
import type { Services } from '../services.js';
import { runTeamWrite } from '../sync/teamWrites.js';
import { beginAccountWrites } from '../teams/members.js';
import type { Caller } from './callers.js';
import { deleteSession } from './queries.js';

/** Revokes the caller's token, and removes the phone from the people who used it. */
export function signOutCaller(
  services: Services,
  caller: Caller,
  installationId: string,
): Promise<void> {
  if (caller.kind === 'device') {
    return runTeamWrite(services, caller.teamId, write =>
      deleteDevice(write, caller.deviceId),
    );
  }
  return runTransaction(services.pool, async database => {
    const writes = await beginAccountWrites(
      database,
      caller.profileId,
      services.clock.getTime(),
    );
    for (const write of writes) {
      await deleteAccountDevices(write, caller.profileId, installationId);
    }
    await deleteSession(database, caller.tokenHash);
  });
}
