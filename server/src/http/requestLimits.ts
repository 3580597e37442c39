import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import { consumePoint } from './rateLimits.js';
import { getBearerToken } from './tokens.js';

const WINDOW_SECONDS = 60;

/** Counts in the memory of this process, so that neither a request nor a refusal adds a query. */
export function createRequestLimiter(config: Config): RequestHandler {
  const tokenLimiter = new RateLimiterMemory({
    keyPrefix: 'requests_per_token',
    points: config.REQUESTS_PER_MINUTE_PER_TOKEN,
    duration: WINDOW_SECONDS,
  });
  const addressLimiter = new RateLimiterMemory({
    keyPrefix: 'requests_per_ip',
    points: config.REQUESTS_PER_MINUTE_PER_IP,
    duration: WINDOW_SECONDS,
  });
  return async (request, _response, next) => {
    await consumePoint(addressLimiter, request.ip);
    const token = getBearerToken(request);
    if (token) {
      await consumePoint(tokenLimiter, token);
    }
    next();
  };
}
