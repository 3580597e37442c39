import { groupBy, sumBy } from 'es-toolkit';
import { addDays, getWeekStart } from '../time.js';
import type { Counts, Figures, ReportWeek } from './schemas.js';
import type { Totals, WeekTotals } from './totals.js';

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
export function summarizeTotals(allRows: Totals[]): {
  counts: Counts;
  figures: Figures;
} {
  const rows = allRows.filter(row => !row.is_today || row.completion_count > 0);
  const counts = {
    item_count: sumBy(rows, row => row.item_count),
    completion_count: sumBy(rows, row => row.completion_count),
    prompt_count: sumBy(rows, row => row.prompt_count),
    timed_count: sumBy(rows, row => row.timed_count),
    on_time_count: sumBy(rows, row => row.on_time_count),
  };
  const rateSum = sumBy(rows, row => row.rate_sum);
  const dayCount = sumBy(rows, row => row.day_count);
  return {
    counts,
    figures: {
      completion_percent: calculateRatio(100 * rateSum, dayCount, 0),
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
  rows: WeekTotals[],
  weekStart: string,
  today: string,
): ReportWeek {
  const previousStart = addDays(weekStart, -7);
  const weekRows = rows.filter(row => row.week_start === weekStart);
  const previousRows = rows.filter(row => row.week_start === previousStart);
  const summary = summarizeTotals(weekRows);
  const finishedFigures = summarizeTotals(
    weekRows.filter(row => !row.is_today),
  ).figures;
  const finishedPercent = finishedFigures.completion_percent;
  return {
    week_start: weekStart,
    is_current: weekStart === getWeekStart(today),
    ...summary,
    changes: calculateChanges(
      finishedFigures,
      summarizeTotals(previousRows).figures,
    ),
    percent_without_today:
      finishedPercent === summary.figures.completion_percent
        ? null
        : finishedPercent,
  };
}

/** Returns the current week, or the previous one while only that has a counted day. */
export function summarizeLatestWeek(
  rows: WeekTotals[],
  today: string,
): ReportWeek {
  const current = summarizeWeek(rows, getWeekStart(today), today);
  const previous = summarizeWeek(rows, addDays(current.week_start, -7), today);
  return current.counts.item_count === 0 && previous.counts.item_count > 0
    ? previous
    : current;
}

export function listWeeklyFigures(
  rows: WeekTotals[],
  weekStarts: string[],
): Figures[] {
  const rowsByWeek = groupBy(rows, row => row.week_start);
  return weekStarts.map(
    weekStart => summarizeTotals(rowsByWeek[weekStart] ?? []).figures,
  );
}
