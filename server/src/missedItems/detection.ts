import { Temporal } from 'temporal-polyfill';
import type { Database } from '../database/pool.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import {
  type Candidate,
  listSubscribedTimeZones,
  selectCandidates,
} from './candidates.js';

const GRACE_PERIOD_MS = 30 * MINUTE_MS;
/** Limits what is sent after server or SMTP downtime. */
const MAX_ITEM_AGE_MS = 12 * 60 * MINUTE_MS;
const MAX_DAYLIGHT_SAVING_SHIFT_MS = 120 * MINUTE_MS;

export interface MissedItem extends Candidate {
  due_at: Date;
}

function formatWallTime(time: Date, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime()
    .toString();
}

/** As on the phone, a time that daylight saving skips moves forward, and a repeated time is its first occurrence. */
function calculateDueTime({
  local_date,
  daily_time,
  timezone,
}: Candidate): Date {
  const wallTime = Temporal.PlainDateTime.from(`${local_date}T${daily_time}`);
  return new Date(wallTime.toZonedDateTime(timezone).epochMilliseconds);
}

/**
 * Returns the unsent missed items of one subscription, or of all, in order of due time.
 * Zones are converted here, because PostgreSQL rejects some zone names that the API accepts.
 */
export async function findMissedItems(
  database: Database,
  now: Date,
  subscriptionId?: string,
): Promise<MissedItem[]> {
  const earliestDueAt = addMilliseconds(now, -MAX_ITEM_AGE_MS);
  const latestDueAt = addMilliseconds(now, -GRACE_PERIOD_MS);
  const timeZones = await listSubscribedTimeZones(database, subscriptionId);
  const ranges = timeZones.map(timezone => ({
    timezone,
    start_time: formatWallTime(earliestDueAt, timezone),
    end_time: formatWallTime(
      addMilliseconds(latestDueAt, MAX_DAYLIGHT_SAVING_SHIFT_MS),
      timezone,
    ),
  }));
  const candidates = await selectCandidates(
    database,
    ranges,
    now,
    subscriptionId,
  );
  return candidates
    .map(candidate => ({ ...candidate, due_at: calculateDueTime(candidate) }))
    .filter(
      item =>
        item.due_at >= new Date(item.monitored_since) &&
        item.due_at <= latestDueAt,
    );
}
