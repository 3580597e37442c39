import sharp from 'sharp';
import { TILE_COLORS } from '../../../src/constants/tokens';
import { PICTURE_SIZE_PX } from '../pictures';
import type { SheetCell } from './cells';

const COLUMN_COUNT = 7;
const CELLS_PER_PAGE = COLUMN_COUNT * 4;
const CELL_WIDTH = 188;
const CELL_HEIGHT = 222;
const TILE_SIZE = 180;
const TILE_MARGIN = (CELL_WIDTH - TILE_SIZE) / 2;
const TILE_PADDING = 8;
const CAPTION_LINE_HEIGHT = 14;
// Wraps at a word boundary after at most 27 characters.
const CAPTION_LINE_PATTERN = /\S.{0,26}(?=\s|$)|\S+/g;

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function composeCaption({ caption, kind }: SheetCell): string {
  const fontWeight = kind === 'task' ? 'bold' : 'normal';
  const lines = caption.match(CAPTION_LINE_PATTERN) ?? [];
  return lines
    .map((line, lineIndex) => {
      const y = TILE_SIZE + (lineIndex + 1) * CAPTION_LINE_HEIGHT;
      return `<text x="${TILE_SIZE / 2}" y="${y}" text-anchor="middle" font-family="sans-serif" font-size="12" font-weight="${fontWeight}">${escapeXml(line)}</text>`;
    })
    .join('');
}

function composeCell(cell: SheetCell, cellIndex: number): string {
  const x = (cellIndex % COLUMN_COUNT) * CELL_WIDTH + TILE_MARGIN;
  const y = Math.floor(cellIndex / COLUMN_COUNT) * CELL_HEIGHT + TILE_MARGIN;
  const scale = (TILE_SIZE - 2 * TILE_PADDING) / PICTURE_SIZE_PX;
  return `<g transform="translate(${x} ${y})">
    <rect width="${TILE_SIZE}" height="${TILE_SIZE}" rx="20" fill="${TILE_COLORS[cell.tile]}"/>
    <g transform="translate(${TILE_PADDING} ${TILE_PADDING}) scale(${scale})">${cell.svg}</g>
    ${composeCaption(cell)}
  </g>`;
}

function composePage(cells: SheetCell[]): string {
  const rowCount = Math.ceil(cells.length / COLUMN_COUNT);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMN_COUNT * CELL_WIDTH}" height="${rowCount * CELL_HEIGHT}">
    <rect width="100%" height="100%" fill="#FFFFFF"/>
    ${cells.map(composeCell).join('')}
  </svg>`;
}

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png`… and prints each path. */
export async function writePages(
  cells: SheetCell[],
  pathPrefix: string,
): Promise<void> {
  if (cells.length === 0) {
    throw new Error('the selection contains no pictures');
  }
  const pageCount = Math.ceil(cells.length / CELLS_PER_PAGE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const startIndex = pageIndex * CELLS_PER_PAGE;
    const svg = composePage(
      cells.slice(startIndex, startIndex + CELLS_PER_PAGE),
    );
    const outputPath = `${pathPrefix}-${pageIndex + 1}.png`;
    await sharp(Buffer.from(svg)).toFile(outputPath);
    console.log(outputPath);
  }
}
