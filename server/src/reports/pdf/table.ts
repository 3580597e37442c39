import { range } from 'es-toolkit';
import type { ReportWeek } from '../schemas.js';
import {
  FIGURE_FORMATS,
  type FigureFormat,
  formatShortDate,
} from './formats.js';
import { buildArrow, drawPolylines, type Polyline } from './lines.js';
import { drawText } from './text.js';
import { type Box, COLORS, getColumnBox, type Pdf } from './theme.js';

const MAX_ROWS_PER_BLOCK = 18;
const MAX_ROW_HEIGHT = 26;
/** The left edge of each figure's column, as a fraction of the block's width. */
const COLUMN_OFFSETS = {
  completion_percent: 0.25,
  average_prompts: 0.53,
  on_time_percent: 0.77,
};

function drawRowBorders(pdf: Pdf, header: Box, rowCount: number): void {
  const borders = range(rowCount).map(index => {
    const y = header.y + (index + 2) * header.height;
    return [
      { x: header.x, y },
      { x: header.x + header.width, y },
    ];
  });
  drawPolylines(pdf, borders, { width: 0.5, color: 'outline' });
}

/** `header` is the box of the heading row. Each week takes a row of the same size below it. */
function drawBlock(pdf: Pdf, header: Box, weeks: ReportWeek[]): void {
  const size = Math.min(header.height * 0.6, 9.5);
  const getBaseline = (rowIndex: number): number =>
    header.y + (rowIndex + 0.5) * header.height + size * 0.36;
  const getX = (format: FigureFormat): number =>
    header.x + header.width * COLUMN_OFFSETS[format.name];
  const dateX = header.x + size * 0.7;

  pdf
    .roundedRect(header.x, header.y, header.width, header.height, 4)
    .fill(COLORS.card);
  const headingStyle = {
    y: getBaseline(0),
    size: size - 0.5,
    color: 'mutedText',
  } as const;
  drawText(pdf, 'Week of', { ...headingStyle, x: dateX });
  for (const format of FIGURE_FORMATS) {
    drawText(pdf, format.columnLabel, { ...headingStyle, x: getX(format) });
  }

  const improvementArrows: Polyline[] = [];
  const otherArrows: Polyline[] = [];
  weeks.forEach((week, index) => {
    const y = getBaseline(index + 1);
    drawText(
      pdf,
      formatShortDate(week.week_start) + (week.is_current ? '*' : ''),
      { x: dateX, y, size },
    );
    for (const format of FIGURE_FORMATS) {
      const x = getX(format);
      const width = drawText(
        pdf,
        format.formatValue(week.figures[format.name]),
        { x, y, size, isBold: true },
      );
      const change = week.changes[format.name];
      if (change !== null) {
        const isImprovement = Math.sign(change) === format.improvementSign;
        const arrows = isImprovement ? improvementArrows : otherArrows;
        arrows.push(
          ...buildArrow({ x: x + width + 7, y: y - size * 0.36 }, change),
        );
      }
    }
  });
  drawPolylines(pdf, improvementArrows, { width: 0.9, color: 'action' });
  drawPolylines(pdf, otherArrows, { width: 0.9, color: 'mutedText' });
  drawRowBorders(pdf, header, weeks.length);
}

/** Long ranges continue in blocks side by side, so every range fits `box`. Returns the height used. */
export function drawWeekTable(pdf: Pdf, box: Box, weeks: ReportWeek[]): number {
  const blockCount = Math.ceil(weeks.length / MAX_ROWS_PER_BLOCK);
  const rowCount = Math.ceil(weeks.length / blockCount);
  const rowHeight = Math.min(box.height / (rowCount + 1), MAX_ROW_HEIGHT);
  for (let index = 0; index < blockCount; index += 1) {
    drawBlock(
      pdf,
      { ...getColumnBox(box, index, blockCount), height: rowHeight },
      weeks.slice(index * rowCount, (index + 1) * rowCount),
    );
  }
  return rowHeight * (rowCount + 1);
}
