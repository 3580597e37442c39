import { groupBy } from 'es-toolkit';
import type { Database } from '../database/pool.js';
import {
  listWeeklyFigures,
  summarizeLatestWeek,
  summarizeTotals,
  summarizeWeek,
} from './figures.js';
import {
  includePreviousWeek,
  listDates,
  type Period,
  selectPeriod,
} from './periods.js';
import { selectTaskDetails, type TaskDetails } from './queries.js';
import type { PersonQuery, PersonReport, ReportTask } from './schemas.js';
import { selectTotals, type Totals } from './totals.js';

/** A task's figures over the whole period, without its weekly series. */
export type TaskSummary = TaskDetails & Pick<ReportTask, 'counts' | 'figures'>;
export type PersonSummary = Omit<PersonReport, 'tasks'> & {
  tasks: TaskSummary[];
};

function compareTasks(first: TaskSummary, second: TaskSummary): number {
  return (
    Number(first.needs_no_replays) - Number(second.needs_no_replays) ||
    (second.figures.average_prompts ?? 0) -
      (first.figures.average_prompts ?? 0) ||
    first.title.localeCompare(second.title, 'en')
  );
}

async function readTaskSummaries(
  database: Database,
  period: Period,
  rowsByTask: Record<string, Totals[]>,
): Promise<TaskSummary[]> {
  const tasks = await selectTaskDetails(
    database,
    period,
    Object.keys(rowsByTask),
  );
  return tasks
    .map(task => ({
      ...task,
      ...summarizeTotals(rowsByTask[task.task_id] ?? []),
    }))
    .sort(compareTasks);
}

async function readTasks(
  database: Database,
  period: Period,
): Promise<ReportTask[]> {
  const rowsByTask = groupBy(
    await selectTotals(database, period, ['task_id', 'week_start']),
    row => row.task_id,
  );
  const weekStarts = listDates(period, 7);
  const tasks = await readTaskSummaries(database, period, rowsByTask);
  return tasks.map(task => {
    const weeks = listWeeklyFigures(rowsByTask[task.task_id] ?? [], weekStarts);
    return {
      ...task,
      weekly_completion_percents: weeks.map(week => week.completion_percent),
      weekly_average_prompts: weeks.map(week => week.average_prompts),
    };
  });
}

export async function readWeeks(
  database: Database,
  period: Period,
): Promise<Omit<PersonReport, 'tasks'>> {
  const rows = await selectTotals(database, includePreviousWeek(period), [
    'week_start',
  ]);
  const weeks = listDates(period, 7).map(weekStart =>
    summarizeWeek(rows, weekStart, period.today),
  );
  return {
    week_count: weeks.length,
    latest_week: summarizeLatestWeek(rows, period.today),
    weeks,
  };
}

export async function readPersonSummary(
  database: Database,
  period: Period,
): Promise<PersonSummary> {
  const rowsByTask = groupBy(
    await selectTotals(database, period, ['task_id']),
    row => row.task_id,
  );
  return {
    ...(await readWeeks(database, period)),
    tasks: await readTaskSummaries(database, period, rowsByTask),
  };
}

export async function readPersonReport(
  database: Database,
  query: PersonQuery,
  now: Date,
): Promise<PersonReport> {
  const period = await selectPeriod(database, query, now);
  return {
    ...(await readWeeks(database, period)),
    tasks: await readTasks(database, period),
  };
}
