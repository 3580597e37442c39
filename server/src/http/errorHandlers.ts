import type { ErrorRequestHandler, Request } from 'express';
import { isTokenRevoked } from '../auth/queries.js';
import { hashSecret } from '../auth/secrets.js';
import { isMissingRowError } from '../database/results.js';
import type { Services } from '../services.js';
import { ApiError } from './errors.js';
import { getBearerToken } from './tokens.js';

/** True when the caller's account, or the team of a paired device, has been deleted. */
async function isCallerDeleted(
  { pool }: Services,
  request: Request,
): Promise<boolean> {
  const token = getBearerToken(request);
  // If this query fails too, the request's own error is the one to log.
  return token
    ? isTokenRevoked(pool, hashSecret(token)).catch(() => false)
    : false;
}

// Errors of Express and its body parser have a numeric `status`.
async function convertToApiError(
  services: Services,
  request: Request,
  error: Error & { status?: number },
): Promise<ApiError> {
  if (error instanceof ApiError) {
    return error;
  }
  if (isMissingRowError(error) && (await isCallerDeleted(services, request))) {
    return new ApiError(
      'access_revoked',
      'account or team was deleted during the request',
    );
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', error.message);
  }
  if (error.status && error.status < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'internal server error');
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError(
    'not_found',
    `no route for ${request.method} ${request.path}`,
  );
}

export function createErrorHandler(services: Services): ErrorRequestHandler {
  return async (error, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, retryAfterSeconds } =
      await convertToApiError(services, request, error);
    if (code === 'internal_error') {
      // Only the stack is logged: the other properties of a database error hold row values.
      request.log.error({ stack: error.stack }, 'request failed');
    }
    if (retryAfterSeconds) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).json({
      error: { code, message, retry_after_seconds: retryAfterSeconds },
    });
  };
}
