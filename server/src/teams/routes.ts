import { deleteTeam } from '../accountDeletion/queries.js';
import { authenticateAccount } from '../auth/callers.js';
import { runTransaction } from '../database/transaction.js';
import { defineRoute } from '../http/route.js';
import { beginTeamWrite } from '../sync/teamWrites.js';
import { ALL_ROLES, assertRole, runMemberWrite } from './access.js';
import {
  addMember,
  changeRole,
  removeMember,
  transferOwnership,
} from './members.js';
import { insertTeam, updateTeamName } from './queries.js';
import {
  memberParamsSchema,
  memberUpdateSchema,
  newOwnerSchema,
  newTeamSchema,
  teamParamsSchema,
  teamUpdateSchema,
} from './schemas.js';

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

  defineRoute({
    method: 'patch',
    path: '/teams/:team_id',
    summary: 'Rename a team',
    authenticate: authenticateAccount,
    params: teamParamsSchema,
    body: teamUpdateSchema,
    handle({ caller, params, body }, services) {
      return runMemberWrite(
        services,
        caller,
        params.team_id,
        ['owner'],
        write => updateTeamName(write, body.name),
      );
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/teams/:team_id',
    summary: 'Delete a team with all its rows, and revoke its devices',
    authenticate: authenticateAccount,
    params: teamParamsSchema,
    handle({ caller, params }, services) {
      return runMemberWrite(
        services,
        caller,
        params.team_id,
        ['owner'],
        deleteTeam,
      );
    },
  }),

  defineRoute({
    method: 'put',
    path: '/teams/:team_id/owner',
    summary: 'Transfer a team to another of its members',
    authenticate: authenticateAccount,
    params: teamParamsSchema,
    body: newOwnerSchema,
    handle({ caller, params, body }, services) {
      return runMemberWrite(
        services,
        caller,
        params.team_id,
        ['owner'],
        write => transferOwnership(write, caller.profileId, body.profile_id),
      );
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/teams/:team_id/members/:profile_id',
    summary: "Change a member's role",
    authenticate: authenticateAccount,
    params: memberParamsSchema,
    body: memberUpdateSchema,
    handle({ caller, params, body }, services) {
      return runMemberWrite(
        services,
        caller,
        params.team_id,
        ['owner'],
        write => changeRole(write, params.profile_id, body.role),
      );
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/teams/:team_id/members/:profile_id',
    summary: 'Remove a member, or leave a team',
    authenticate: authenticateAccount,
    params: memberParamsSchema,
    handle({ caller, params }, services) {
      const isLeaving = params.profile_id === caller.profileId;
      return runMemberWrite(
        services,
        caller,
        params.team_id,
        isLeaving ? ALL_ROLES : ['owner'],
        write => removeMember(write, params.profile_id),
      );
    },
  }),
];
