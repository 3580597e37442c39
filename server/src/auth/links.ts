import type { Database } from '../database/pool.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { limitFailures } from '../http/rateLimits.js';
import { deliverMail } from '../mail/delivery.js';
import type { Services } from '../services.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { buildSignInMail, LINK_LIFETIME_MINUTES } from './content.js';
import { parseEmail } from './email.js';
import {
  insertSignInLink,
  lockLinkByCode,
  lockLinkByToken,
  markLinkUsed,
  type SignInLink,
} from './queries.js';
import { SIGN_IN_CODE_DIGITS, type SignInProof } from './schemas.js';
import { generateCode, generateToken, hashSecret } from './secrets.js';

export async function sendSignInLink(
  services: Services,
  email: string,
): Promise<void> {
  const token = generateToken();
  const code = generateCode(SIGN_IN_CODE_DIGITS);
  await insertSignInLink(services.pool, {
    tokenHash: hashSecret(token),
    codeHash: hashSecret(code),
    email,
    expiresAt: addMilliseconds(
      services.clock.getTime(),
      LINK_LIFETIME_MINUTES * MINUTE_MS,
    ),
  });
  const url = `${services.config.PUBLIC_URL}/sign-in?token=${token}`;
  await deliverMail(services, email, buildSignInMail(url, code));
}

/** Throws unless the one-time link or code exists, is unused and has not expired. */
export function assertRedeemable<
  Secret extends { expires_at: string; used_at: string | null },
>(
  secret: Secret | undefined,
  kind: 'link' | 'code',
  now: Date,
): asserts secret is Secret {
  if (!secret) {
    throw new ApiError(`${kind}_invalid`, `${kind} is unknown`);
  }
  if (secret.used_at) {
    throw new ApiError(`${kind}_used`, `${kind} was used at ${secret.used_at}`);
  }
  if (new Date(secret.expires_at) <= now) {
    throw new ApiError(
      `${kind}_expired`,
      `${kind} expired at ${secret.expires_at}`,
    );
  }
}

function redeemLink(
  { pool, clock }: Services,
  kind: 'link' | 'code',
  lockLink: (database: Database) => Promise<SignInLink | undefined>,
): Promise<string> {
  return runTransaction(pool, async database => {
    const link = await lockLink(database);
    assertRedeemable(link, kind, clock.getTime());
    await markLinkUsed(database, link.token_hash, clock.getTime());
    return link.email;
  });
}

/** Marks the link as used and returns the e-mail address that it proves. */
export function redeemSignInProof(
  services: Services,
  proof: SignInProof,
  ipAddress: string | undefined,
): Promise<string> {
  return limitFailures(
    services.pool,
    { name: 'sign_in_failures_per_ip', key: ipAddress },
    () => {
      if ('token' in proof) {
        return redeemLink(services, 'link', database =>
          lockLinkByToken(database, hashSecret(proof.token)),
        );
      }
      const email = parseEmail(proof.email);
      return limitFailures(
        services.pool,
        { name: 'sign_in_failures_per_email', key: email },
        () =>
          redeemLink(services, 'code', database =>
            lockLinkByCode(database, email, hashSecret(proof.code)),
          ),
      );
    },
  );
}
