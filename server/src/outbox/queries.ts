import type { TeamWrite } from '../sync/teamWrites.js';
import type { EntryResult } from './schemas.js';

/** Returns the results of the entries that were processed before. An applied one is now a duplicate. */
export async function selectReceipts(
  write: TeamWrite,
  entryIds: string[],
): Promise<EntryResult[]> {
  const { rows } = await write.database.query(
    'SELECT entry_id, status, error_code FROM outbox_receipts WHERE team_id = $1 AND entry_id = ANY($2)',
    [write.teamId, entryIds],
  );
  return rows.map(row => ({
    entry_id: row.entry_id,
    status: row.status === 'applied' ? 'duplicate' : row.status,
    error_code: row.error_code ?? undefined,
  }));
}

export async function insertReceipts(
  write: TeamWrite,
  results: EntryResult[],
): Promise<void> {
  await write.database.query(
    `INSERT INTO outbox_receipts (team_id, entry_id, status, error_code)
     SELECT $1, entry_id, status, error_code
     FROM json_to_recordset($2) AS results (entry_id uuid, status text, error_code text)
     ON CONFLICT DO NOTHING`,
    [write.teamId, JSON.stringify(results)],
  );
}

export async function updateListVersions(
  write: TeamWrite,
  consumerIds: string[],
): Promise<void> {
  await write.database.query(
    'UPDATE consumers SET list_version = $3, sync_version = $3 WHERE team_id = $1 AND id = ANY($2)',
    [write.teamId, consumerIds, write.syncVersion],
  );
}
