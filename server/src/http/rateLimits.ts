import type { Pool } from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { hashSecret } from '../auth/secrets.js';
import { ApiError } from './errors.js';

const WINDOW_SECONDS = 15 * 60;

/** The attempts allowed per key in one window. */
export const RATE_LIMITS = {
  invitations_per_account: 50,
  invitations_per_email: 5,
  uploads_per_caller: 1000,
  link_requests_per_email: 10,
  link_requests_per_ip: 100,
  sign_in_failures_per_email: 10,
  sign_in_failures_per_ip: 50,
  pairing_failures_per_ip: 10,
  pairing_codes_per_account: 200,
};

export interface RateLimit {
  name: keyof typeof RATE_LIMITS;
  key: string | undefined;
}

function createLimiter(pool: Pool, { name }: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATE_LIMITS[name],
    duration: WINDOW_SECONDS,
  });
}

// Keys are tokens, e-mail addresses and IP addresses, so only their hashes are stored.
function getStorageKey(key: string | undefined): string {
  return hashSecret(key ?? '');
}

export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string | undefined,
): Promise<void> {
  try {
    await limiter.consume(getStorageKey(key));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        'rate_limited',
        `${limiter.keyPrefix} exceeds the limit of ${limiter.points} in ${limiter.duration} seconds`,
        Math.ceil(error.msBeforeNext / 1000),
      );
    }
    throw error;
  }
}

export function consumeRateLimit(pool: Pool, limit: RateLimit): Promise<void> {
  return consumePoint(createLimiter(pool, limit), limit.key);
}

/** Counts `attempt` before it runs, so that parallel guesses are limited, and refunds a success. */
export async function limitFailures<Result>(
  pool: Pool,
  limit: RateLimit,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(pool, limit);
  const result = await attempt();
  await createLimiter(pool, limit).reward(getStorageKey(limit.key));
  return result;
}
