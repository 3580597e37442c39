import { authenticateCaller } from '../auth/callers.js';
import { defineRoute } from '../http/route.js';
import { runTeamWrite } from '../sync/teamWrites.js';
import {
  listInstallationTeamIds,
  replaceAccountDevices,
  updateDeviceStatus,
} from './queries.js';
import { deviceStatusSchema } from './schemas.js';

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
        await runTeamWrite(services, caller.teamId, write =>
          updateDeviceStatus(write, [caller.deviceId], body),
        );
        return;
      }
      for (const teamId of await listInstallationTeamIds(
        services.pool,
        caller.profileId,
        body,
      )) {
        await runTeamWrite(services, teamId, async write => {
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
];
