import type { PersonSummary, TaskSummary } from '../personReport.js';
import type { ReportWeek } from '../schemas.js';
import {
  COMPLETED,
  FIGURE_FORMATS,
  type FigureFormat,
  formatFullDate,
  formatShortDate,
  PROMPTS,
} from './formats.js';
import { drawText } from './text.js';
import { type Box, COLORS, GAP, getColumnBox, type Pdf } from './theme.js';

const MAX_LISTED_TASKS = 3;

/** Names the figure's first value in the range, against which a reader measures progress. */
function describeBaseline(
  { weeks, latest_week }: PersonSummary,
  format: FigureFormat,
): string {
  const week = weeks.find(
    ({ figures, week_start }) =>
      figures[format.name] !== null && week_start < latest_week.week_start,
  );
  return week
    ? `From ${format.formatValue(week.figures[format.name])}, week of ${formatFullDate(week.week_start)}`
    : 'No earlier week to compare';
}

function describeWeek(week: ReportWeek): string {
  return week.is_current
    ? 'this week so far'
    : `week of ${formatShortDate(week.week_start)}`;
}

export function drawFigureTiles(
  pdf: Pdf,
  box: Box,
  report: PersonSummary,
): void {
  FIGURE_FORMATS.forEach((format, index) => {
    const tile = getColumnBox(box, index, FIGURE_FORMATS.length);
    const x = tile.x + GAP;
    pdf
      .roundedRect(tile.x, tile.y, tile.width, tile.height, 10)
      .fill(COLORS.card);
    drawText(pdf, format.label, { x, y: tile.y + 18, size: 9, isBold: true });
    const valueWidth = drawText(
      pdf,
      format.formatValue(report.latest_week.figures[format.name]),
      {
        x,
        y: tile.y + 44,
        size: 24,
        isBold: true,
        color: 'action',
      },
    );
    const noteStyle = { size: 8, color: 'mutedText' } as const;
    drawText(pdf, describeWeek(report.latest_week), {
      ...noteStyle,
      x: x + valueWidth + 6,
      y: tile.y + 44,
    });
    const { percent_without_today } = report.latest_week;
    if (format === COMPLETED && percent_without_today !== null) {
      drawText(pdf, `${percent_without_today}% without today`, {
        ...noteStyle,
        x: tile.x + tile.width - GAP,
        y: tile.y + 18,
        anchor: 'right',
      });
    }
    drawText(pdf, describeBaseline(report, format), {
      ...noteStyle,
      x,
      y: tile.y + 59,
    });
  });
}

interface TaskList {
  title: string;
  emptyText: string;
  tasks: TaskSummary[];
  describeTask(task: TaskSummary): string;
}

function drawTaskList(
  pdf: Pdf,
  box: Box,
  { title, emptyText, tasks, describeTask }: TaskList,
): void {
  const noteStyle = {
    x: box.x + box.width - GAP,
    size: 8,
    color: 'mutedText',
    anchor: 'right',
  } as const;
  const x = box.x + GAP;
  pdf.roundedRect(box.x, box.y, box.width, box.height, 10).fill(COLORS.card);
  drawText(pdf, title, { x, y: box.y + 18, size: 9, isBold: true });
  if (tasks.length === 0) {
    drawText(pdf, emptyText, {
      x,
      y: box.y + 33,
      size: 8.5,
      color: 'mutedText',
    });
  }
  if (tasks.length > MAX_LISTED_TASKS) {
    drawText(pdf, `${MAX_LISTED_TASKS} of ${tasks.length} shown`, {
      ...noteStyle,
      y: box.y + 18,
    });
  }
  tasks.slice(0, MAX_LISTED_TASKS).forEach((task, index) => {
    const y = box.y + 33 + 13 * index;
    const noteWidth = drawText(pdf, describeTask(task), { ...noteStyle, y });
    drawText(pdf, task.title, {
      x,
      y,
      size: 8.5,
      maxWidth: box.width - noteWidth - 3 * GAP,
    });
  });
}

export function drawTaskLists(pdf: Pdf, box: Box, tasks: TaskSummary[]): void {
  drawTaskList(pdf, getColumnBox(box, 0, 2), {
    title: 'No replays needed',
    emptyText: 'Still working toward this.',
    tasks: tasks.filter(task => task.needs_no_replays),
    describeTask: task =>
      `${COMPLETED.formatValue(task.figures.completion_percent)} completed`,
  });
  drawTaskList(pdf, getColumnBox(box, 1, 2), {
    title: 'Where support would help',
    emptyText: 'No task stands out.',
    tasks: tasks.filter(
      task => !task.needs_no_replays && task.figures.average_prompts,
    ),
    describeTask: task =>
      `${PROMPTS.formatValue(task.figures.average_prompts)} prompts`,
  });
}
