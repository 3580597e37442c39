import type { Database } from '../database/pool.js';
import type { TeamWrite } from '../sync/teamWrites.js';
import type { DeviceStatus } from './schemas.js';

function listConsumerIds(status: DeviceStatus): string[] {
  return status.consumers.map(consumer => consumer.id);
}

/** Returns the editable teams with a person who uses, or has used, the installation. */
export async function listInstallationTeamIds(
  database: Database,
  profileId: string,
  status: DeviceStatus,
): Promise<string[]> {
  const { rows } = await database.query<{ team_id: string }>(
    `SELECT team_id FROM memberships
     WHERE profile_id = $1 AND deleted_at IS NULL AND role <> 'viewer'
       AND team_id IN (
         SELECT team_id FROM consumers WHERE id = ANY($3)
         UNION
         SELECT team_id FROM devices
         WHERE profile_id = $1 AND installation_id = $2 AND deleted_at IS NULL
       )`,
    [profileId, status.installation_id, listConsumerIds(status)],
  );
  return rows.map(row => row.team_id);
}

/** Leaves one device row for each consumer in `status`, and returns their ids. */
export async function replaceAccountDevices(
  write: TeamWrite,
  profileId: string,
  status: DeviceStatus,
): Promise<string[]> {
  const values = [
    write.teamId,
    profileId,
    status.installation_id,
    listConsumerIds(status),
    write.now,
    write.syncVersion,
  ];
  await write.database.query(
    `UPDATE devices SET deleted_at = $5, sync_version = $6
     WHERE team_id = $1 AND profile_id = $2 AND installation_id = $3
       AND consumer_id <> ALL($4) AND deleted_at IS NULL`,
    values,
  );
  const { rows } = await write.database.query<{ id: string }>(
    `INSERT INTO devices
       (team_id, consumer_id, profile_id, installation_id, name, last_sync_at, updated_at, sync_version)
     SELECT team_id, id, $2, $3, $7, $5, $5, $6
     FROM consumers WHERE team_id = $1 AND id = ANY($4) AND deleted_at IS NULL
     ON CONFLICT (profile_id, installation_id, consumer_id) DO UPDATE SET deleted_at = NULL
     RETURNING id`,
    [...values, status.name],
  );
  return rows.map(row => row.id);
}

export async function updateDeviceStatus(
  write: TeamWrite,
  deviceIds: string[],
  status: DeviceStatus,
): Promise<void> {
  await write.database.query(
    `UPDATE devices
     SET name = $3, notifications_enabled = $4, exact_alarms_enabled = $5, alerts_end_date = $6,
       list_version = reported.list_version, last_sync_at = $7, updated_at = $7, sync_version = $8,
       storage_full = $9
     FROM jsonb_to_recordset($2) AS reported (id uuid, list_version bigint)
     WHERE devices.id = ANY($1) AND devices.consumer_id = reported.id`,
    [
      deviceIds,
      JSON.stringify(status.consumers),
      status.name,
      status.notifications_enabled,
      status.exact_alarms_enabled,
      status.alerts_end_date,
      write.now,
      write.syncVersion,
      status.storage_full,
    ],
  );
}

export async function isInstallationUsedBy(
  database: Database,
  installationId: string,
  consumerId: string,
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT FROM devices WHERE installation_id = $1 AND consumer_id = $2 AND deleted_at IS NULL',
    [installationId, consumerId],
  );
  return rows.length > 0;
}

export async function findDeviceTeamId(
  database: Database,
  deviceId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ team_id: string }>(
    'SELECT team_id FROM devices WHERE id = $1',
    [deviceId],
  );
  return rows[0]?.team_id;
}

/** The tombstone keeps token_hash, so that a paired phone is told `access_revoked`. */
export async function deleteDevice(
  write: TeamWrite,
  deviceId: string,
): Promise<void> {
  await write.database.query(
    'UPDATE devices SET deleted_at = $2, sync_version = $3 WHERE id = $1 AND deleted_at IS NULL',
    [deviceId, write.now, write.syncVersion],
  );
}

/** Without `installationId`, deletes the rows of every phone of the account. */
export async function deleteAccountDevices(
  write: TeamWrite,
  profileId: string,
  installationId?: string,
): Promise<void> {
  await write.database.query(
    `UPDATE devices SET deleted_at = $4, sync_version = $5
     WHERE team_id = $1 AND profile_id = $2 AND deleted_at IS NULL
       AND ($3::uuid IS NULL OR installation_id = $3)`,
    [write.teamId, profileId, installationId, write.now, write.syncVersion],
  );
}
