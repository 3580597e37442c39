import dayjs from 'dayjs';
import { formatCount } from './formatting';
import type { ApiSchemas, Step } from './types';

export type Figures = ApiSchemas['ReportFigures'];
export type ReportWeek = ApiSchemas['ReportWeek'];
export type ReportTask = ApiSchemas['ReportTask'];

export interface FigureFormat {
  name: keyof Figures;
  label: string;
  columnLabel: string;
  explanation: string;
  isImprovement(change: number): boolean;
  formatValue(value: number | null): string;
  /** `change` is not 0. */
  formatChange(change: number): string;
}

const NO_VALUE = '—';

const PERCENT_FORMAT = {
  isImprovement: (change: number): boolean => change > 0,
  formatValue: (value: number | null): string =>
    value === null ? NO_VALUE : `${value}%`,
  formatChange: (change: number): string =>
    formatCount(Math.abs(change), 'point'),
};

export const COMPLETED: FigureFormat = {
  ...PERCENT_FORMAT,
  name: 'completion_percent',
  label: 'Completed',
  columnLabel: 'Completed',
  explanation:
    "How much of each day's list was done, on average. Days with nothing on the list are left out.",
};

export const PROMPTS: FigureFormat = {
  name: 'average_prompts',
  label: 'Prompts per task',
  columnLabel: 'Prompts',
  explanation:
    'How often a sound or video was replayed before Done. Fewer means more independence.',
  isImprovement: change => change < 0,
  formatValue: value => value?.toFixed(1) ?? NO_VALUE,
  formatChange: change =>
    `${Math.abs(change).toFixed(1)} ${change < 0 ? 'fewer' : 'more'}`,
};

const ON_TIME: FigureFormat = {
  ...PERCENT_FORMAT,
  name: 'on_time_percent',
  label: 'On time',
  columnLabel: 'On time',
  explanation:
    'How many items with a time were done by that time. Even a few minutes after the alert counts as late.',
};

/** "On time" is left out when nothing had a time. */
export function listFigureFormats(
  periods: { figures: Figures }[],
): FigureFormat[] {
  return periods.some(({ figures }) => figures.on_time_percent !== null)
    ? [COMPLETED, PROMPTS, ON_TIME]
    : [COMPLETED, PROMPTS];
}

/** Returns the text equivalent of a figure and its arrow, such as "Completed 80%, up 6". */
export function describeFigure(
  format: FigureFormat,
  { figures, changes }: { figures: Figures; changes?: Figures },
): string {
  const value = figures[format.name];
  const change = changes?.[format.name] ?? null;
  const text = `${format.label} ${value === null ? 'not counted' : format.formatValue(value)}`;
  if (change === null) {
    return text;
  }
  const direction = change > 0 ? 'up' : 'down';
  return change === 0
    ? `${text}, no change`
    : `${text}, ${direction} ${Math.abs(change)}`;
}

export function formatWeekStart(weekStart: string): string {
  return dayjs(weekStart).format('MMM D');
}

export function describeWeek(
  week: Pick<ReportWeek, 'week_start' | 'is_current'>,
): string {
  return week.is_current
    ? 'This week so far'
    : `Week of ${formatWeekStart(week.week_start)}`;
}

/** An unfinished day lowers the week's rate but not its arrow, so the two can seem to disagree. */
export function describeRateWithoutToday({
  percent_without_today,
}: ReportWeek): string | null {
  return typeof percent_without_today === 'number'
    ? `${percent_without_today}% without today`
    : null;
}

/** Returns the index of the first step with the most prompts, or -1 when no step has any. */
export function findMostReplayedIndex(
  steps: Step[],
  stepPrompts: ReportTask['step_prompts'],
): number {
  const promptCounts = steps.map(step => stepPrompts[step.id] ?? 0);
  return promptCounts.indexOf(Math.max(1, ...promptCounts));
}
