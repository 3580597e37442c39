import type { Database } from '../database/pool.js';
import { listColumns } from '../sync/columns.js';
import type {
  HistoryCursor,
  HistoryEntry,
  HistoryFilter,
  HistoryQuery,
} from './schemas.js';

export interface ExportRow extends Pick<
  HistoryEntry,
  | 'local_date'
  | 'completed_at'
  | 'title'
  | 'prompts'
  | 'overdue'
  | 'source'
  | 'recorded_by_name'
> {
  display_name: string;
  timezone: string;
}

const RECORDED_BY_NAME =
  '(SELECT display_name FROM profiles WHERE id = recorded_by) AS recorded_by_name';

/** Takes $1 to $4 from listFilterValues. */
const MATCHES_FILTER = `team_id = $1 AND deleted_at IS NULL
  AND consumer_id NOT IN (SELECT id FROM consumers WHERE team_id = $1 AND deleted_at IS NOT NULL)
  AND ($2::uuid IS NULL OR consumer_id = $2)
  AND ($3::date IS NULL OR local_date >= $3)
  AND ($4::date IS NULL OR local_date <= $4)`;

const NEWEST_FIRST = 'local_date DESC, completions.completed_at DESC, id DESC';

function listFilterValues(filter: HistoryFilter): unknown[] {
  return [filter.team_id, filter.consumer_id, filter.from, filter.to];
}

/** Returns up to `query.limit` completions that are older than `cursor`, newest first. */
export async function selectHistory(
  database: Database,
  query: HistoryQuery,
  cursor: HistoryCursor | undefined,
): Promise<HistoryEntry[]> {
  const { rows } = await database.query<HistoryEntry>(
    `SELECT ${listColumns('completions')}, task.*, ${RECORDED_BY_NAME}
     FROM completions,
       LATERAL (SELECT title, image_ref, category FROM tasks WHERE id = task_id) AS task
     WHERE ${MATCHES_FILTER}
       AND ($5::date IS NULL OR (local_date, completed_at, id) < ($5, $6, $7))
     ORDER BY ${NEWEST_FIRST} LIMIT $8`,
    [
      ...listFilterValues(query),
      cursor?.local_date,
      cursor?.completed_at,
      cursor?.id,
      query.limit,
    ],
  );
  return rows;
}

export async function selectExportRows(
  database: Database,
  filter: HistoryFilter,
  limit: number,
): Promise<ExportRow[]> {
  const { rows } = await database.query<ExportRow>(
    `SELECT local_date, completed_at, prompts, overdue, source, consumer.*, ${RECORDED_BY_NAME},
       (SELECT title FROM tasks WHERE id = task_id)
     FROM completions,
       LATERAL (SELECT display_name, timezone FROM consumers WHERE id = consumer_id) AS consumer
     WHERE ${MATCHES_FILTER}
     ORDER BY ${NEWEST_FIRST} LIMIT $5`,
    [...listFilterValues(filter), limit],
  );
  return rows;
}
