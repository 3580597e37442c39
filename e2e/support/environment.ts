import { getLocalDateTime, MINUTE_MS } from '../../src/domain/time';

/** apiUrl, inboxUrl, previewUrl, databaseUrl and timeZone, from globalSetup. */
export const environment = JSON.parse(process.env.TEST_ENVIRONMENT ?? '{}');

export function getTimeFromNow(minuteCount) {
  return getLocalDateTime(
    Date.now() + minuteCount * MINUTE_MS,
    environment.timeZone,
  ).time;
}
