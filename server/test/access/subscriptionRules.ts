import { ACCOUNTS, MEMBERS } from './fixture.js';

function getSubscriptionPath(consumer) {
  return `/missed-item-subscriptions/${consumer.id}`;
}

export const SUBSCRIPTION_RULES = {
  'put /missed-item-subscriptions/:consumer_id': [
    {
      action: 'subscribe',
      allowed: MEMBERS,
      send: ({ api }, { consumer }) => api.put(getSubscriptionPath(consumer)),
    },
  ],
  'get /missed-item-subscriptions': [
    {
      action: "list the coach's subscription",
      allowed: ['coach'],
      async prepare({ callers, consumer }) {
        await callers.coach.api.put(getSubscriptionPath(consumer)).expect(204);
      },
      send: ({ api }) => api.get('/missed-item-subscriptions'),
      isGranted: ({ body }) => body.consumer_ids.length > 0,
    },
  ],
  'delete /missed-item-subscriptions/:consumer_id': [
    {
      action: 'unsubscribe',
      allowed: ACCOUNTS,
      send: ({ api }, { consumer }) =>
        api.delete(getSubscriptionPath(consumer)),
    },
  ],
};
