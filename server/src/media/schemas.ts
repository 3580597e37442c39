import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/fields.js';
import { MAX_FILE_NAME_LENGTH, MAX_RESERVED_REFS } from '../limits.js';

const uploadRefSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}\.[a-z0-9]{1,8}$/)
  .describe('`<uuid>.<extension>`, made on the device');

const mediaKindSchema = z
  .enum(['picture', 'audio', 'video', 'document'])
  .meta({ id: 'MediaKind' });

export const mediaParamsSchema = z.object({ ref: uploadRefSchema });

export const uploadQuerySchema = z.object({
  ref: uploadRefSchema,
  team_id: idSchema,
  kind: mediaKindSchema,
});

export const mediaMetadataSchema = z
  .object({
    ref: uploadRefSchema,
    kind: mediaKindSchema,
    byte_count: z.int(),
    sha256: z.string().describe('Of the stored file, in hexadecimal'),
    duration_seconds: z.number().nullable(),
  })
  .meta({ id: 'MediaMetadata' });

/** The file of a message or a resource, with what a phone shows before downloading it. */
export const attachmentSchema = z
  .object({
    ref: uploadRefSchema,
    kind: mediaKindSchema,
    name: createTextSchema(MAX_FILE_NAME_LENGTH).min(1),
    byte_count: z.int().min(1),
    duration_seconds: z.number().min(0).nullable(),
  })
  .meta({ id: 'Attachment' });

export const reservationSchema = z.object({
  refs: z.array(uploadRefSchema).max(MAX_RESERVED_REFS),
});

export const reservationResultSchema = z.object({
  missing_refs: z.array(uploadRefSchema),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type MediaKind = z.infer<typeof mediaKindSchema>;
export type UploadQuery = z.infer<typeof uploadQuerySchema>;
export type MediaMetadata = z.infer<typeof mediaMetadataSchema>;
