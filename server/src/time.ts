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
