import { chunk } from 'es-toolkit';
import { deriveId } from '../derivedIds.js';
import { assertConsumerAccess, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryResult, EntryStatus } from '../schemas.js';
import { findRow, saveRow } from './rows.js';

type NewCompletion = EntryOf<'completions', 'create'>;

// PostgreSQL runs one statement while this process prepares the next.
const ROWS_PER_STATEMENT = 250;

// The item can be deleted or reassigned: work done offline still counts.
// $4 is a paired device's consumer, who may complete only items that were ever theirs.
const INSERT_COMPLETIONS = `
  WITH allowed AS (
    SELECT * FROM json_to_recordset($1) AS input (
      entry_id uuid, id uuid, list_item_id uuid, consumer_id uuid, task_id uuid, local_date date,
      completed_at timestamptz, prompts integer, step_prompts jsonb, overdue boolean,
      device_id uuid, source text, updated_at timestamptz
    )
    WHERE list_item_id IN (SELECT id FROM list_items WHERE team_id = $2)
      AND task_id IN (SELECT id FROM tasks WHERE team_id = $2)
      AND consumer_id IN (SELECT id FROM consumers WHERE team_id = $2 AND deleted_at IS NULL)
      AND ($4::uuid IS NULL OR (consumer_id, list_item_id, task_id) IN (
        SELECT $4, list_item_id, task_id FROM list_item_revisions WHERE list_item_id IN (
          SELECT list_item_id FROM list_item_revisions WHERE consumer_id = $4
          UNION
          SELECT list_item_id FROM schedule_exceptions WHERE consumer_id = $4
        )
      ))
  ), written AS (
    INSERT INTO completions (
      id, team_id, list_item_id, consumer_id, task_id, local_date, completed_at, prompts,
      step_prompts, overdue, device_id, source, recorded_by, updated_at, sync_version, entry_ids
    )
    SELECT DISTINCT ON (id)
      id, $2, list_item_id, consumer_id, task_id, local_date, completed_at, prompts,
      step_prompts, overdue, device_id, source, $5::uuid, least(updated_at, $6), $3::bigint, ARRAY[entry_id]
    FROM allowed
    WHERE NOT EXISTS (SELECT FROM completions WHERE id = allowed.id AND entry_id = ANY(entry_ids))
    ORDER BY id, updated_at
    ON CONFLICT (id) DO UPDATE SET
      task_id = excluded.task_id, completed_at = excluded.completed_at, prompts = excluded.prompts,
      step_prompts = excluded.step_prompts, overdue = excluded.overdue,
      device_id = excluded.device_id, source = excluded.source, recorded_by = excluded.recorded_by,
      updated_at = excluded.updated_at, sync_version = excluded.sync_version, deleted_at = NULL,
      entry_ids = excluded.entry_ids || completions.entry_ids
      WHERE completions.deleted_at IS NOT NULL
    RETURNING entry_ids[1] AS entry_id
  )
  SELECT entry_id, CASE WHEN written.entry_id IS NULL THEN 'duplicate' ELSE 'applied' END AS status
  FROM allowed LEFT JOIN written USING (entry_id)`;

function hasDerivedId({ row_id, payload }: NewCompletion): boolean {
  return (
    row_id ===
    deriveId(payload.list_item_id, payload.consumer_id, payload.local_date)
  );
}

async function insertCompletions(
  write: OutboxWrite,
  entries: NewCompletion[],
): Promise<EntryResult[]> {
  const { caller } = write;
  const inputRows = entries.filter(hasDerivedId).map(entry => ({
    entry_id: entry.id,
    id: entry.row_id,
    updated_at: entry.updated_at,
    ...entry.payload,
  }));
  const { rows } = await write.database.query<EntryResult>(INSERT_COMPLETIONS, [
    JSON.stringify(inputRows),
    write.teamId,
    write.syncVersion,
    caller.kind === 'device' ? caller.consumerId : null,
    caller.kind === 'account' ? caller.profileId : null,
    write.now,
  ]);

  const resultsById = new Map(rows.map(result => [result.entry_id, result]));
  const referenceErrorCode =
    caller.kind === 'device' ? 'forbidden' : 'not_found';
  return entries.map(
    entry =>
      resultsById.get(entry.id) ?? {
        entry_id: entry.id,
        status: 'rejected',
        error_code: hasDerivedId(entry)
          ? referenceErrorCode
          : 'invalid_request',
      },
  );
}

/** A new completion revives a removed one and never overwrites a live one. A replayed entry changes nothing. */
export async function createCompletions(
  write: OutboxWrite,
  entries: NewCompletion[],
): Promise<EntryResult[]> {
  const results = await Promise.all(
    chunk(entries, ROWS_PER_STATEMENT).map(statementEntries =>
      insertCompletions(write, statementEntries),
    ),
  );
  return results.flat();
}

export async function deleteCompletion(
  write: OutboxWrite,
  entry: EntryOf<'completions', 'delete'>,
): Promise<EntryStatus> {
  const completion = await findRow(write, 'completions', entry.row_id);
  if (completion) {
    assertConsumerAccess(write, completion.consumer_id);
  }
  if (
    completion?.device_id !== entry.payload.device_id ||
    completion.completed_at !== entry.payload.completed_at
  ) {
    return 'duplicate';
  }
  return saveRow(write, entry, completion);
}
