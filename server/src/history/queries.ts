import type { Database } from '../database/pool.js';
import { listColumns } from '../sync/columns.js';
import type { HistoryCursor, HistoryEntry, HistoryQuery } from './schemas.js';

/** Returns up to `query.limit` completions that are older than `cursor`, newest first. */
export async function selectHistory(
  database: Database,
  query: HistoryQuery,
  cursor: HistoryCursor | undefined,
): Promise<HistoryEntry[]> {
  const { rows } = await database.query<HistoryEntry>(
    `SELECT ${listColumns('completions')}, task.*,
       (SELECT display_name FROM profiles WHERE id = recorded_by) AS recorded_by_name
     FROM completions,
       LATERAL (SELECT title, image_ref, category FROM tasks WHERE id = task_id) AS task
     WHERE team_id = $1 AND deleted_at IS NULL
       AND ($2::uuid IS NULL OR consumer_id = $2)
       AND ($3::date IS NULL OR local_date >= $3)
       AND ($4::date IS NULL OR local_date <= $4)
       AND ($5::date IS NULL OR (local_date, completed_at, id) < ($5, $6, $7))
     ORDER BY local_date DESC, completions.completed_at DESC, id DESC
     LIMIT $8`,
    [
      query.team_id,
      query.consumer_id,
      query.from,
      query.to,
      cursor?.local_date,
      cursor?.completed_at,
      cursor?.id,
      query.limit,
    ],
  );
  return rows;
}
