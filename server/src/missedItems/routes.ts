import { authenticateAccount } from '../auth/callers.js';
import { defineRoute } from '../http/route.js';
import { ALL_ROLES, assertConsumerRole } from '../teams/access.js';
import {
  deleteSubscription,
  insertSubscription,
  listSubscribedConsumerIds,
} from './queries.js';
import { subscriptionListSchema, subscriptionParamsSchema } from './schemas.js';

export const missedItemRoutes = [
  defineRoute({
    method: 'get',
    path: '/missed-item-subscriptions',
    summary: 'List the consumers whose missed items are e-mailed to the caller',
    authenticate: authenticateAccount,
    result: subscriptionListSchema,
    async handle({ caller }, { pool }) {
      return {
        consumer_ids: await listSubscribedConsumerIds(pool, caller.profileId),
      };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/missed-item-subscriptions/:consumer_id',
    summary:
      "E-mail the caller when a consumer's timed item has no completion 30 minutes after its time",
    authenticate: authenticateAccount,
    params: subscriptionParamsSchema,
    async handle({ caller, params }, { pool, clock }) {
      await assertConsumerRole(pool, caller, params.consumer_id, ALL_ROLES);
      await insertSubscription(
        pool,
        caller.profileId,
        params.consumer_id,
        clock.getTime(),
      );
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/missed-item-subscriptions/:consumer_id',
    summary: "Stop e-mailing the caller about a consumer's missed items",
    authenticate: authenticateAccount,
    params: subscriptionParamsSchema,
    handle({ caller, params }, { pool }) {
      return deleteSubscription(pool, caller.profileId, params.consumer_id);
    },
  }),
];
