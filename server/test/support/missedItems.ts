import { beforeEach } from 'vitest';
import { missedItemsJob } from '../../src/missedItems/job.js';
import { createConsumer, createItem, createTeamOwner } from './clients.js';
import { clock, sentMails, services } from './testServer.js';

beforeEach(async () => {
  await services.pool.query('DELETE FROM missed_item_subscriptions');
});

export function subscribeToConsumer(client, consumer) {
  return client.api.put(`/missed-item-subscriptions/${consumer.id}`);
}

/** Creates a consumer in America/Chicago with an item at 10:00, and subscribes the owner. */
export async function createSubscribedTeam(itemFields, consumerFields) {
  const owner = await createTeamOwner();
  const consumer = await createConsumer(owner, consumerFields);
  const item = await createItem(owner, consumer, {
    daily_time: '10:00',
    ...itemFields,
  });
  await subscribeToConsumer(owner, consumer).expect(204);
  return { owner, consumer, item };
}

/** Runs the job at `timestamp`, and returns the e-mails that it sent. */
export async function runJobAt(timestamp) {
  clock.setTime(timestamp);
  sentMails.length = 0;
  await missedItemsJob.run(services);
  return [...sentMails];
}
