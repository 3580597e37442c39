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
  // Only the cursor of a paired device has a snapshot hash.
  hash: z.string().optional(),
});

const rowsSchema = z
  .object({
    teams: z.array(ROW_SCHEMAS.teams),
    memberships: z.array(ROW_SCHEMAS.memberships),
    consumers: z.array(ROW_SCHEMAS.consumers),
    devices: z.array(ROW_SCHEMAS.devices),
    tasks: z.array(ROW_SCHEMAS.tasks),
    list_items: z.array(ROW_SCHEMAS.list_items),
    schedule_exceptions: z.array(ROW_SCHEMAS.schedule_exceptions),
    absences: z.array(ROW_SCHEMAS.absences),
    completions: z.array(ROW_SCHEMAS.completions),
    messages: z.array(ROW_SCHEMAS.messages),
    resources: z.array(ROW_SCHEMAS.resources),
  })
  .partial();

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
    rows: rowsSchema,
  })
  .meta({ id: 'SyncPage' });

export type SyncCursor = z.infer<typeof syncCursorSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
