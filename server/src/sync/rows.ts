import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  timeSchema,
  timestampSchema,
  timeZoneSchema,
} from '../http/fields.js';
import {
  MAX_MESSAGE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SPOKEN_TEXT_LENGTH,
  MAX_STEP_PROMPT_KEYS,
  MAX_STEPS_PER_TASK,
} from '../limits.js';
import { attachmentSchema } from '../media/schemas.js';
import { newTeamSchema, roleSchema } from '../teams/schemas.js';

const ageBandSchema = z.enum(['child', 'teen', 'adult', 'older_adult']);
const countSchema = z.int().min(0).max(1_000_000);
const keySchema = z.string().regex(/^[a-z0-9-]{1,100}$/);

const mediaRefSchema = z
  .string()
  .regex(/^(catalog:[a-z0-9_]{1,100}|[0-9a-f-]{36})\.[a-z0-9]{1,8}$/)
  .describe(
    '`catalog:<file name>` for bundled media, `<uuid>.<extension>` for an upload',
  );

const stepSchema = z
  .object({
    id: keySchema,
    text: createTextSchema(MAX_SPOKEN_TEXT_LENGTH),
    image_ref: mediaRefSchema.nullable(),
    audio_ref: mediaRefSchema.nullable(),
    video_ref: mediaRefSchema.nullable(),
  })
  .meta({ id: 'Step' });

/** The columns of each table that an Outbox entry may set. */
export const FIELD_SCHEMAS = {
  consumers: z.object({
    display_name: nameSchema,
    age_band: ageBandSchema,
    pin_hash: createTextSchema(200).min(1),
    timezone: timeZoneSchema,
    list_layout: z.enum(['whole_list', 'one_at_a_time']),
    voice: z.enum(['builtin', 'phone']),
    speech_rate: z.number().min(0.5).max(2),
  }),
  tasks: z.object({
    source: z.enum(['builtin', 'custom']),
    builtin_key: keySchema.nullable(),
    title: nameSchema,
    spoken_text: createTextSchema(MAX_SPOKEN_TEXT_LENGTH),
    category: keySchema.nullable(),
    age_bands: z.array(ageBandSchema).max(ageBandSchema.options.length),
    setting: z.enum(['home', 'work', 'school']),
    image_ref: mediaRefSchema,
    audio_ref: mediaRefSchema.nullable(),
    video_ref: mediaRefSchema.nullable(),
    steps: z.array(stepSchema).max(MAX_STEPS_PER_TASK),
  }),
  list_items: z.object({
    consumer_id: idSchema,
    task_id: idSchema,
    position: countSchema,
    daily_time: timeSchema.nullable(),
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).nullable(),
    on_date: dateSchema.nullable(),
    choosable: z.boolean(),
  }),
  schedule_exceptions: z.object({
    list_item_id: idSchema,
    consumer_id: idSchema,
    local_date: dateSchema,
    kind: z.enum(['include', 'exclude']),
  }),
  absences: z.object({ consumer_id: idSchema, local_date: dateSchema }),
  completions: z.object({
    list_item_id: idSchema,
    consumer_id: idSchema,
    task_id: idSchema,
    local_date: dateSchema,
    completed_at: timestampSchema,
    prompts: countSchema,
    step_prompts: z
      .record(keySchema, countSchema)
      .refine(
        prompts => Object.keys(prompts).length <= MAX_STEP_PROMPT_KEYS,
        `must have at most ${MAX_STEP_PROMPT_KEYS} keys`,
      ),
    overdue: z.boolean(),
    device_id: idSchema,
    source: z.enum(['consumer', 'caregiver']),
  }),
  messages: z.object({
    body: createTextSchema(MAX_MESSAGE_LENGTH),
    attachment: z.union([attachmentSchema, z.null()]),
  }),
  resources: z.object({
    title: nameSchema,
    note: createTextSchema(MAX_NOTE_LENGTH),
    file: z.union([attachmentSchema, z.null()]),
  }),
};

const baseRowSchema = z.object({
  id: idSchema,
  team_id: idSchema,
  updated_at: timestampSchema,
  deleted_at: timestampSchema.nullable(),
});

/** The columns of each table that `GET /sync` returns. */
export const ROW_SCHEMAS = {
  teams: newTeamSchema.extend({ owner_id: idSchema }).meta({ id: 'Team' }),
  memberships: baseRowSchema
    .extend({
      profile_id: idSchema,
      role: roleSchema,
      display_name: z.string(),
      email: z.string(),
    })
    .meta({ id: 'Membership' }),
  consumers: baseRowSchema
    .extend({
      ...FIELD_SCHEMAS.consumers.shape,
      pin_hash: z.string().nullable().describe('null for a viewer'),
      list_version: z.int(),
    })
    .meta({ id: 'Consumer' }),
  devices: baseRowSchema
    .extend({
      consumer_id: idSchema,
      installation_id: idSchema,
      profile_id: idSchema.nullable().describe('null for a paired device'),
      name: z.string(),
      notifications_enabled: z.boolean(),
      exact_alarms_enabled: z.boolean(),
      storage_full: z.boolean(),
      alerts_end_date: dateSchema.nullable(),
      list_version: z.int(),
      last_sync_at: timestampSchema,
    })
    .meta({ id: 'Device' }),
  tasks: baseRowSchema
    .extend({
      ...FIELD_SCHEMAS.tasks.shape,
      created_by_device_id: idSchema.nullable(),
    })
    .meta({ id: 'Task' }),
  list_items: baseRowSchema
    .extend({
      ...FIELD_SCHEMAS.list_items.shape,
      recent_moves: z
        .array(z.object({ id: idSchema, is_overridden: z.boolean() }))
        .describe(
          'The latest move entries, oldest first. One is overridden when a later move was made without knowing it',
        ),
    })
    .meta({ id: 'ListItem' }),
  schedule_exceptions: baseRowSchema
    .extend({
      ...FIELD_SCHEMAS.schedule_exceptions.shape,
      move_id: idSchema
        .nullable()
        .describe(
          "The move entry that wrote it. It pairs the owner's exclusion with the inclusion, whose date can differ",
        ),
    })
    .meta({ id: 'ScheduleException' }),
  absences: baseRowSchema
    .extend(FIELD_SCHEMAS.absences.shape)
    .meta({ id: 'Absence' }),
  completions: baseRowSchema
    .extend(FIELD_SCHEMAS.completions.shape)
    .meta({ id: 'Completion' }),
  messages: baseRowSchema
    .extend({
      ...FIELD_SCHEMAS.messages.shape,
      sequence: z
        .int()
        .describe('The order of arrival in the team, from 1, without gaps'),
      author_id: idSchema.nullable().describe('null in a tombstone'),
      author_name: z.string(),
      sent_at: timestampSchema.describe('When the server received it'),
    })
    .meta({ id: 'Message' }),
  resources: baseRowSchema
    .extend(FIELD_SCHEMAS.resources.shape)
    .meta({ id: 'Resource' }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Table extends TableName> = z.infer<(typeof ROW_SCHEMAS)[Table]>;
