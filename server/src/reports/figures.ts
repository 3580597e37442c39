import { addDays, getWeekStart } from '../time.js';
import { listDates, type Period } from './periods.js';
import type { DayCounts } from './queries.js';
import type { Counts, Figures, ReportWeek } from './schemas.js';

/** Map.groupBy needs Node 21. */
export function groupRows<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Record<string, Row[] | undefined> {
  const groups: Record<string, Row[]> = {};
  for (const row of rows) {
    (groups[getKey(row)] ??= []).push(row);
  }
  return groups;
}

function sumValues(
  days: DayCounts[],
  getValue: (day: DayCounts) => number,
): number {
  return days.reduce((sum, day) => sum + getValue(day), 0);
}

/** toFixed removes the binary error that would round an exact half down. */
function roundNumber(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(Number((value * scale).toFixed(9))) / scale;
}

function calculateRatio(
  dividend: number,
  divisor: number,
  decimalCount: number,
): number | null {
  return divisor === 0 ? null : roundNumber(dividend / divisor, decimalCount);
}

function calculateChanges(current: Figures, previous: Figures): Figures {
  const subtractFigure = (name: keyof Figures): number | null =>
    current[name] === null || previous[name] === null
      ? null
      : roundNumber(current[name] - previous[name], 1);
  return {
    completion_percent: subtractFigure('completion_percent'),
    average_prompts: subtractFigure('average_prompts'),
    on_time_percent: subtractFigure('on_time_percent'),
  };
}

/** The completion rate is the mean of the daily rates. Today counts from its first completion. */
export function summarizeDays(
  allDays: DayCounts[],
  today: string,
): { counts: Counts; figures: Figures } {
  const days = allDays.filter(
    day => day.local_date < today || day.completion_count > 0,
  );
  const counts = {
    item_count: sumValues(days, day => day.item_count),
    completion_count: sumValues(days, day => day.completion_count),
    prompt_count: sumValues(days, day => day.prompt_count),
    timed_count: sumValues(days, day => day.timed_count),
    on_time_count: sumValues(days, day => day.on_time_count),
  };
  const rateSum = sumValues(days, day => day.completion_count / day.item_count);
  return {
    counts,
    figures: {
      completion_percent: calculateRatio(100 * rateSum, days.length, 0),
      average_prompts: calculateRatio(
        counts.prompt_count,
        counts.completion_count,
        1,
      ),
      on_time_percent: calculateRatio(
        100 * counts.on_time_count,
        counts.timed_count,
        0,
      ),
    },
  };
}

export function summarizeWeek(
  days: DayCounts[],
  weekStart: string,
  today: string,
): ReportWeek {
  const previousStart = addDays(weekStart, -7);
  const weekDays = days.filter(day => day.week_start === weekStart);
  const previousDays = days.filter(day => day.week_start === previousStart);
  const finishedDays = weekDays.filter(day => day.local_date < today);
  return {
    week_start: weekStart,
    is_current: weekStart === getWeekStart(today),
    ...summarizeDays(weekDays, today),
    changes: calculateChanges(
      summarizeDays(finishedDays, today).figures,
      summarizeDays(previousDays, today).figures,
    ),
  };
}

/** Returns the current week, or the previous one while only that has a counted day. */
export function summarizeLatestWeek(
  days: DayCounts[],
  today: string,
): ReportWeek {
  const current = summarizeWeek(days, getWeekStart(today), today);
  const previous = summarizeWeek(days, addDays(current.week_start, -7), today);
  return current.counts.item_count === 0 && previous.counts.item_count > 0
    ? previous
    : current;
}

/** Returns the figures of each week of `period`, oldest first. */
export function listWeeklyFigures(
  days: DayCounts[],
  period: Period,
): Figures[] {
  const daysByWeek = groupRows(days, day => day.week_start);
  return listDates(period, 7).map(
    weekStart =>
      summarizeDays(daysByWeek[weekStart] ?? [], period.today).figures,
  );
}
