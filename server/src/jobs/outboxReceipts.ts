import { addMilliseconds, DAY_MS } from '../time.js';
import type { Job } from './scheduler.js';

const RECEIPT_RETENTION_MS = 30 * DAY_MS;

/**
 * A phone repeats an entry in every batch until it has the result. Its latest batch is therefore
 * the only one that it can still replay, and those receipts stay however long it is offline.
 */
export const outboxReceiptsJob: Job = {
  name: 'delete old Outbox receipts',
  intervalMs: DAY_MS,
  async run({ pool, clock }) {
    await pool.query(
      `DELETE FROM outbox_receipts AS receipt
       USING (
         SELECT team_id, installation_id, max(received_at) AS received_at
         FROM outbox_receipts GROUP BY team_id, installation_id
       ) AS latest
       WHERE receipt.team_id = latest.team_id AND receipt.installation_id = latest.installation_id
         AND receipt.received_at < least(latest.received_at, $1)`,
      [addMilliseconds(clock.getTime(), -RECEIPT_RETENTION_MS)],
    );
  },
};
