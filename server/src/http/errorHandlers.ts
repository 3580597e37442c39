import type { NextFunction, Request, Response } from 'express';
import { ApiError } from './errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

// Errors of Express and its body parser have a numeric `status`, and those of PostgreSQL a `code`.
function convertToApiError(
  error: Error & { status?: number; code?: string },
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(
      'not_found',
      'a referenced row was deleted during the request',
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

export function handleError(
  error: Error,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, retryAfterSeconds } = convertToApiError(error);
  if (code === 'internal_error') {
    // Only the stack is logged: the other properties of a database error hold row values.
    request.log.error({ stack: error.stack }, 'request failed');
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response
    .status(status)
    .json({ error: { code, message, retry_after_seconds: retryAfterSeconds } });
}
