import { getFontPaths } from './fonts.js';
import { splitGraphemes, splitTextRuns } from './textRuns.js';
import { COLORS, type Pdf } from './theme.js';

const MIN_FITTED_SIZE = 8;
const ANCHOR_OFFSETS = { left: 0, center: 0.5, right: 1 };

interface TextOptions {
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  isBold?: boolean;
  color?: keyof typeof COLORS;
  /** The part of the text that lies at `x`. */
  anchor?: keyof typeof ANCHOR_OFFSETS;
  /** A wider text shrinks to MIN_FITTED_SIZE, and is then cut with an ellipsis. */
  maxWidth?: number;
}

/** Draws one line in any supported script, and returns its width. */
export function drawText(pdf: Pdf, text: string, options: TextOptions): number {
  const {
    isBold,
    color = 'text',
    anchor = 'left',
    maxWidth = Infinity,
  } = options;
  const runs = splitTextRuns(text).map(run => {
    const fontPath = getFontPaths(run.family)[isBold ? 'bold' : 'regular'];
    return {
      text: run.text,
      fontPath,
      emWidth: pdf.font(fontPath, 1).widthOfString(run.text),
    };
  });
  const emWidth = runs.reduce((sum, run) => sum + run.emWidth, 0);
  const size = Math.min(options.size, maxWidth / emWidth);
  if (size < Math.min(options.size, MIN_FITTED_SIZE)) {
    return drawText(
      pdf,
      `${splitGraphemes(text).slice(0, -2).join('')}…`,
      options,
    );
  }

  let x = options.x - ANCHOR_OFFSETS[anchor] * emWidth * size;
  pdf.fillColor(COLORS[color]);
  for (const run of runs) {
    pdf.font(run.fontPath, size).text(run.text, x, options.y, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    x += run.emWidth * size;
  }
  return emWidth * size;
}
