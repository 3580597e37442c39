import { z } from 'zod';
import { idSchema } from '../http/fields.js';
import { ROW_SCHEMAS } from './rows.js';

const MAX_TIMEOUT_SECONDS = 25;

export const syncQuerySchema = z.object({
  since: z.string().optional(),
  timeout_seconds: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_TIMEOUT_SECONDS)
    .default(0),
});

export const teamVersionsSchema = z.record(idSchema, z.int().min(0));

export const syncCursorSchema = z.object({
  epoch: idSchema,
  versions: teamVersionsSchema,
  // Only the cursor of a paired device has the hash of its scope.
  hash: z.string().optional(),
});

// Compared with an object for each row, this compresses to half the size and parses in half the time.
function createColumnsSchema(rowSchema: z.ZodObject): z.ZodType {
  const columns = Object.entries(rowSchema.shape).map(([name, schema]) => [
    name,
    z.array(schema),
  ]);
  return z
    .object(Object.fromEntries(columns))
    .meta({ id: `${rowSchema.meta()?.id}Columns` });
}

const tablesSchema = z
  .object(
    Object.fromEntries(
      Object.entries(ROW_SCHEMAS).map(([table, rowSchema]) => [
        table,
        z.array(createColumnsSchema(rowSchema)).optional(),
      ]),
    ),
  )
  .describe(
    'Each table that has rows, in blocks. A block has one array for each column. The values at one index are a row. An array of one value applies to every row',
  );

export const syncPageSchema = z
  .object({
    cursor: z.string(),
    has_more: z.boolean(),
    is_snapshot: z
      .boolean()
      .describe('This page and those that follow it replace the local copy'),
    team_versions: teamVersionsSchema.describe(
      'The version up to which each team has been sent',
    ),
    revoked_team_ids: z.array(idSchema),
    tables: tablesSchema,
  })
  .meta({ id: 'SyncPage' });

export type SyncCursor = z.infer<typeof syncCursorSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
