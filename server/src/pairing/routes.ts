import { authenticateAccount } from '../auth/callers.js';
import { consumeRateLimit, limitFailures } from '../http/rateLimits.js';
import { defineRoute } from '../http/route.js';
import { assertConsumerRole, EDITOR_ROLES } from '../teams/access.js';
import {
  CODE_LIFETIME_SECONDS,
  issuePairingCode,
  redeemPairingCode,
} from './codes.js';
import {
  deviceSessionSchema,
  pairingCodeSchema,
  pairingRequestSchema,
  redemptionSchema,
} from './schemas.js';

export const pairingRoutes = [
  defineRoute({
    method: 'post',
    path: '/pairing',
    summary: 'Issue a one-time pairing code for a consumer',
    authenticate: authenticateAccount,
    body: pairingRequestSchema,
    result: pairingCodeSchema,
    async handle({ caller, body }, services) {
      await assertConsumerRole(
        services.pool,
        caller,
        body.consumer_id,
        EDITOR_ROLES,
      );
      await consumeRateLimit(services.pool, {
        name: 'pairing_codes_per_account',
        key: caller.profileId,
      });
      return {
        code: await issuePairingCode(
          services,
          body.consumer_id,
          caller.profileId,
        ),
        expires_in_seconds: CODE_LIFETIME_SECONDS,
      };
    },
  }),

  defineRoute({
    method: 'post',
    path: '/pairing/redeem',
    summary: 'Exchange a pairing code for a device token',
    body: redemptionSchema,
    result: deviceSessionSchema,
    handle({ body, request }, services) {
      return limitFailures(
        services.pool,
        { name: 'pairing_failures_per_ip', key: request.ip },
        () => redeemPairingCode(services, body),
      );
    },
  }),
];
