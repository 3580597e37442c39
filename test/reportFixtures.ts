import { buildListItem, buildTask, CONSUMER_ID } from './factories';

// Reports are computed in SQL, so the in-memory server answers with these fixed responses.

export const REPORT_ITEM = buildListItem({ daily_time: '08:00' });

const { id: task_id, title, image_ref, category } = buildTask();
const TASK_LABEL = { task_id, title, image_ref, category };
const NO_FIGURES = {
  completion_percent: null,
  average_prompts: null,
  on_time_percent: null,
};

export function buildReportWeek(fields = {}) {
  return {
    week_start: '2027-01-11',
    is_current: true,
    counts: {
      item_count: 5,
      completion_count: 4,
      prompt_count: 2,
      timed_count: 0,
      on_time_count: 0,
    },
    figures: { ...NO_FIGURES, completion_percent: 80, average_prompts: 0.5 },
    changes: NO_FIGURES,
    percent_without_today: null,
    ...fields,
  };
}

export function addReportRoutes(
  server,
  { week = buildReportWeek(), task = {} } = {},
) {
  const series = {
    weekly_completion_percents: [week.figures.completion_percent],
  };
  Object.assign(server.routes, {
    'get /reports/team': (_server, { query }) => ({
      week_count: query.week_count,
      people: [{ consumer_id: CONSUMER_ID, latest_week: week, ...series }],
    }),
    'get /reports/person': jest.fn((_server, { query }) => ({
      week_count: query.week_count,
      latest_week: week,
      weeks: [week],
      tasks: [
        {
          ...TASK_LABEL,
          ...series,
          counts: week.counts,
          figures: week.figures,
          weekly_average_prompts: [week.figures.average_prompts],
          step_prompts: {},
          needs_no_replays: false,
          ...task,
        },
      ],
    })),
    'get /reports/week': () => ({
      week,
      days: [
        {
          local_date: week.week_start,
          is_day_off: false,
          completion_percent: 0,
          items: [
            {
              ...TASK_LABEL,
              list_item_id: REPORT_ITEM.id,
              local_date: week.week_start,
              daily_time: REPORT_ITEM.daily_time,
              completed_at: null,
              prompts: 0,
              overdue: false,
            },
          ],
        },
      ],
    }),
    'get /reports/pdf': (_server, { query }) => ({
      file_name: `${query.week_count} weeks.pdf`,
      mime_type: 'application/pdf',
      content_base64: 'AID/',
    }),
  });
}
