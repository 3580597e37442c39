import { authenticateAccount } from '../auth/callers.js';
import { defineRoute } from '../http/route.js';
import { ALL_ROLES, assertRole } from '../teams/access.js';
import { selectMessagePage } from './queries.js';
import { messagePageSchema, messageQuerySchema } from './schemas.js';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/messages',
    summary: "List a page of a team's messages, newest first",
    authenticate: authenticateAccount,
    query: messageQuerySchema,
    result: messagePageSchema,
    async handle({ caller, query }, { pool }) {
      await assertRole(pool, caller, query.team_id, ALL_ROLES);
      return { messages: await selectMessagePage(pool, query) };
    },
  }),
];
