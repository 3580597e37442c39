import { z } from 'zod';
import { errorCodeSchema } from '../http/errors.js';
import { idSchema, timestampSchema } from '../http/fields.js';
import {
  MAX_BATCH_ENTRIES,
  MAX_ITEMS_PER_LIST,
  MAX_RECENT_MOVES,
} from '../limits.js';
import { FIELD_SCHEMAS } from '../sync/rows.js';
import { teamVersionsSchema } from '../sync/schemas.js';

const entryShape = {
  id: idSchema,
  team_id: idSchema,
  row_id: idSchema,
  updated_at: timestampSchema,
};
const emptyPayloadSchema = z.object({});

function createEntrySchema<
  Table extends string,
  Operation extends string,
  Payload extends z.ZodType,
>(
  table: Table,
  operation: Operation,
  payload: Payload,
): z.ZodObject<
  typeof entryShape & {
    table: z.ZodLiteral<Table>;
    operation: z.ZodLiteral<Operation>;
    payload: Payload;
  }
> {
  return z.object({
    ...entryShape,
    table: z.literal(table),
    operation: z.literal(operation),
    payload,
  });
}

const {
  absences,
  completions,
  consumers,
  list_items,
  messages,
  resources,
  schedule_exceptions,
  tasks,
} = FIELD_SCHEMAS;

const moveShape = {
  consumer_id: idSchema.describe('The consumer who receives the item'),
  known_move_ids: z
    .array(idSchema)
    .max(MAX_RECENT_MOVES)
    .describe("The item's recent_moves in the author's local copy"),
  ignores_absence: z
    .boolean()
    .describe(
      'True for an Undo, which may return an item to an absent consumer',
    ),
};

const moveSchema = z.union([
  z.object({
    ...moveShape,
    scope: z.literal('day'),
    day_timestamp: timestampSchema.describe(
      "The move applies to each consumer's local date at this time",
    ),
  }),
  z.object({
    ...moveShape,
    scope: z.literal('permanent'),
    position: list_items.shape.position,
  }),
]);

export const outboxEntrySchema = z
  .union([
    createEntrySchema('completions', 'create', completions),
    // The payload names the Done to remove, so that an Undo never removes one that its author had not seen.
    createEntrySchema(
      'completions',
      'delete',
      completions.pick({ device_id: true, completed_at: true }),
    ),
    createEntrySchema('list_items', 'create', list_items),
    createEntrySchema(
      'list_items',
      'update',
      list_items.omit({ consumer_id: true, position: true }).partial(),
    ),
    createEntrySchema('list_items', 'delete', emptyPayloadSchema),
    createEntrySchema('list_items', 'move', moveSchema),
    // The row_id of a reorder is the consumer's id.
    createEntrySchema(
      'list_items',
      'reorder',
      z.object({ ordered_ids: z.array(idSchema).max(MAX_ITEMS_PER_LIST) }),
    ),
    createEntrySchema('schedule_exceptions', 'create', schedule_exceptions),
    createEntrySchema('schedule_exceptions', 'delete', emptyPayloadSchema),
    createEntrySchema('absences', 'create', absences),
    createEntrySchema('absences', 'delete', emptyPayloadSchema),
    createEntrySchema('tasks', 'create', tasks),
    createEntrySchema(
      'tasks',
      'update',
      tasks.omit({ source: true, builtin_key: true }).partial(),
    ).extend({
      replaced_steps: tasks.shape.steps
        .optional()
        .describe(
          "The steps in the author's local copy. The entry is rejected with steps_changed when the task has others",
        ),
    }),
    createEntrySchema('tasks', 'delete', emptyPayloadSchema),
    createEntrySchema('consumers', 'create', consumers),
    createEntrySchema('consumers', 'update', consumers.partial()),
    createEntrySchema('consumers', 'delete', emptyPayloadSchema),
    createEntrySchema(
      'messages',
      'create',
      messages.refine(
        ({ body, attachment }) => body !== '' || attachment !== null,
        'body or attachment is required',
      ),
    ),
    createEntrySchema('messages', 'delete', emptyPayloadSchema),
    createEntrySchema('resources', 'create', resources),
    createEntrySchema('resources', 'update', resources.partial()),
    createEntrySchema('resources', 'delete', emptyPayloadSchema),
  ])
  .meta({ id: 'OutboxEntry' });

const malformedEntrySchema = z
  .object({ id: idSchema })
  .describe(
    'Any other entry is rejected with invalid_request, without failing the batch',
  );

// Compiled, because a batch can have 10,000 fields.
export const outboxBatchSchema = z.compile(
  z.object({
    installation_id: idSchema,
    // readonly() keeps OutboxEntry a named component: the generator flattens a bare nested union.
    entries: z
      .array(z.union([outboxEntrySchema.readonly(), malformedEntrySchema]))
      .max(MAX_BATCH_ENTRIES),
  }),
  { strict: true },
);

const entryResultSchema = z
  .object({
    entry_id: idSchema,
    status: z.enum(['applied', 'duplicate', 'stale', 'rejected']),
    error_code: errorCodeSchema.optional(),
  })
  .meta({ id: 'OutboxResult' });

export const outboxResponseSchema = z
  .object({
    results: z.array(entryResultSchema),
    team_versions: teamVersionsSchema.describe(
      'The version of each team that contains the applied entries',
    ),
  })
  .meta({ id: 'OutboxResponse' });

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type EntryOf<
  Table extends OutboxEntry['table'],
  Operation = 'create' | 'update' | 'delete',
> = Extract<OutboxEntry, { table: Table; operation: Operation }>;
export type OutboxBatch = z.infer<typeof outboxBatchSchema>;
export type EntryResult = z.infer<typeof entryResultSchema>;
export type EntryStatus = EntryResult['status'];
export type OutboxResponse = z.infer<typeof outboxResponseSchema>;
