import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import type { Period } from '../periods.js';
import type { PersonSummary } from '../personReport.js';
import { drawCharts } from './charts.js';
import { FIGURE_FORMATS, formatFullDate } from './formats.js';
import { drawFigureTiles, drawTaskLists } from './summary.js';
import { drawWeekTable } from './table.js';
import { drawText } from './text.js';
import { isPrintable, REPLACEMENT_CHARACTER } from './textRuns.js';
import { COLORS, GAP, type Pdf } from './theme.js';

const ICON_PATH = fileURLToPath(
  new URL('../../../assets/app_icon.png', import.meta.url),
);

/** The area between the side margins of a US Letter page, which is 612 × 792 points. */
const CONTENT = { x: 40, width: 532 };

interface ReportPage {
  teamName: string;
  period: Period;
  report: PersonSummary;
}

function drawHeader(pdf: Pdf, { teamName, period, report }: ReportPage): void {
  const right = { x: CONTENT.x + CONTENT.width, anchor: 'right' } as const;
  pdf.image(ICON_PATH, CONTENT.x, 32, { width: 28 });
  drawText(pdf, 'Steplark', {
    x: CONTENT.x + 35,
    y: 52,
    size: 15,
    isBold: true,
  });
  drawText(pdf, 'Progress report', {
    ...right,
    y: 44,
    size: 10,
    isBold: true,
    color: 'action',
  });
  drawText(pdf, teamName, {
    ...right,
    y: 57,
    size: 9,
    color: 'mutedText',
    maxWidth: 400,
  });
  drawText(pdf, period.display_name, {
    x: CONTENT.x,
    y: 97,
    size: 26,
    isBold: true,
    maxWidth: CONTENT.width,
  });
  drawText(
    pdf,
    `${report.week_count} weeks, ${formatFullDate(period.first_date)} to ${formatFullDate(period.today)}`,
    { x: CONTENT.x, y: 115, size: 10, color: 'mutedText' },
  );
}

function drawExplanations(
  pdf: Pdf,
  { teamName, period, report }: ReportPage,
): void {
  const lines = [
    ...FIGURE_FORMATS,
    {
      label: 'No replays needed',
      explanation:
        'The task was done without a prompt the last 5 times in a row.',
    },
    {
      label: 'Weeks',
      explanation:
        'Monday to Sunday. An arrow compares a week’s finished days with the week before. * This week so far.',
    },
  ];
  const userTexts = [
    teamName,
    period.display_name,
    ...report.tasks.map(task => task.title),
  ];
  if (!userTexts.every(isPrintable)) {
    lines.push({
      label: REPLACEMENT_CHARACTER,
      explanation:
        'A character that this report cannot print. The spreadsheet version has every name in full.',
    });
  }
  pdf.rect(CONTENT.x, 698, CONTENT.width, 0.5).fill(COLORS.outline);
  lines.forEach(({ label, explanation }, index) => {
    const style = { y: 712 + 11 * index, size: 7.5 };
    drawText(pdf, label, { ...style, x: CONTENT.x, isBold: true });
    drawText(pdf, explanation, {
      ...style,
      x: CONTENT.x + 80,
      color: 'mutedText',
    });
  });
}

function drawPage(pdf: Pdf, page: ReportPage): void {
  const { report } = page;
  const tableBox = { ...CONTENT, y: 368, height: 236 };
  drawHeader(pdf, page);
  drawFigureTiles(pdf, { ...CONTENT, y: 128, height: 70 }, report);
  drawCharts(pdf, { ...CONTENT, y: 214, height: 142 }, report.weeks);
  const tableHeight = drawWeekTable(pdf, tableBox, report.weeks);
  drawTaskLists(
    pdf,
    { ...CONTENT, y: tableBox.y + tableHeight + GAP, height: 70 },
    report.tasks,
  );
  drawExplanations(pdf, page);
}

export async function renderReportPdf(
  title: string,
  pages: AsyncIterable<ReportPage>,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    lang: 'en-US',
    info: { Title: title, Creator: 'Steplark' },
  });
  for await (const page of pages) {
    drawPage(pdf.addPage({ size: 'LETTER', margin: 0 }), page);
    // Other requests are served between the pages of a large crew.
    await yieldToEventLoop();
  }
  pdf.end();
  return buffer(pdf);
}
