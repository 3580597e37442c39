import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Date arithmetic near year 9999 would produce dates that are not YYYY-MM-DD.
function hasSupportedYear(date: string): boolean {
  return date >= '1900' && date < '3000';
}

/** Trimmed text that PostgreSQL can store in `text` and `jsonb`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'must be well-formed Unicode without NUL',
    );
}

/** A typed code. Spaces and hyphens are ignored. */
export function createCodeSchema(digitCount: number): z.ZodType<string> {
  return z
    .string()
    .transform(code => code.replace(/[\s\p{Dash}]/gu, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${digitCount}}$`)));
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, 'year must be from 1900 to 2999');
export const timeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasSupportedYear, 'year must be from 1900 to 2999');
export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'must be an IANA time zone');
