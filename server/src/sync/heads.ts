import type { DeviceCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import type { Role } from '../teams/schemas.js';

export interface TeamHead {
  id: string;
  role: Role;
  sync_version: number;
}

interface AccountHead {
  epoch: string;
  teams: TeamHead[];
}

interface DeviceHead {
  epoch: string;
  sync_version: number;
  /** No later write has changed the device's snapshot. */
  snapshot_version: number;
}

export async function selectAccountHead(
  database: Database,
  profileId: string,
): Promise<AccountHead> {
  const result = await database.query<AccountHead>(
    prepareStatement(`SELECT (SELECT epoch FROM sync_epoch), coalesce(json_agg(heads ORDER BY id), '[]') AS teams
     FROM (
       SELECT teams.id, role, teams.sync_version
       FROM memberships JOIN teams ON teams.id = team_id
       WHERE profile_id = $1 AND memberships.deleted_at IS NULL
     ) AS heads`),
    [profileId],
  );
  return getSingleRow(result);
}

export async function selectDeviceHead(
  database: Database,
  device: DeviceCaller,
): Promise<DeviceHead> {
  const result = await database.query<DeviceHead>(
    prepareStatement(`SELECT (SELECT epoch FROM sync_epoch), sync_version,
       greatest(snapshot_version, (SELECT snapshot_version FROM consumers WHERE id = $2))
         AS snapshot_version
     FROM teams WHERE id = $1`),
    [device.teamId, device.consumerId],
  );
  return getSingleRow(result);
}
