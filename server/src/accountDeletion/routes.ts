import { authenticateAccount } from '../auth/callers.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { markProfileForDeletion } from './queries.js';
import { revokeAccountAccess } from './revocation.js';

export const accountDeletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/account',
    summary:
      'End all access of the account and to the teams that it owns, and schedule their deletion',
    authenticate: authenticateAccount,
    handle({ caller }, { pool, clock }) {
      return runTransaction(pool, async database => {
        await revokeAccountAccess(database, caller.profileId, clock.getTime());
        await markProfileForDeletion(
          database,
          caller.profileId,
          clock.getTime(),
        );
      });
    },
  }),
];
