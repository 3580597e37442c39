import { z } from 'zod';
import { ApiError } from '../http/errors.js';

const emailSchema = z.email().max(254);

/** Returns the address in lower case, without surrounding spaces. */
export function parseEmail(input: string): string {
  const result = emailSchema.safeParse(input.trim().toLowerCase());
  if (!result.success) {
    throw new ApiError('invalid_email', 'email is not a valid e-mail address');
  }
  return result.data;
}
