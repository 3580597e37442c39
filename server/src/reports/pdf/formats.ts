import { memoize } from 'es-toolkit';
import type { Figures } from '../schemas.js';

export interface FigureFormat {
  name: keyof Figures;
  label: string;
  columnLabel: string;
  explanation: string;
  /** The sign of a change that is an improvement. */
  improvementSign: 1 | -1;
  formatValue(value: number | null): string;
}

function formatPercent(value: number | null): string {
  return value === null ? '—' : `${value}%`;
}

export const COMPLETED: FigureFormat = {
  name: 'completion_percent',
  label: 'Completed',
  columnLabel: 'Completed',
  explanation:
    'The share of each day’s list that was done, averaged over the week. Days with nothing on the list are left out.',
  improvementSign: 1,
  formatValue: formatPercent,
};

export const PROMPTS: FigureFormat = {
  name: 'average_prompts',
  label: 'Prompts per task',
  columnLabel: 'Prompts',
  explanation:
    'How often an instruction was replayed for each finished task. Fewer prompts mean more independence.',
  improvementSign: -1,
  formatValue: value => value?.toFixed(1) ?? '—',
};

const ON_TIME: FigureFormat = {
  name: 'on_time_percent',
  label: 'On time',
  columnLabel: 'On time',
  explanation:
    'The share of items with a set time that were done by that time.',
  improvementSign: 1,
  formatValue: formatPercent,
};

export const FIGURE_FORMATS = [COMPLETED, PROMPTS, ON_TIME];

const SHORT_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const FULL_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

// Every page of a report repeats the same dates.
export const formatShortDate = memoize((date: string) =>
  SHORT_DATE_FORMAT.format(new Date(date)),
);

export function formatFullDate(date: string): string {
  return FULL_DATE_FORMAT.format(new Date(date));
}
