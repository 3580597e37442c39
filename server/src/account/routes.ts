import { authenticateAccount } from '../auth/callers.js';
import { profileSchema } from '../auth/schemas.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { beginAccountWrites } from '../teams/members.js';
import { markMembershipChanged, updateDisplayName } from './queries.js';
import { accountUpdateSchema } from './schemas.js';

export const accountRoutes = [
  defineRoute({
    method: 'patch',
    path: '/account',
    summary: 'Change the name that other members see',
    authenticate: authenticateAccount,
    body: accountUpdateSchema,
    result: profileSchema,
    handle({ caller: { profileId }, body }, { pool, clock }) {
      return runTransaction(pool, async database => {
        const writes = await beginAccountWrites(
          database,
          profileId,
          clock.getTime(),
        );
        for (const write of writes) {
          await markMembershipChanged(write, profileId);
        }
        return updateDisplayName(database, profileId, body.display_name);
      });
    },
  }),
];
