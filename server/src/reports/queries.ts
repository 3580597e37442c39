import type { Database } from '../database/pool.js';
import { IS_LIVE_IN_PERIOD, OCCURRENCES, PERIODS } from './occurrences.js';
import type { Period } from './periods.js';
import {
  type Counts,
  MAX_WEEK_COUNT,
  type ReportItem,
  type ReportTask,
} from './schemas.js';

const NO_REPLAY_STREAK_LENGTH = 5;

export interface DayCounts extends Counts {
  local_date: string;
  week_start: string;
}

type TaskDetails = Pick<
  ReportTask,
  | 'task_id'
  | 'title'
  | 'image_ref'
  | 'category'
  | 'step_prompts'
  | 'needs_no_replays'
>;

// A timed item that is neither done nor due yet is not counted as timed.
const DAY_COUNT_COLUMNS = `
  local_date,
  date_trunc('week', local_date::timestamp)::date AS week_start,
  count(*) AS item_count,
  count(prompts) AS completion_count,
  coalesce(sum(prompts), 0) AS prompt_count,
  count(daily_time) FILTER (
    WHERE prompts IS NOT NULL OR (local_date, daily_time) <= (today, local_time)
  ) AS timed_count,
  count(daily_time) FILTER (WHERE NOT overdue) AS on_time_count`;

/** Returns one row per person and date that had an item. */
export async function selectDayCounts(
  database: Database,
  periods: Period[],
): Promise<(DayCounts & { consumer_id: string })[]> {
  const { rows } = await database.query(
    `SELECT consumer_id, days.* FROM ${PERIODS},
       LATERAL (SELECT ${DAY_COUNT_COLUMNS} FROM ${OCCURRENCES} GROUP BY local_date) AS days`,
    [JSON.stringify(periods)],
  );
  return rows;
}

/** Returns one row per task and date that had an item. */
export async function selectTaskDayCounts(
  database: Database,
  period: Period,
): Promise<(DayCounts & { task_id: string })[]> {
  const { rows } = await database.query(
    `SELECT days.* FROM ${PERIODS}, LATERAL (
       SELECT task_id, ${DAY_COUNT_COLUMNS} FROM ${OCCURRENCES} GROUP BY task_id, local_date
     ) AS days`,
    [JSON.stringify([period])],
  );
  return rows;
}

/**
 * The streak is the same in every range. It skips what a caregiver marked done without prompts,
 * since that says nothing about replays.
 */
export async function selectTaskDetails(
  database: Database,
  period: Period,
  taskIds: string[],
): Promise<TaskDetails[]> {
  const { rows } = await database.query<TaskDetails>(
    `WITH recent AS (
       SELECT task_id, local_date, completed_at, prompts, step_prompts FROM completions
       WHERE consumer_id = $1 AND deleted_at IS NULL AND (source = 'consumer' OR prompts > 0)
         AND local_date BETWEEN $3::date - ${7 * MAX_WEEK_COUNT} AND $3
     ), streaks AS (
       SELECT task_id, count(*) FILTER (WHERE prompts = 0) = $5 AS needs_no_replays
       FROM (
         SELECT task_id, prompts, row_number() OVER (
           PARTITION BY task_id ORDER BY local_date DESC, completed_at DESC
         ) FROM recent
       ) AS numbered
       WHERE row_number <= $5 GROUP BY task_id
     ), step_totals AS (
       SELECT task_id, json_object_agg(step_id, prompt_count) AS step_prompts
       FROM (
         SELECT task_id, key AS step_id, sum(value::integer) AS prompt_count
         FROM recent, jsonb_each(step_prompts) WHERE local_date >= $2 GROUP BY task_id, key
       ) AS steps
       GROUP BY task_id
     )
     SELECT id AS task_id, title, image_ref, category,
       coalesce(step_prompts, '{}') AS step_prompts,
       coalesce(needs_no_replays, false) AS needs_no_replays
     FROM tasks
     LEFT JOIN streaks ON streaks.task_id = id
     LEFT JOIN step_totals ON step_totals.task_id = id
     WHERE id = ANY($4)`,
    [
      period.consumer_id,
      period.first_date,
      period.last_date,
      taskIds,
      NO_REPLAY_STREAK_LENGTH,
    ],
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
     FROM ${PERIODS}, LATERAL ${OCCURRENCES} JOIN tasks ON tasks.id = task_id
     ORDER BY (SELECT position FROM list_items WHERE id = list_item_id), list_item_id`,
    [JSON.stringify([period])],
  );
  return rows;
}

export async function selectAbsenceDates(
  database: Database,
  period: Period,
): Promise<string[]> {
  const { rows } = await database.query<{ local_date: string }>(
    `SELECT local_date FROM ${PERIODS},
       LATERAL (SELECT local_date FROM absences WHERE ${IS_LIVE_IN_PERIOD}) AS dates`,
    [JSON.stringify([period])],
  );
  return rows.map(row => row.local_date);
}
