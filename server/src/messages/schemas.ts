import { z } from 'zod';
import { idSchema } from '../http/fields.js';
import { ROW_SCHEMAS } from '../sync/rows.js';

export const messageQuerySchema = z.object({
  team_id: idSchema,
  before_sequence: z.coerce.number().int().min(1).optional(),
});

export const messagePageSchema = z.object({
  messages: z
    .array(ROW_SCHEMAS.messages)
    .describe(
      'Consecutive sequences, including tombstones. The thread starts at sequence 1',
    ),
});

export type MessageQuery = z.infer<typeof messageQuerySchema>;
