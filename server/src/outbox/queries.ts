import { prepareStatement } from '../database/statements.js';
import type { TeamWrite } from '../sync/teamWrites.js';
import type { OutboxWrite } from './outboxWrite.js';
import type { EntryResult } from './schemas.js';

/** Returns the results of the entries that were processed before, and restarts their retention. An applied one is now a duplicate. */
export async function renewReceipts(
  write: TeamWrite,
  entryIds: string[],
): Promise<EntryResult[]> {
  const { rows } = await write.database.query(
    `UPDATE outbox_receipts SET received_at = $3 WHERE team_id = $1 AND entry_id = ANY($2)
     RETURNING entry_id, status, error_code`,
    [write.teamId, entryIds, write.now],
  );
  return rows.map(row => ({
    entry_id: row.entry_id,
    status: row.status === 'applied' ? 'duplicate' : row.status,
    error_code: row.error_code ?? undefined,
  }));
}

export function insertReceipts(
  write: OutboxWrite,
  results: EntryResult[],
): void {
  write.database.sendStatement(
    prepareStatement(`INSERT INTO outbox_receipts (team_id, entry_id, status, error_code, installation_id, received_at)
     SELECT $1, entry_id, status, error_code, $3, $4
     FROM json_to_recordset($2) AS results (entry_id uuid, status text, error_code text)
     ON CONFLICT DO NOTHING`),
    [write.teamId, JSON.stringify(results), write.installationId, write.now],
  );
}
