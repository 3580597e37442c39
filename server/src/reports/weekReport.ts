import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import { addDays } from '../time.js';
import { summarizeTotals, summarizeWeek } from './figures.js';
import {
  includePreviousWeek,
  listDates,
  type Period,
  selectPeriod,
} from './periods.js';
import { selectAbsenceDates, selectItems } from './queries.js';
import type { WeekQuery, WeekReport } from './schemas.js';
import { selectTotals } from './totals.js';

async function selectWeekPeriod(
  database: Database,
  query: WeekQuery,
  now: Date,
): Promise<Period> {
  const currentWeek = await selectPeriod(
    database,
    { ...query, week_count: 1 },
    now,
  );
  if (query.week_start > currentWeek.first_date) {
    throw new ApiError(
      'invalid_request',
      `query.week_start: must not be later than the current week, ${currentWeek.first_date}`,
    );
  }
  return query.week_start === currentWeek.first_date
    ? currentWeek
    : {
        ...currentWeek,
        first_date: query.week_start,
        last_date: addDays(query.week_start, 6),
      };
}

export async function readWeekReport(
  database: Database,
  query: WeekQuery,
  now: Date,
): Promise<WeekReport> {
  const period = await selectWeekPeriod(database, query, now);
  const rows = await selectTotals(database, includePreviousWeek(period), [
    'week_start',
    'local_date',
  ]);
  const items = await selectItems(database, period);
  const absenceDates = await selectAbsenceDates(database, period);
  return {
    week: summarizeWeek(rows, period.first_date, period.today),
    days: listDates(period, 1).map(date => ({
      local_date: date,
      is_day_off: absenceDates.includes(date),
      completion_percent: summarizeTotals(
        rows.filter(row => row.local_date === date),
      ).figures.completion_percent,
      items: items.filter(item => item.local_date === date),
    })),
  };
}
