import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import { addDays } from '../time.js';
import {
  groupRows,
  listWeeklyFigures,
  summarizeDays,
  summarizeLatestWeek,
  summarizeWeek,
} from './figures.js';
import {
  includePreviousWeek,
  listDates,
  type Period,
  selectPeriod,
  selectPeriods,
} from './periods.js';
import {
  selectAbsenceDates,
  selectDayCounts,
  selectItems,
  selectTaskDayCounts,
  selectTaskDetails,
} from './queries.js';
import type {
  PersonReport,
  ReportQuery,
  ReportTask,
  TeamReport,
  WeekQuery,
  WeekReport,
} from './schemas.js';

export async function readTeamReport(
  database: Database,
  query: ReportQuery,
  now: Date,
): Promise<TeamReport> {
  const periods = await selectPeriods(database, query, now);
  const daysByConsumer = groupRows(
    await selectDayCounts(database, periods),
    day => day.consumer_id,
  );
  return {
    week_count: query.week_count,
    people: periods.map(period => {
      const days = daysByConsumer[period.consumer_id] ?? [];
      return {
        consumer_id: period.consumer_id,
        latest_week: summarizeLatestWeek(days, period.today),
        weekly_completion_percents: listWeeklyFigures(days, period).map(
          figures => figures.completion_percent,
        ),
      };
    }),
  };
}

function compareTasks(first: ReportTask, second: ReportTask): number {
  return (
    Number(first.needs_no_replays) - Number(second.needs_no_replays) ||
    (second.figures.average_prompts ?? 0) -
      (first.figures.average_prompts ?? 0) ||
    first.title.localeCompare(second.title, 'en')
  );
}

async function readTasks(
  database: Database,
  period: Period,
): Promise<ReportTask[]> {
  const daysByTask = groupRows(
    await selectTaskDayCounts(database, period),
    day => day.task_id,
  );
  const tasks = await selectTaskDetails(
    database,
    period,
    Object.keys(daysByTask),
  );
  return tasks
    .map(task => {
      const days = daysByTask[task.task_id] ?? [];
      const weeks = listWeeklyFigures(days, period);
      return {
        ...task,
        ...summarizeDays(days, period.today),
        weekly_completion_percents: weeks.map(week => week.completion_percent),
        weekly_average_prompts: weeks.map(week => week.average_prompts),
      };
    })
    .sort(compareTasks);
}

export async function readWeeks(
  database: Database,
  period: Period,
): Promise<Omit<PersonReport, 'tasks'>> {
  const days = await selectDayCounts(database, [includePreviousWeek(period)]);
  const weeks = listDates(period, 7).map(weekStart =>
    summarizeWeek(days, weekStart, period.today),
  );
  return {
    week_count: weeks.length,
    latest_week: summarizeLatestWeek(days, period.today),
    weeks,
  };
}

export async function readPersonReport(
  database: Database,
  period: Period,
): Promise<PersonReport> {
  return {
    ...(await readWeeks(database, period)),
    tasks: await readTasks(database, period),
  };
}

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
  const days = await selectDayCounts(database, [includePreviousWeek(period)]);
  const items = await selectItems(database, period);
  const absenceDates = await selectAbsenceDates(database, period);
  return {
    week: summarizeWeek(days, period.first_date, period.today),
    days: listDates(period, 1).map(date => ({
      local_date: date,
      is_day_off: absenceDates.includes(date),
      completion_percent: summarizeDays(
        days.filter(day => day.local_date === date),
        period.today,
      ).figures.completion_percent,
      items: items.filter(item => item.local_date === date),
    })),
  };
}
