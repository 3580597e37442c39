import type { ReportWeek } from '../schemas.js';
import {
  COMPLETED,
  type FigureFormat,
  formatShortDate,
  PROMPTS,
} from './formats.js';
import { drawPolylines, type Point } from './lines.js';
import { drawText } from './text.js';
import { type Box, COLORS, getColumnBox, type Pdf } from './theme.js';

const MAX_LABELED_WEEKS = 8;
const DATE_LABEL_COUNT = 4;
const AXIS_WIDTH = 24;
const LABEL_STYLE = { size: 7, color: 'mutedText', anchor: 'center' } as const;

/** A week without a value has no point. */
type Points = ((Point & { label: string }) | null)[];

interface Chart {
  title: string;
  format: FigureFormat;
  maxValue: number;
  drawSeries(pdf: Pdf, plot: Box, points: Points): void;
}

function drawBars(pdf: Pdf, plot: Box, points: Points): void {
  const width = (0.7 * plot.width) / points.length;
  const bottom = plot.y + plot.height;
  points.forEach((point, index) => {
    if (point) {
      const height = Math.max(bottom - point.y, 1);
      pdf
        .roundedRect(
          point.x - width / 2,
          bottom - height,
          width,
          height,
          Math.min(3, width / 3, height / 2),
        )
        .fill(index === points.length - 1 ? COLORS.action : COLORS.bar);
    }
  });
}

function drawLine(pdf: Pdf, _plot: Box, points: Points): void {
  const segments = points.flatMap((point, index) => {
    const previous = points[index - 1];
    return point && previous ? [[previous, point]] : [];
  });
  const dots = points.flatMap(point => (point ? [[point]] : []));
  const dotDiameter = points.length > MAX_LABELED_WEEKS ? 2.6 : 5;
  drawPolylines(pdf, segments, { width: 1.4, color: 'action' });
  drawPolylines(pdf, dots, { width: dotDiameter, color: 'action' });
}

function drawChart(
  pdf: Pdf,
  box: Box,
  weeks: ReportWeek[],
  chart: Chart,
): void {
  const { format, maxValue } = chart;
  const hasValueLabels = weeks.length <= MAX_LABELED_WEEKS;
  const axisWidth = hasValueLabels ? 0 : AXIS_WIDTH;
  const plot = {
    x: box.x + axisWidth,
    y: box.y + 28,
    width: box.width - axisWidth,
    height: box.height - 42,
  };
  const getX = (index: number): number =>
    plot.x + (plot.width * (index + 0.5)) / weeks.length;
  const getY = (value: number): number =>
    plot.y + plot.height * (1 - value / maxValue);

  drawText(pdf, chart.title, {
    x: box.x,
    y: box.y + 10,
    size: 11,
    isBold: true,
  });
  pdf.rect(plot.x, getY(0), plot.width, 0.5).fill(COLORS.outline);
  for (const value of hasValueLabels ? [] : [0, maxValue / 2, maxValue]) {
    pdf.rect(plot.x, getY(value), plot.width, 0.5).fill(COLORS.outline);
    drawText(pdf, format.formatValue(value), {
      ...LABEL_STYLE,
      x: plot.x - 4,
      y: getY(value) + 2.5,
      anchor: 'right',
    });
  }

  const points = weeks.map(({ figures }, index) => {
    const value = figures[format.name];
    return value === null
      ? null
      : { x: getX(index), y: getY(value), label: format.formatValue(value) };
  });
  chart.drawSeries(pdf, plot, points);

  weeks.forEach((week, index) => {
    if (hasValueLabels) {
      const { y, label } = points[index] ?? { y: getY(0), label: '—' };
      drawText(pdf, label, {
        ...LABEL_STYLE,
        x: getX(index),
        y: y - 6,
        color: 'text',
      });
    }
    if (index % Math.ceil(weeks.length / DATE_LABEL_COUNT) === 0) {
      drawText(pdf, formatShortDate(week.week_start), {
        ...LABEL_STYLE,
        x: getX(index),
        y: getY(0) + 12,
      });
    }
  });
}

export function drawCharts(pdf: Pdf, box: Box, weeks: ReportWeek[]): void {
  drawChart(pdf, getColumnBox(box, 0, 2), weeks, {
    title: 'Completed each week',
    format: COMPLETED,
    maxValue: 100,
    drawSeries: drawBars,
  });
  drawChart(pdf, getColumnBox(box, 1, 2), weeks, {
    title: 'Prompts per task each week',
    format: PROMPTS,
    maxValue: Math.ceil(
      Math.max(1, ...weeks.map(week => week.figures.average_prompts ?? 0)),
    ),
    drawSeries: drawLine,
  });
}
