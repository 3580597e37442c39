import { authenticateCaller } from '../auth/callers.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { applyBatch } from './batch.js';
import { outboxBatchSchema, outboxResponseSchema } from './schemas.js';

export const outboxRoutes = [
  defineRoute({
    method: 'post',
    path: '/outbox',
    summary: 'Apply queued changes in order, with one result per entry',
    authenticate: authenticateCaller,
    body: outboxBatchSchema,
    result: outboxResponseSchema,
    handle({ caller, body }, { pool, clock }) {
      return runTransaction(pool, database =>
        applyBatch(database, caller, body, clock.getTime()),
      );
    },
  }),
];
