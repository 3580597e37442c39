import { authenticateAccount } from '../auth/callers.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { beginTeamWrite } from '../sync/teamWrites.js';
import { assertRole } from './access.js';
import { addMember } from './members.js';
import { insertTeam } from './queries.js';
import { newTeamSchema } from './schemas.js';

export const teamRoutes = [
  defineRoute({
    method: 'post',
    path: '/teams',
    summary:
      'Create a team that the caller owns. Repeating the request changes nothing',
    authenticate: authenticateAccount,
    body: newTeamSchema,
    async handle({ caller, body }, { pool, clock }) {
      await runTransaction(pool, async database => {
        if (await insertTeam(database, body, caller.profileId)) {
          const write = await beginTeamWrite(
            database,
            body.id,
            clock.getTime(),
          );
          await addMember(write, caller.profileId, 'owner');
        } else {
          await assertRole(database, caller, body.id, ['owner']);
        }
      });
    },
  }),
];
