import { isAxiosError } from 'axios';
import type { ApiSchemas } from '../../domain/types';

export type RequestErrorCode =
  | ApiSchemas['ErrorCode']
  | 'unreachable'
  | 'timeout'
  | 'unexpected_response'
  | 'storage_full'
  | 'transfer_failed';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Converts an axios error. Any other error is a bug and is returned unchanged. */
export function convertToRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error)) {
    return error;
  }
  if (!error.response) {
    return new RequestError(
      error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable',
      error.message,
    );
  }
  // A proxy or a captive portal answers without the API's error shape.
  const apiError = error.response.data?.error;
  return apiError?.code
    ? new RequestError(
        apiError.code,
        apiError.message,
        apiError.retry_after_seconds,
      )
    : new RequestError('unexpected_response', error.message);
}
