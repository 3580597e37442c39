import type { Pool } from 'pg';
import type { Database } from '../database/pool.js';
import { listWeeklyFigures, summarizeLatestWeek } from './figures.js';
import { listDates, type Period, selectPeriods } from './periods.js';
import type { ReportQuery, TeamReport } from './schemas.js';
import { selectTotals } from './totals.js';
import { readConcurrently } from './transactions.js';

async function readPersonRow(
  database: Database,
  period: Period,
): Promise<TeamReport['people'][number]> {
  const rows = await selectTotals(database, period, ['week_start']);
  const weeks = listWeeklyFigures(rows, listDates(period, 7));
  return {
    consumer_id: period.consumer_id,
    latest_week: summarizeLatestWeek(rows, period.today),
    weekly_completion_percents: weeks.map(week => week.completion_percent),
  };
}

export async function readTeamReport(
  pool: Pool,
  query: ReportQuery,
  now: Date,
): Promise<TeamReport> {
  const periods = await selectPeriods(pool, query, now);
  const people = [];
  for await (const person of readConcurrently(pool, periods, readPersonRow)) {
    people.push(person);
  }
  return { week_count: query.week_count, people };
}
