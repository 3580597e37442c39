import { ApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimits.js';
import { defineRoute } from '../http/route.js';
import { renderHtml } from '../mail/template.js';
import { authenticateCaller } from './callers.js';
import { buildSignInPage } from './content.js';
import { parseEmail } from './email.js';
import { redeemSignInProof, sendSignInLink } from './links.js';
import { findOrCreateProfile, isCaregiverOfConsumer } from './queries.js';
import {
  caregiverCheckSchema,
  linkRequestSchema,
  linkTokenSchema,
  sessionSchema,
  signInProofSchema,
  signOutQuerySchema,
} from './schemas.js';
import { createSession } from './sessions.js';
import { signOutCaller } from './signOut.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/link',
    summary: 'E-mail a one-time sign-in link and code',
    body: linkRequestSchema,
    async handle({ body, request }, services) {
      const email = parseEmail(body.email);
      await consumeRateLimit(services.pool, {
        name: 'link_requests_per_ip',
        key: request.ip,
      });
      await consumeRateLimit(services.pool, {
        name: 'link_requests_per_email',
        key: email,
      });
      await sendSignInLink(services, email);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/sign-in',
    summary: 'Show the landing page of a sign-in link without redeeming it',
    query: linkTokenSchema,
    responseContentType: 'text/html',
    async handle({ query, response }) {
      response.send(renderHtml(buildSignInPage(query.token)));
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a link token or code for a session token',
    body: signInProofSchema,
    result: sessionSchema,
    async handle({ body, request }, services) {
      const { pool, clock } = services;
      const email = await redeemSignInProof(services, body, request.ip);
      const profile = await findOrCreateProfile(pool, email, clock.getTime());
      return {
        token: await createSession(pool, profile.id, clock.getTime()),
        profile,
      };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/verify-caregiver',
    summary:
      "Check that a link token or code belongs to one of a person's caregivers, without creating a session",
    body: caregiverCheckSchema,
    async handle({ body, request }, services) {
      const email = await redeemSignInProof(services, body.proof, request.ip);
      if (
        !(await isCaregiverOfConsumer(services.pool, email, body.consumer_id))
      ) {
        throw new ApiError(
          'forbidden',
          `account cannot edit consumer ${body.consumer_id}`,
        );
      }
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out, and remove the phone from the people who use it',
    authenticate: authenticateCaller,
    query: signOutQuerySchema,
    handle({ caller, query }, services) {
      return signOutCaller(services, caller, query.installation_id);
    },
  }),
];
