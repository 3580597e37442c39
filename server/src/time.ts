export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function addMilliseconds(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

/** Returns the calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(time: Date, timeZone: string): string {
  // The Swedish locale formats dates as ISO 8601.
  return time.toLocaleDateString('sv-SE', { timeZone });
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  const isoWeekday = new Date(date).getUTCDay() || 7;
  return addDays(date, 1 - isoWeekday);
}

const timeFormattersByZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the wall-clock time of `time` in `timeZone`, as HH:mm. */
export function getLocalTime(time: Date, timeZone: string): string {
  const formatter =
    timeFormattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone, timeStyle: 'short' });
  timeFormattersByZone.set(timeZone, formatter);
  return formatter.format(time);
}
