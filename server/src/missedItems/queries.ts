import type { Database } from '../database/pool.js';
import { createDeletedRowHandler } from '../database/results.js';
import type { MissedItem } from './detection.js';

export interface Subscription {
  email: string;
  consumer_name: string;
  team_name: string;
  timezone: string;
  /** The latest sync of any of the person's phones. null when they have none. */
  last_sync_at: string | null;
}

export async function listSubscribedConsumerIds(
  database: Database,
  profileId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ consumer_id: string }>(
    'SELECT consumer_id FROM missed_item_subscriptions WHERE profile_id = $1',
    [profileId],
  );
  return rows.map(row => row.consumer_id);
}

export async function insertSubscription(
  database: Database,
  profileId: string,
  consumerId: string,
  now: Date,
): Promise<void> {
  await database
    .query(
      `INSERT INTO missed_item_subscriptions (profile_id, consumer_id, created_at)
     VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
      [profileId, consumerId, now],
    )
    .catch(
      createDeletedRowHandler(
        'missed_item_subscriptions_consumer_id_fkey',
        `consumer ${consumerId}`,
      ),
    );
}

export async function deleteSubscription(
  database: Database,
  profileId: string,
  consumerId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM missed_item_subscriptions WHERE profile_id = $1 AND consumer_id = $2',
    [profileId, consumerId],
  );
}

/** Returns undefined when another process holds the subscription's lock. */
export async function claimSubscription(
  database: Database,
  subscriptionId: string,
): Promise<Subscription | undefined> {
  const { rows } = await database.query<Subscription>(
    `SELECT email, consumers.display_name AS consumer_name, teams.name AS team_name, timezone,
       (SELECT max(last_sync_at) FROM devices
        WHERE devices.consumer_id = consumers.id AND devices.deleted_at IS NULL) AS last_sync_at
     FROM missed_item_subscriptions AS subscription
     JOIN profiles ON profiles.id = subscription.profile_id
     JOIN consumers ON consumers.id = subscription.consumer_id
     JOIN teams ON teams.id = consumers.team_id
     WHERE subscription.id = $1
     FOR UPDATE OF subscription SKIP LOCKED`,
    [subscriptionId],
  );
  return rows[0];
}

export async function updateRetryTime(
  database: Database,
  subscriptionId: string,
  retryAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE missed_item_subscriptions SET retry_at = $2 WHERE id = $1',
    [subscriptionId, retryAt],
  );
}

export async function insertDeliveries(
  database: Database,
  items: MissedItem[],
): Promise<void> {
  await database.query(
    `INSERT INTO missed_item_deliveries
     SELECT * FROM json_populate_recordset(NULL::missed_item_deliveries, $1)`,
    [JSON.stringify(items)],
  );
}

export async function deleteDeliveries(
  database: Database,
  items: MissedItem[],
): Promise<void> {
  await database.query(
    `DELETE FROM missed_item_deliveries WHERE (subscription_id, list_item_id, local_date) IN (
       SELECT subscription_id, list_item_id, local_date
       FROM json_populate_recordset(NULL::missed_item_deliveries, $1)
     )`,
    [JSON.stringify(items)],
  );
}

export async function deleteDeliveriesBefore(
  database: Database,
  cutoffTime: Date,
): Promise<void> {
  await database.query(
    'DELETE FROM missed_item_deliveries WHERE local_date < $1',
    [cutoffTime],
  );
}
