import type { Database } from '../database/pool.js';
import { IS_LIVE_IN_PERIOD, OCCURRENCES, PERIOD } from './occurrences.js';
import type { Period } from './periods.js';
import type { ReportItem, ReportTask } from './schemas.js';

const NO_REPLAY_STREAK_LENGTH = 5;
const STREAK_WINDOW_DAYS = 365;
/** Older replays do not show what to teach now. */
const STEP_PROMPT_WINDOW_DAYS = 28;

export type TaskDetails = Pick<
  ReportTask,
  | 'task_id'
  | 'title'
  | 'image_ref'
  | 'category'
  | 'step_prompts'
  | 'needs_no_replays'
>;

/**
 * The details are the same in every range. The streak skips what a caregiver marked done without
 * prompts, since that says nothing about replays.
 */
export async function selectTaskDetails(
  database: Database,
  period: Period,
  taskIds: string[],
): Promise<TaskDetails[]> {
  const { rows } = await database.query<TaskDetails>(
    `WITH streaks AS (
       SELECT task_id, count(*) FILTER (WHERE prompts = 0) = $4 AS needs_no_replays
       FROM (
         SELECT task_id, prompts, row_number() OVER (
           PARTITION BY task_id ORDER BY local_date DESC, completed_at DESC
         )
         FROM completions
         WHERE consumer_id = $1 AND deleted_at IS NULL AND (source = 'consumer' OR prompts > 0)
           AND local_date > $2::date - ${STREAK_WINDOW_DAYS} AND local_date <= $2
       ) AS numbered
       WHERE row_number <= $4 GROUP BY task_id
     ), step_totals AS (
       SELECT task_id, json_object_agg(step_id, prompt_count) AS step_prompts
       FROM (
         SELECT task_id, key AS step_id, sum(value::integer) AS prompt_count
         FROM completions, jsonb_each(step_prompts)
         WHERE consumer_id = $1 AND deleted_at IS NULL
           AND local_date > $2::date - ${STEP_PROMPT_WINDOW_DAYS} AND local_date <= $2
         GROUP BY task_id, key
       ) AS steps
       GROUP BY task_id
     )
     SELECT id AS task_id, title, image_ref, category,
       coalesce(step_prompts, '{}') AS step_prompts,
       coalesce(needs_no_replays, false) AS needs_no_replays
     FROM tasks
     LEFT JOIN streaks ON streaks.task_id = id
     LEFT JOIN step_totals ON step_totals.task_id = id
     WHERE id = ANY($3)`,
    [period.consumer_id, period.today, taskIds, NO_REPLAY_STREAK_LENGTH],
  );
  return rows;
}

/** Returns the period's occurrences in the caregiver's order. */
export async function selectItems(
  database: Database,
  period: Period,
): Promise<ReportItem[]> {
  const { rows } = await database.query<ReportItem>(
    `SELECT local_date, list_item_id, task_id, title, image_ref, category, daily_time,
       coalesce(prompts, 0) AS prompts, coalesce(overdue, false) AS overdue,
       (SELECT completed_at FROM completions
        WHERE consumer_id = period.consumer_id AND local_date = occurrences.local_date
          AND list_item_id = occurrences.list_item_id AND deleted_at IS NULL)
     FROM ${PERIOD}, LATERAL ${OCCURRENCES} JOIN tasks ON tasks.id = task_id
     ORDER BY (SELECT position FROM list_items WHERE id = list_item_id), list_item_id`,
    [period],
  );
  return rows;
}

export async function selectAbsenceDates(
  database: Database,
  period: Period,
): Promise<string[]> {
  const { rows } = await database.query<{ local_date: string }>(
    `SELECT local_date FROM ${PERIOD},
       LATERAL (SELECT local_date FROM absences WHERE ${IS_LIVE_IN_PERIOD}) AS dates`,
    [period],
  );
  return rows.map(row => row.local_date);
}
