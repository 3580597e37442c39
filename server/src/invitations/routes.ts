import { authenticateAccount } from '../auth/callers.js';
import { parseEmail } from '../auth/email.js';
import { findProfileId } from '../auth/queries.js';
import { linkTokenSchema, sessionSchema } from '../auth/schemas.js';
import { defineRoute } from '../http/route.js';
import { renderHtml } from '../mail/template.js';
import { assertRole, EDITOR_ROLES } from '../teams/access.js';
import { teamParamsSchema } from '../teams/schemas.js';
import { buildFaultPage, buildInvitationPage } from './content.js';
import {
  findInvitationByToken,
  listReceivedInvitations,
  listSentInvitations,
} from './queries.js';
import {
  acceptInvitation,
  cancelInvitation,
  signUpInvitee,
} from './redemption.js';
import {
  invitationListSchema,
  invitationParamsSchema,
  invitationPreviewSchema,
  newInvitationSchema,
  signUpSchema,
} from './schemas.js';
import { sendInvitation } from './sending.js';
import { assertAcceptable, findInvitationFault } from './validity.js';

export const invitationRoutes = [
  defineRoute({
    method: 'post',
    path: '/teams/:team_id/invitations',
    summary:
      'E-mail an invitation. Repeating the request resends and renews it',
    authenticate: authenticateAccount,
    params: teamParamsSchema,
    body: newInvitationSchema,
    handle({ caller, params, body }, services) {
      return sendInvitation(services, caller, params.team_id, {
        email: parseEmail(body.email),
        role: body.role,
      });
    },
  }),

  defineRoute({
    method: 'get',
    path: '/teams/:team_id/invitations',
    summary: "List a team's pending and expired invitations",
    authenticate: authenticateAccount,
    params: teamParamsSchema,
    result: invitationListSchema,
    async handle({ caller, params }, { pool }) {
      await assertRole(pool, caller, params.team_id, EDITOR_ROLES);
      return { invitations: await listSentInvitations(pool, params.team_id) };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/invitations',
    summary: 'List the invitations that the caller can accept',
    authenticate: authenticateAccount,
    result: invitationListSchema,
    async handle({ caller }, { pool, clock }) {
      return {
        invitations: await listReceivedInvitations(
          pool,
          caller.profileId,
          clock.getTime(),
        ),
      };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/invitation',
    summary: 'Show the landing page of an invitation link without redeeming it',
    query: linkTokenSchema,
    responseContentType: 'text/html',
    async handle({ query, response }, { pool, clock }) {
      const invitation = await findInvitationByToken(pool, query.token);
      const fault = findInvitationFault(invitation, clock.getTime());
      response.send(
        renderHtml(
          fault ? buildFaultPage(fault) : buildInvitationPage(query.token),
        ),
      );
    },
  }),

  defineRoute({
    method: 'post',
    path: '/invitations/preview',
    summary: 'Read the invitation of a link token without redeeming it',
    body: linkTokenSchema,
    result: invitationPreviewSchema,
    async handle({ body }, { pool, clock }) {
      const invitation = await findInvitationByToken(pool, body.token);
      assertAcceptable(invitation, clock.getTime());
      const profileId = await findProfileId(pool, invitation.email);
      return { invitation, has_account: profileId !== undefined };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/invitations/sign-up',
    summary:
      'Exchange a link token for a new account that is a member of the team',
    body: signUpSchema,
    result: sessionSchema,
    handle({ body }, services) {
      return signUpInvitee(services, body);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/invitations/:invitation_id/accept',
    summary: "Accept an invitation to the caller's address",
    authenticate: authenticateAccount,
    params: invitationParamsSchema,
    handle({ caller, params }, services) {
      return acceptInvitation(services, caller, params.invitation_id);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/invitations/:invitation_id',
    summary: 'Cancel or decline an invitation',
    authenticate: authenticateAccount,
    params: invitationParamsSchema,
    handle({ caller, params }, services) {
      return cancelInvitation(services, caller, params.invitation_id);
    },
  }),
];
