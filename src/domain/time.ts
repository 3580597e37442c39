import { getZoneFormatter } from './zoneFormatter';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** ISO weekdays. */
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const MONDAY_TO_SUNDAY = [...MONDAY_TO_FRIDAY, 6, 7];

/** Wall-clock values, which compare correctly as strings. */
export interface LocalDateTime {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

// On Hermes, formatToParts and dayjs's timezone plugin return wrong values. format is reliable.
export function getLocalDateTime(
  timestamp: number,
  timeZone: string,
): LocalDateTime {
  const digitGroups =
    getZoneFormatter(timeZone).format(timestamp).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = digitGroups.map(digits =>
    digits.padStart(2, '0'),
  );
  return {
    date: `${year}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getZoneOffsetMs(timestamp: number, timeZone: string): number {
  return parseAsUtc(getLocalDateTime(timestamp, timeZone)) - timestamp;
}

const offsetsByZoneAndDay = new Map<string, number>();

/** Cached, because Intl formatting is slow and each alert plan converts many times on the same dates. */
function getDailyZoneOffsetMs(dayStart: number, timeZone: string): number {
  const key = `${timeZone}:${dayStart}`;
  const offsetMs =
    offsetsByZoneAndDay.get(key) ?? getZoneOffsetMs(dayStart, timeZone);
  offsetsByZoneAndDay.set(key, offsetMs);
  return offsetMs;
}

/** A time that daylight saving skips moves forward. A repeated time is its first occurrence. */
export function getTimestamp(
  localDateTime: LocalDateTime,
  timeZone: string,
): number {
  const wallTime = parseAsUtc(localDateTime);
  const dayStart = Date.parse(localDateTime.date);
  const offsetBefore = getDailyZoneOffsetMs(dayStart - DAY_MS, timeZone);
  const offsetAfter = getDailyZoneOffsetMs(dayStart + 2 * DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) {
    return wallTime - offsetBefore;
  }
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getZoneOffsetMs(wallTime - offset, timeZone) === offset,
  );
  return wallTime - (validOffset ?? offsetBefore);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the ISO weekday: Monday is 1, Sunday is 7. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function truncateToMinute(timestamp: number): number {
  return timestamp - (timestamp % MINUTE_MS);
}

/** Returns the next full hour of the same day, or its last minute. */
export function getNextHour(time: string): string {
  const hour = parseInt(time, 10) + 1;
  return hour < 24 ? `${String(hour).padStart(2, '0')}:00` : '23:59';
}
