import type { Database } from '../database/pool.js';
import { runTransaction } from '../database/transaction.js';
import type { Job } from '../jobs/scheduler.js';
import { deliverMail } from '../mail/delivery.js';
import type { Services } from '../services.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time.js';
import { buildMissedItemMail } from './content.js';
import { findMissedItems } from './detection.js';
import {
  claimSubscription,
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
  try {
    await deliverMail(services, subscription.email, content);
  } catch {
    const retryAt = addMilliseconds(now, RETRY_DELAY_MS);
    await updateRetryTime(database, subscriptionId, retryAt);
    return;
  }
  await insertDeliveries(database, items);
}

export const missedItemsJob: Job = {
  name: 'e-mail missed items',
  intervalMs: MINUTE_MS / 2,
  async run(services) {
    const { pool, clock } = services;
    const items = await findMissedItems(pool, clock.getTime());
    const subscriptionIds = new Set(items.map(item => item.subscription_id));
    for (const subscriptionId of subscriptionIds) {
      await runTransaction(pool, database =>
        notifySubscriber(services, database, subscriptionId),
      );
    }
    await deleteDeliveriesBefore(
      pool,
      addMilliseconds(clock.getTime(), -DELIVERY_RETENTION_MS),
    );
  },
};
