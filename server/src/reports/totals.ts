import type { Database } from '../database/pool.js';
import { prepareStatement } from '../database/statements.js';
import { OCCURRENCES, PERIOD } from './occurrences.js';
import type { Period } from './periods.js';
import type { Counts } from './schemas.js';

/** Sums over a group of one person's days that had an item. */
export interface Totals extends Counts {
  /** Today is in a group of its own. */
  is_today: boolean;
  day_count: number;
  /** The sum of each day's completions ÷ items. */
  rate_sum: number;
}

type GroupKey = 'local_date' | 'task_id' | 'week_start';

export type WeekTotals = Totals & { week_start: string };

// A timed item that is neither done nor due yet is not counted as timed.
// The casts to integer keep the outer sums from using numeric arithmetic.
const DAY_COLUMNS = `
  local_date = today AS is_today,
  local_date - (local_date - first_date) % 7 AS week_start,
  count(*)::integer AS item_count,
  count(prompts)::integer AS completion_count,
  coalesce(sum(prompts), 0) AS prompt_count,
  count(daily_time) FILTER (
    WHERE prompts IS NOT NULL OR (local_date, daily_time) <= (today, local_time)
  )::integer AS timed_count,
  count(daily_time) FILTER (WHERE NOT overdue)::integer AS on_time_count`;

/** Returns one row per value of `groupKeys`. With `task_id`, the rates are each task's own. */
export async function selectTotals<Key extends GroupKey>(
  database: Database,
  period: Period,
  groupKeys: Key[],
): Promise<(Totals & Record<Key, string>)[]> {
  const keyColumns = [...groupKeys, 'is_today'].join(', ');
  const dayKeyColumns = groupKeys.some(key => key === 'task_id')
    ? 'local_date, task_id'
    : 'local_date';
  const { rows } = await database.query(
    prepareStatement(`SELECT totals.* FROM ${PERIOD}, LATERAL (
       SELECT ${keyColumns}, count(*) AS day_count,
         sum(completion_count::double precision / item_count) AS rate_sum,
         sum(item_count) AS item_count, sum(completion_count) AS completion_count,
         sum(prompt_count)::bigint AS prompt_count, sum(timed_count) AS timed_count,
         sum(on_time_count) AS on_time_count
       FROM (
         SELECT ${dayKeyColumns}, ${DAY_COLUMNS} FROM ${OCCURRENCES} GROUP BY ${dayKeyColumns}
       ) AS days
       GROUP BY ${keyColumns}
     ) AS totals`),
    [period],
  );
  return rows;
}
