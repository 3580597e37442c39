// SQL fragments that rebuild each day's list. They apply the rule of the app's getItemsForDate to
// the revision that was valid on each date, and read the row named `period`.

/** The Period object in $1. */
export const PERIOD = `json_to_record($1) AS period (
  consumer_id uuid, first_date date, last_date date, today date, local_time time
)`;

export const IS_LIVE_IN_PERIOD = `consumer_id = period.consumer_id AND deleted_at IS NULL
  AND local_date BETWEEN first_date AND last_date`;

/** Returns the condition that the schedule in the row `alias` includes `local_date`. */
export function buildScheduleCondition(alias: string): string {
  return `CASE
    WHEN ${alias}.on_date IS NOT NULL THEN ${alias}.on_date = local_date
    ELSE ${alias}.weekdays IS NULL OR extract(isodow FROM local_date)::smallint = ANY(${alias}.weekdays)
  END`;
}

const SCHEDULED_ITEMS = `
  SELECT local_date, list_item_id, task_id, daily_time
  FROM (
    SELECT list_item_id, task_id, daily_time, weekdays, on_date,
      first_date + generate_series(
        greatest(valid_from, first_date) - first_date,
        least(valid_to - 1, last_date) - first_date
      ) AS local_date
    FROM list_item_revisions
    WHERE consumer_id = period.consumer_id AND NOT choosable
  ) AS revision_dates
  WHERE ${buildScheduleCondition('revision_dates')}
    AND (local_date, list_item_id) NOT IN (
      SELECT local_date, list_item_id FROM schedule_exceptions WHERE ${IS_LIVE_IN_PERIOD}
    )`;

// An included item can be another person's. Without a valid revision, it was deleted.
const INCLUDED_ITEMS = `
  SELECT local_date, list_item_id, task_id, daily_time
  FROM schedule_exceptions, LATERAL (
    SELECT task_id, daily_time FROM list_item_revisions
    WHERE list_item_id = schedule_exceptions.list_item_id
      AND daterange(valid_from, valid_to) @> local_date
    ORDER BY id DESC LIMIT 1
  ) AS revision
  WHERE ${IS_LIVE_IN_PERIOD} AND kind = 'include'`;

/** Reads only consumer_id, first_date and last_date of `period`. */
export const LISTED_ITEMS = `
  SELECT * FROM (${SCHEDULED_ITEMS} UNION ALL ${INCLUDED_ITEMS}) AS items
  WHERE local_date NOT IN (SELECT local_date FROM absences WHERE ${IS_LIVE_IN_PERIOD})`;

/**
 * One row per item and date that was listed or completed. `prompts` and `overdue` are NULL without
 * a completion.
 */
export const OCCURRENCES = `(
  SELECT local_date, list_item_id, prompts, overdue,
    coalesce(completed.task_id, listed.task_id) AS task_id,
    CASE WHEN listed.task_id IS NOT NULL THEN listed.daily_time ELSE (
      SELECT daily_time FROM list_item_revisions
      WHERE list_item_id = completed.list_item_id AND valid_from <= completed.local_date
      ORDER BY id DESC LIMIT 1
    ) END AS daily_time
  FROM (${LISTED_ITEMS}) AS listed
  FULL JOIN (
    SELECT local_date, list_item_id, task_id, prompts, overdue
    FROM completions WHERE ${IS_LIVE_IN_PERIOD}
  ) AS completed USING (local_date, list_item_id)
) AS occurrences`;
