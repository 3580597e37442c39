import type { Database } from '../database/pool.js';
import {
  buildScheduleCondition,
  LISTED_ITEMS,
} from '../reports/occurrences.js';

/** A timed occurrence without a completion, about which the subscriber has not been e-mailed. */
export interface Candidate {
  subscription_id: string;
  list_item_id: string;
  local_date: string;
  daily_time: string;
  timezone: string;
  title: string;
  /** When the subscription, the occurrence's time and any exception that includes it all existed. */
  monitored_since: string;
}

/** Wall-clock times in `timezone`. */
interface WallTimeRange {
  timezone: string;
  start_time: string;
  end_time: string;
}

// The arrival of the first revision that gave the occurrence its person and time. A later edit that
// is undone, or that concerns other days, does not move it.
const SCHEDULE_START = `(
  SELECT min(created_at) FROM list_item_revisions AS revision
  WHERE list_item_id = item.id AND (valid_to IS NULL OR valid_to >= local_date)
    AND (consumer_id, daily_time, choosable, ${buildScheduleCondition('revision')})
      = (item.consumer_id, item.daily_time, item.choosable, ${buildScheduleCondition('item')})
)`;

const INCLUSION_START = `(
  SELECT updated_at FROM schedule_exceptions
  WHERE (consumer_id, local_date, list_item_id) = (consumers.id, occurrence.local_date, item.id)
    AND deleted_at IS NULL
)`;

export async function listSubscribedTimeZones(
  database: Database,
  subscriptionId?: string,
): Promise<string[]> {
  const { rows } = await database.query<{ timezone: string }>(
    `SELECT DISTINCT timezone FROM missed_item_subscriptions AS subscription
     JOIN consumers ON consumers.id = subscription.consumer_id
     WHERE $1::uuid IS NULL OR subscription.id = $1`,
    [subscriptionId],
  );
  return rows.map(row => row.timezone);
}

export async function selectCandidates(
  database: Database,
  ranges: WallTimeRange[],
  now: Date,
  subscriptionId?: string,
): Promise<Candidate[]> {
  const { rows } = await database.query<Candidate>(
    `SELECT subscription.id AS subscription_id, item.id AS list_item_id, occurrence.local_date,
       item.daily_time, timezone, tasks.title,
       greatest(subscription.created_at, ${SCHEDULE_START}, ${INCLUSION_START}) AS monitored_since
     FROM missed_item_subscriptions AS subscription
     JOIN consumers ON consumers.id = subscription.consumer_id AND consumers.deleted_at IS NULL
     JOIN memberships USING (profile_id, team_id)
     JOIN json_to_recordset($1) AS ranges (timezone text, start_time timestamp, end_time timestamp)
       USING (timezone)
     CROSS JOIN LATERAL (SELECT consumers.id, start_time::date, end_time::date)
       AS period (consumer_id, first_date, last_date)
     CROSS JOIN LATERAL (${LISTED_ITEMS}) AS occurrence
     JOIN list_items AS item ON item.id = occurrence.list_item_id AND item.deleted_at IS NULL
     JOIN tasks ON tasks.id = item.task_id
     WHERE ($3::uuid IS NULL OR subscription.id = $3)
       AND (subscription.retry_at IS NULL OR subscription.retry_at <= $2)
       AND memberships.deleted_at IS NULL
       AND occurrence.local_date + item.daily_time BETWEEN start_time AND end_time
       AND NOT EXISTS (
         SELECT FROM completions
         WHERE (consumer_id, local_date, list_item_id) = (consumers.id, occurrence.local_date, item.id)
           AND deleted_at IS NULL
       )
       AND NOT EXISTS (
         SELECT FROM missed_item_deliveries
         WHERE (subscription_id, local_date, list_item_id) = (subscription.id, occurrence.local_date, item.id)
       )
     ORDER BY occurrence.local_date, item.daily_time, item.position`,
    [JSON.stringify(ranges), now, subscriptionId],
  );
  return rows;
}
