import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import { addDays, getLocalDate, getLocalTime, getWeekStart } from '../time.js';
import type { PersonQuery, ReportQuery } from './schemas.js';

/** One person's dates in a report. Every date and time is in their zone. */
export interface Period {
  consumer_id: string;
  display_name: string;
  timezone: string;
  /** A Monday. */
  first_date: string;
  last_date: string;
  today: string;
  local_time: string;
}

/** Returns the last `week_count` weeks of each person in the query's scope, ordered by name. */
export async function selectPeriods(
  database: Database,
  query: ReportQuery,
  now: Date,
): Promise<Period[]> {
  const { rows } = await database.query<
    Pick<Period, 'consumer_id' | 'display_name' | 'timezone'>
  >(
    `SELECT id AS consumer_id, display_name, timezone FROM consumers
     WHERE team_id = $1 AND ($2::uuid IS NULL OR id = $2) AND deleted_at IS NULL`,
    [query.team_id, query.consumer_id],
  );
  return rows
    .sort((first, second) =>
      first.display_name.localeCompare(second.display_name, 'en'),
    )
    .map(consumer => {
      const today = getLocalDate(now, consumer.timezone);
      return {
        ...consumer,
        first_date: addDays(getWeekStart(today), -7 * (query.week_count - 1)),
        last_date: today,
        today,
        local_time: getLocalTime(now, consumer.timezone),
      };
    });
}

export async function selectPeriod(
  database: Database,
  query: PersonQuery,
  now: Date,
): Promise<Period> {
  const [period] = await selectPeriods(database, query, now);
  if (!period) {
    throw new ApiError(
      'not_found',
      `consumer ${query.consumer_id} is not in team ${query.team_id}`,
    );
  }
  return period;
}

/** Lists the period's dates from its first, `stepDays` apart. */
export function listDates(period: Period, stepDays: number): string[] {
  const dates = [];
  for (
    let date = period.first_date;
    date <= period.last_date;
    date = addDays(date, stepDays)
  ) {
    dates.push(date);
  }
  return dates;
}

/** The first week's changes are measured against the week before it. */
export function includePreviousWeek(period: Period): Period {
  return { ...period, first_date: addDays(period.first_date, -7) };
}
