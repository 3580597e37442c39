import type { Database } from '../database/pool.js';
import { createDeletedRowHandler, getSingleRow } from '../database/results.js';
import type { TeamWrite } from '../sync/teamWrites.js';

interface StoredPairingCode {
  team_id: string;
  consumer_id: string;
  expires_at: string;
  used_at: string | null;
}

/** Returns false when an unexpired code has the same digits. */
export async function insertPairingCode(
  database: Database,
  code: {
    codeHash: string;
    consumerId: string;
    profileId: string;
    expiresAt: Date;
    now: Date;
  },
): Promise<boolean> {
  const { rowCount } = await database
    .query(
      `INSERT INTO pairing_codes (code_hash, consumer_id, created_by, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (code_hash) DO UPDATE
       SET consumer_id = $2, created_by = $3, expires_at = $4, used_at = NULL
       WHERE pairing_codes.expires_at <= $5`,
      [
        code.codeHash,
        code.consumerId,
        code.profileId,
        code.expiresAt,
        code.now,
      ],
    )
    .catch(
      createDeletedRowHandler(
        'pairing_codes_consumer_id_fkey',
        `consumer ${code.consumerId}`,
      ),
    );
  return rowCount === 1;
}

/** A code is found only while its consumer exists and its author may still pair devices. */
export async function findPairingCode(
  database: Database,
  codeHash: string,
): Promise<StoredPairingCode | undefined> {
  const { rows } = await database.query<StoredPairingCode>(
    `SELECT consumers.team_id, consumer_id, expires_at, used_at
     FROM pairing_codes
     JOIN consumers ON consumers.id = consumer_id AND consumers.deleted_at IS NULL
     JOIN memberships ON memberships.team_id = consumers.team_id
       AND memberships.profile_id = created_by
       AND memberships.deleted_at IS NULL AND memberships.role <> 'viewer'
     WHERE code_hash = $1`,
    [codeHash],
  );
  return rows[0];
}

export async function markPairingCodeUsed(
  database: Database,
  codeHash: string,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE pairing_codes SET used_at = $2 WHERE code_hash = $1',
    [codeHash, now],
  );
}

/** Replaces any earlier device of the same installation and consumer. Returns the device id. */
export async function insertPairedDevice(
  write: TeamWrite,
  device: {
    consumerId: string;
    installationId: string;
    tokenHash: string;
    name: string;
  },
): Promise<string> {
  await write.database.query(
    `UPDATE devices SET deleted_at = $3, sync_version = $4
     WHERE consumer_id = $1 AND installation_id = $2 AND deleted_at IS NULL`,
    [device.consumerId, device.installationId, write.now, write.syncVersion],
  );
  const result = await write.database.query<{ id: string }>(
    `INSERT INTO devices
       (team_id, consumer_id, installation_id, token_hash, name, last_sync_at, updated_at, sync_version)
     VALUES ($1, $2, $3, $4, $5, $6, $6, $7)
     RETURNING id`,
    [
      write.teamId,
      device.consumerId,
      device.installationId,
      device.tokenHash,
      device.name,
      write.now,
      write.syncVersion,
    ],
  );
  return getSingleRow(result).id;
}
