import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_email: 400,
  range_too_large: 400,
  link_invalid: 400,
  link_expired: 410,
  link_used: 410,
  code_invalid: 400,
  code_expired: 410,
  code_used: 410,
  invitation_invalid: 400,
  invitation_expired: 410,
  invitation_used: 410,
  invitation_cancelled: 410,
  account_exists: 409,
  already_member: 409,
  owner_required: 409,
  unauthenticated: 401,
  forbidden: 403,
  access_revoked: 403,
  not_found: 404,
  too_many_items: 409,
  consumer_absent: 409,
  day_ended: 409,
  item_completed: 409,
  steps_changed: 409,
  too_many_teams: 409,
  too_many_consumers: 409,
  too_many_tasks: 409,
  too_many_resources: 409,
  media_quota_exceeded: 409,
  payload_too_large: 413,
  picture_too_large: 413,
  audio_too_large: 413,
  video_too_large: 413,
  document_too_large: 413,
  range_not_satisfiable: 416,
  audio_too_long: 422,
  video_too_long: 422,
  media_invalid: 422,
  media_missing: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  not_ready: 503,
} as const;

type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string(),
      retry_after_seconds: z.int().optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}
