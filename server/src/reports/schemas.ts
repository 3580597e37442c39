import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  timeSchema,
  timestampSchema,
} from '../http/fields.js';
import { ROW_SCHEMAS } from '../sync/rows.js';
import { getWeekStart } from '../time.js';

const WEEK_COUNTS = [4, 8, 26, 52];
const WEEK_COUNT_MESSAGE = `must be one of ${WEEK_COUNTS.join(', ')}`;

export const teamQuerySchema = z.object({
  team_id: idSchema,
  week_count: z.coerce
    .number(WEEK_COUNT_MESSAGE)
    .refine(weekCount => WEEK_COUNTS.includes(weekCount), WEEK_COUNT_MESSAGE)
    .default(8)
    .describe(`One of ${WEEK_COUNTS.join(', ')}. The last is the current week`),
});
export const personQuerySchema = teamQuerySchema.extend({
  consumer_id: idSchema,
});
export const exportQuerySchema = personQuerySchema.partial({
  consumer_id: true,
});
export const weekQuerySchema = z.object({
  team_id: idSchema,
  consumer_id: idSchema,
  week_start: dateSchema.pipe(
    z.string().refine(date => date === getWeekStart(date), 'must be a Monday'),
  ),
});

const figureSchema = z.number().nullable();
const seriesSchema = z
  .array(figureSchema)
  .describe('One value per week, oldest first');

const figuresSchema = z
  .object({
    completion_percent: figureSchema,
    average_prompts: figureSchema,
    on_time_percent: figureSchema,
  })
  .meta({
    id: 'ReportFigures',
    description: 'A figure is null when it has nothing to count',
  });

const countsSchema = z.object({
  item_count: z.int(),
  completion_count: z.int(),
  prompt_count: z.int(),
  timed_count: z.int(),
  on_time_count: z.int(),
});

const weekSchema = z
  .object({
    week_start: dateSchema,
    is_current: z.boolean(),
    counts: countsSchema,
    figures: figuresSchema,
    // The differences from the previous week, over finished days only.
    changes: figuresSchema,
    percent_without_today: z
      .number()
      .nullable()
      .describe(
        'The completion_percent of the finished days, when today makes it differ',
      ),
  })
  .meta({ id: 'ReportWeek' });

const taskLabelShape = {
  task_id: idSchema,
  ...ROW_SCHEMAS.tasks.pick({ title: true, image_ref: true, category: true })
    .shape,
};

const taskSchema = z
  .object({
    ...taskLabelShape,
    counts: countsSchema,
    figures: figuresSchema,
    weekly_completion_percents: seriesSchema,
    weekly_average_prompts: seriesSchema,
    step_prompts: z
      .record(z.string(), z.int())
      .describe('Totals of the last 28 days, by step id'),
    needs_no_replays: z.boolean(),
  })
  .meta({ id: 'ReportTask' });

export const teamReportSchema = z
  .object({
    week_count: z.int(),
    people: z.array(
      z.object({
        consumer_id: idSchema,
        latest_week: weekSchema,
        weekly_completion_percents: seriesSchema,
      }),
    ),
  })
  .meta({ id: 'TeamReport' });

export const personReportSchema = z
  .object({
    week_count: z.int(),
    latest_week: weekSchema,
    weeks: z.array(weekSchema).describe('Oldest first'),
    tasks: z
      .array(taskSchema)
      .describe('Most prompts first, needs_no_replays last'),
  })
  .meta({ id: 'PersonReport' });

const itemSchema = z
  .object({
    ...taskLabelShape,
    list_item_id: idSchema,
    local_date: dateSchema,
    daily_time: timeSchema.nullable(),
    completed_at: timestampSchema.nullable(),
    prompts: z.int(),
    overdue: z.boolean(),
  })
  .meta({ id: 'ReportItem' });

const daySchema = z
  .object({
    local_date: dateSchema,
    is_day_off: z.boolean(),
    completion_percent: figureSchema.describe(
      'null when the day is not counted',
    ),
    items: z.array(itemSchema),
  })
  .meta({ id: 'ReportDay' });

export const weekReportSchema = z
  .object({ week: weekSchema, days: z.array(daySchema) })
  .meta({ id: 'WeekReport' });

export type ReportQuery = z.infer<typeof exportQuerySchema>;
export type PersonQuery = z.infer<typeof personQuerySchema>;
export type WeekQuery = z.infer<typeof weekQuerySchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type Counts = z.infer<typeof countsSchema>;
export type ReportWeek = z.infer<typeof weekSchema>;
export type ReportTask = z.infer<typeof taskSchema>;
export type ReportItem = z.infer<typeof itemSchema>;
export type TeamReport = z.infer<typeof teamReportSchema>;
export type PersonReport = z.infer<typeof personReportSchema>;
export type WeekReport = z.infer<typeof weekReportSchema>;
