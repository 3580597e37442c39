import { getTimestamp, getWeekday, HOUR_MS, type LocalDateTime } from './time';
import type { Absence, Completion, ListItem, ScheduleException } from './types';

const EARLY_COMPLETION_THRESHOLD_MS = 2 * HOUR_MS;

/** The rows that decide a list. They contain no tombstones. */
export interface ListRows {
  items: ListItem[];
  exceptions: ScheduleException[];
  absences: Absence[];
}

export function compareItemPositions(
  first: ListItem,
  second: ListItem,
): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

export function matchesRecurrence(
  item: Pick<ListItem, 'on_date' | 'weekdays'>,
  date: string,
): boolean {
  if (item.on_date) {
    return item.on_date === date;
  }
  return item.weekdays === null || item.weekdays.includes(getWeekday(date));
}

export function hasDatePassed(item: ListItem, today: string): boolean {
  return item.on_date !== null && item.on_date < today;
}

export function filterByDay<
  DatedRow extends { consumer_id: string; local_date: string },
>(rows: DatedRow[], consumerId: string, date: string): DatedRow[] {
  return rows.filter(
    row => row.consumer_id === consumerId && row.local_date === date,
  );
}

function isAbsent(rows: ListRows, consumerId: string, date: string): boolean {
  return filterByDay(rows.absences, consumerId, date).length > 0;
}

/** Returns the person's list for `date`, in the caregiver's order. */
export function getItemsForDate(
  rows: ListRows,
  consumerId: string,
  date: string,
): ListItem[] {
  if (isAbsent(rows, consumerId, date)) {
    return [];
  }
  const exceptions = filterByDay(rows.exceptions, consumerId, date);
  return rows.items
    .filter(item => {
      const exception = exceptions.find(row => row.list_item_id === item.id);
      if (exception) {
        return exception.kind === 'include';
      }
      return (
        item.consumer_id === consumerId &&
        !item.choosable &&
        matchesRecurrence(item, date)
      );
    })
    .sort(compareItemPositions);
}

/** Returns the items that the person may pick on `date`, including those already picked. */
export function getChoicesForDate(
  rows: ListRows,
  consumerId: string,
  date: string,
): ListItem[] {
  if (isAbsent(rows, consumerId, date)) {
    return [];
  }
  const exclusions = filterByDay(rows.exceptions, consumerId, date).filter(
    row => row.kind === 'exclude',
  );
  return rows.items
    .filter(
      item =>
        item.consumer_id === consumerId &&
        item.choosable &&
        matchesRecurrence(item, date) &&
        !exclusions.some(row => row.list_item_id === item.id),
    )
    .sort(compareItemPositions);
}

/** `localTime` is truncated to the minute, so an equal value is already later than daily_time. */
export function isOverdue({
  item,
  completion,
  localTime,
}: {
  item: ListItem;
  completion: Completion | undefined;
  localTime: string;
}): boolean {
  return (
    item.daily_time !== null && !completion && localTime >= item.daily_time
  );
}

/** Returns true when `schedule` makes an unfinished item overdue at the given local time. */
export function hasTimePassed(
  schedule: Pick<ListItem, 'daily_time' | 'weekdays' | 'on_date' | 'choosable'>,
  { date, time }: LocalDateTime,
): boolean {
  return (
    schedule.daily_time !== null &&
    schedule.daily_time <= time &&
    !schedule.choosable &&
    matchesRecurrence(schedule, date)
  );
}

/** Done asks for confirmation when the item is due in more than 2 hours. */
export function isEarlyCompletion({
  item,
  date,
  timeZone,
  now,
}: {
  item: ListItem;
  date: string;
  timeZone: string;
  now: number;
}): boolean {
  return (
    item.daily_time !== null &&
    getTimestamp({ date, time: item.daily_time }, timeZone) - now >
      EARLY_COMPLETION_THRESHOLD_MS
  );
}
