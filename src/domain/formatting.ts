import dayjs from 'dayjs';
import { addDays, DAY_MS, getLocalDateTime, HOUR_MS, MINUTE_MS } from './time';
import type { ListItem, Task } from './types';

const MAX_LISTED_NAMES = 3;

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "13:05" becomes "1:05 PM". */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTimestamp(timestamp: string, timeZone: string): string {
  return formatTime(getLocalDateTime(Date.parse(timestamp), timeZone).time);
}

/** 65 becomes "1:05". */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(Math.floor(totalSeconds % 60)).padStart(2, '0')}`;
}

export function formatDate(date: string, today: string): string {
  const relativeNames = {
    [addDays(today, -1)]: 'Yesterday',
    [today]: 'Today',
    [addDays(today, 1)]: 'Tomorrow',
  };
  const day = dayjs(date);
  return (
    relativeNames[date] ??
    day.format(day.isSame(today, 'year') ? 'ddd, MMM D' : 'ddd, MMM D, YYYY')
  );
}

export function formatElapsedTime(timestamp: number, now: number): string {
  const elapsedMs = now - timestamp;
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  }
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}

export function getDayPeriod(
  time: string,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (time < '05:00' || time >= '21:00') {
    return 'night';
  }
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** "America/New_York" becomes "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function formatWeekdays(weekdays: number[]): string {
  const names = [...weekdays].sort().map(getWeekdayName);
  if (names.length === 1) {
    return `${names[0]}s`;
  }
  const abbreviations = names.map(name => name.slice(0, 3));
  const isConsecutive =
    Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && weekdays.length > 2
    ? `${abbreviations[0]}–${abbreviations.at(-1)}`
    : abbreviations.join(', ');
}

export function formatRecurrence(
  item: Pick<ListItem, 'weekdays' | 'on_date'>,
  today: string,
): string {
  if (item.on_date) {
    return `${formatDate(item.on_date, today)} only`;
  }
  return item.weekdays && item.weekdays.length < WEEKDAY_NAMES.length
    ? formatWeekdays(item.weekdays)
    : 'Every day';
}

/** ["A", "B", "C"] becomes "A, B and C". */
export function formatList(words: string[]): string {
  return words.length < 2
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Returns "today", "tomorrow" or "on Fri, Jan 15", for use inside a sentence. */
export function formatDatePhrase(date: string, today: string): string {
  const label = formatDate(date, today);
  return Math.abs(dayjs(date).diff(today, 'day')) <= 1
    ? label.toLowerCase()
    : `on ${label}`;
}

/** Like formatDatePhrase, or "for 3 days" when there are several dates. */
export function formatDatesPhrase(dates: string[], today: string): string {
  const [firstDate] = dates;
  return firstDate && dates.length === 1
    ? formatDatePhrase(firstDate, today)
    : `for ${dates.length} days`;
}

export function formatAbsences(
  firstDate: string,
  absenceCount: number,
  today: string,
): string {
  const label = `Day off ${formatDatePhrase(firstDate, today)}`;
  return absenceCount > 1 ? `${label}, and ${absenceCount - 1} more` : label;
}

/** Returns the title of a single item, or a count such as "3 items". */
export function formatItemSummary(
  items: { task: Pick<Task, 'title'> }[],
): string {
  const [firstItem] = items;
  return firstItem && items.length === 1
    ? firstItem.task.title
    : `${items.length} items`;
}

/** Like formatItemSummary, for the middle of a sentence, where a title needs quotation marks. */
export function formatQuotedItemSummary(
  items: { task: Pick<Task, 'title'> }[],
): string {
  const summary = formatItemSummary(items);
  return items.length === 1 ? `“${summary}”` : summary;
}

/** Returns "Rosa and Tom", or a count such as "9 people" when there are too many to name. */
export function formatNames(people: { display_name: string }[]): string {
  return people.length > MAX_LISTED_NAMES
    ? `${people.length} people`
    : formatList(people.map(person => person.display_name));
}

/** Keeps each time in `text` on one line with its AM or PM. */
export function preventTimeWrapping(text: string): string {
  return text.replace(/(\d) ([AP]M)\b/g, '$1\u00A0$2');
}
