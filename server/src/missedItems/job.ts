import type { Database } from '../database/pool.js';
import { runTransactionOnce } from '../database/transaction.js';
import type { Job } from '../jobs/scheduler.js';
import { deliverMail } from '../mail/delivery.js';
import type { Services } from '../services.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import { buildMissedItemMail } from './content.js';
import { findMissedItems } from './detection.js';
import {
  claimSubscription,
  deleteDeliveries,
  deleteDeliveriesBefore,
  insertDeliveries,
  updateRetryTime,
} from './queries.js';

const RETRY_DELAY_MS = 5 * MINUTE_MS;
const DELIVERY_RETENTION_MS = 7 * DAY_MS;

/** Sends all of a subscription's missed items in one e-mail. `database` is an open transaction. */
async function notifySubscriber(
  services: Services,
  database: Database,
  subscriptionId: string,
): Promise<void> {
  const now = services.clock.getTime();
  const subscription = await claimSubscription(database, subscriptionId);
  // Read after the claim, because another process may just have sent these items.
  const items = await findMissedItems(database, now, subscriptionId);
  if (!subscription || items.length === 0) {
    return;
  }
  const content = buildMissedItemMail(subscription, items, now);
  // Recorded before sending, so that a failed insert cannot cause a second e-mail.
  await insertDeliveries(database, items);
  try {
    await deliverMail(services, subscription.email, content);
  } catch {
    await deleteDeliveries(database, items);
    const retryAt = addMilliseconds(now, RETRY_DELAY_MS);
    await updateRetryTime(database, subscriptionId, retryAt);
  }
}

export const missedItemsJob: Job = {
  name: 'e-mail missed items',
  intervalMs: MINUTE_MS / 2,
  async run(services) {
    const { pool, clock, logger } = services;
    const items = await findMissedItems(pool, clock.getTime());
    const subscriptionIds = new Set(items.map(item => item.subscription_id));
    for (const subscriptionId of subscriptionIds) {
      await runTransactionOnce(pool, database =>
        notifySubscriber(services, database, subscriptionId),
      ).catch(error =>
        logger.error(
          { subscriptionId, stack: error.stack },
          'missed-item e-mail failed',
        ),
      );
    }
    await deleteDeliveriesBefore(
      pool,
      addMilliseconds(clock.getTime(), -DELIVERY_RETENTION_MS),
    );
  },
};
