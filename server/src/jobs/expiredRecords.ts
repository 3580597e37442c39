import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import type { Job } from './scheduler.js';

// An invitation e-mail can be opened long after it was sent, and its error must still name the cause.
const INVITATION_RETENTION_MS = 90 * DAY_MS;

export const expiredRecordsJob: Job = {
  name: 'delete expired records',
  intervalMs: 60 * MINUTE_MS,
  async run({ pool, clock }) {
    // A link or code is kept for a day after it expires, so that its error can say so.
    const cutoffTime = addMilliseconds(clock.getTime(), -DAY_MS);
    for (const table of ['sign_in_links', 'pairing_codes', 'sessions']) {
      await pool.query(`DELETE FROM ${table} WHERE expires_at < $1`, [
        cutoffTime,
      ]);
    }
    await pool.query('DELETE FROM invitations WHERE expires_at < $1', [
      addMilliseconds(clock.getTime(), -INVITATION_RETENTION_MS),
    ]);
    await pool.query('DELETE FROM rate_limits WHERE expire < $1', [
      cutoffTime.getTime(),
    ]);
  },
};
