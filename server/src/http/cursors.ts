import type { z } from 'zod';
import { ApiError } from './errors.js';

export function encodeCursor(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Cursor>(
  schema: z.ZodType<Cursor>,
  cursor: string,
): Cursor {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      'invalid_request',
      'cursor was not issued by this server',
    );
  }
}
