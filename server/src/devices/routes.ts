import {
  authenticateAccount,
  authenticateCaller,
  type Caller,
} from '../auth/callers.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';
import type { Services } from '../services.js';
import {
  publishToAffectedConsumers,
  type TeamWrite,
} from '../sync/teamWrites.js';
import {
  EDITOR_ROLES,
  lockWritableTeam,
  runMemberWrite,
} from '../teams/access.js';
import {
  deleteDevice,
  findDeviceTeamId,
  listInstallationTeamIds,
  replaceAccountDevices,
  updateDeviceStatus,
} from './queries.js';
import { deviceParamsSchema, deviceStatusSchema } from './schemas.js';

function runStatusWrite(
  { pool, clock }: Services,
  caller: Caller,
  teamId: string,
  writeDevices: (write: TeamWrite) => Promise<void>,
): Promise<void> {
  return runTransaction(pool, async database => {
    const write = await lockWritableTeam(
      database,
      caller,
      teamId,
      clock.getTime(),
    );
    if (write) {
      await writeDevices(write);
      publishToAffectedConsumers(write);
    }
  });
}

export const deviceRoutes = [
  defineRoute({
    method: 'put',
    path: '/device-status',
    summary:
      "Report a phone's alert permissions and the list versions that it has stored",
    authenticate: authenticateCaller,
    body: deviceStatusSchema,
    async handle({ caller, body }, services) {
      if (caller.kind === 'device') {
        await runStatusWrite(services, caller, caller.teamId, write =>
          updateDeviceStatus(write, [caller.deviceId], body),
        );
        return;
      }
      for (const teamId of await listInstallationTeamIds(
        services.pool,
        caller.profileId,
        body,
      )) {
        await runStatusWrite(services, caller, teamId, async write => {
          const deviceIds = await replaceAccountDevices(
            write,
            caller.profileId,
            body,
          );
          await updateDeviceStatus(write, deviceIds, body);
        });
      }
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/devices/:device_id',
    summary:
      'Revoke a paired phone. A signed-in phone is unlisted until it next reports its status',
    authenticate: authenticateAccount,
    params: deviceParamsSchema,
    async handle({ caller, params }, services) {
      const teamId = await findDeviceTeamId(services.pool, params.device_id);
      if (!teamId) {
        throw new ApiError(
          'not_found',
          `device ${params.device_id} does not exist`,
        );
      }
      await runMemberWrite(services, caller, teamId, EDITOR_ROLES, write =>
        deleteDevice(write, params.device_id),
      );
    },
  }),
];
