import { memoize } from 'es-toolkit';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function addMilliseconds(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

/** Constructing an Intl.DateTimeFormat costs far more than using one, so each zone's is kept. */
function createZoneFormatter(
  options: Intl.DateTimeFormatOptions,
): (time: Date, timeZone: string) => string {
  // The Swedish locale formats as ISO 8601.
  const getFormatter = memoize(
    (timeZone: string) =>
      new Intl.DateTimeFormat('sv-SE', { ...options, timeZone }),
  );
  return (time, timeZone) => getFormatter(timeZone).format(time);
}

/** Returns the calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export const getLocalDate = createZoneFormatter({ dateStyle: 'short' });

/** Returns the wall-clock time of `time` in `timeZone`, as HH:mm. */
export const getLocalTime = createZoneFormatter({ timeStyle: 'short' });

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, 1 - getIsoWeekday(date));
}
