import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../http/fields.js';
import { ROW_SCHEMAS } from '../sync/rows.js';

const MAX_PAGE_SIZE = 1000;

export const historyFilterSchema = z
  .object({
    team_id: idSchema,
    consumer_id: idSchema.optional(),
    from: dateSchema.optional(),
    to: dateSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['from'],
    message: 'must not be later than to',
  });

export const historyQuerySchema = historyFilterSchema.safeExtend({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export const historyCursorSchema = z.object({
  local_date: dateSchema,
  completed_at: timestampSchema,
  id: idSchema,
});

const historyEntrySchema = z
  .object({
    ...ROW_SCHEMAS.completions.shape,
    title: z.string(),
    image_ref: z.string(),
    category: z.string().nullable(),
    recorded_by_name: z.string().nullable(),
  })
  .meta({ id: 'HistoryEntry' });

export const historyPageSchema = z
  .object({
    entries: z.array(historyEntrySchema),
    next_cursor: z.string().nullable(),
  })
  .meta({ id: 'HistoryPage' });

export type HistoryFilter = z.infer<typeof historyFilterSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type HistoryCursor = z.infer<typeof historyCursorSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
