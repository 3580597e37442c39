import { NIL as NIL_UUID } from 'uuid';
import type { Database } from '../database/pool.js';
import { createDeletedRowHandler, getSingleRow } from '../database/results.js';
import { MEDIA_REFERENCES } from './references.js';
import type { MediaMetadata } from './schemas.js';

export interface MediaRow extends MediaMetadata {
  team_id: string;
  uploader_id: string;
}

const IS_REFERENCED = `EXISTS (
  SELECT FROM (${MEDIA_REFERENCES}) AS reference
  WHERE reference.team_id = media.team_id AND reference.ref = media.ref
)`;

/** Replaces a row without a team. Returns false when a team has the ref already. */
export async function upsertMedia(
  database: Database,
  row: Omit<MediaRow, 'team_id'> & { team_id: string | null },
): Promise<boolean> {
  const { rowCount } = await database
    .query(
      `INSERT INTO media SELECT * FROM json_populate_record(NULL::media, $1)
       ON CONFLICT (ref) DO UPDATE SET
         team_id = excluded.team_id, uploader_id = excluded.uploader_id, kind = excluded.kind,
         byte_count = excluded.byte_count, sha256 = excluded.sha256,
         duration_seconds = excluded.duration_seconds, unreferenced_since = NULL
       WHERE media.team_id IS NULL`,
      [row],
    )
    .catch(
      createDeletedRowHandler('media_team_id_fkey', `team ${row.team_id}`),
    );
  return rowCount === 1;
}

export async function findMedia(
  database: Database,
  teamIds: string[],
  ref: string,
): Promise<(MediaRow & { is_referenced: boolean }) | undefined> {
  const { rows } = await database.query(
    `SELECT *, ${IS_REFERENCED} AS is_referenced
     FROM media WHERE team_id = ANY($1) AND ref = $2`,
    [teamIds, ref],
  );
  return rows[0];
}

/** Restarts the grace period of the teams' files among `refs`, and returns them. */
export async function reserveMedia(
  database: Database,
  teamIds: string[],
  refs: string[],
): Promise<MediaRow[]> {
  const condition = 'team_id = ANY($1) AND ref = ANY($2)';
  await database.query(
    `UPDATE media SET unreferenced_since = NULL
     WHERE ${condition} AND unreferenced_since IS NOT NULL`,
    [teamIds, refs],
  );
  const { rows } = await database.query<MediaRow>(
    `SELECT * FROM media WHERE ${condition}`,
    [teamIds, refs],
  );
  return rows;
}

export async function markUnreferencedMedia(
  database: Database,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE media SET unreferenced_since = $1 WHERE ref IN (
       SELECT ref FROM media WHERE unreferenced_since IS NULL AND NOT ${IS_REFERENCED}
       FOR UPDATE SKIP LOCKED
     )`,
    [now],
  );
}

/** Erases `uploaderId` from its files. Those that no row refers to lose their team, and so their grace period. */
export async function releaseUploaderMedia(
  database: Database,
  uploaderId: string,
): Promise<void> {
  await database.query(
    `UPDATE media SET uploader_id = $2, team_id = CASE WHEN ${IS_REFERENCED} THEN team_id END
     WHERE uploader_id = $1`,
    [uploaderId, NIL_UUID],
  );
}

/** Deletes rows without a team and rows unreferenced since before `cutoffTime`. Returns their refs. */
export async function deleteExpiredMedia(
  database: Database,
  cutoffTime: Date,
  maxRowCount: number,
): Promise<string[]> {
  const { rows } = await database.query<{ ref: string }>(
    `DELETE FROM media WHERE ref IN (
       SELECT ref FROM media
       WHERE team_id IS NULL OR (unreferenced_since < $1 AND NOT ${IS_REFERENCED})
       LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     RETURNING ref`,
    [cutoffTime, maxRowCount],
  );
  return rows.map(row => row.ref);
}

/** Excludes `ref`, so that repeating an upload is not refused for its own bytes. */
export async function sumTeamMediaBytes(
  database: Database,
  teamId: string,
  ref: string,
): Promise<number> {
  const result = await database.query<{ byte_count: number }>(
    'SELECT coalesce(sum(byte_count), 0)::bigint AS byte_count FROM media WHERE team_id = $1 AND ref <> $2',
    [teamId, ref],
  );
  return getSingleRow(result).byte_count;
}
