import sharp from 'sharp';
import type { SheetCell } from './cells';

const SAMPLE_SIZE_PX = 200;
const OPAQUE_ALPHA_THRESHOLD = 200;

/** The bottom edge is not checked because busts end on it. */
async function findClippedEdges(svg: string): Promise<string[]> {
  const alphaValues = await sharp(Buffer.from(svg))
    .resize(SAMPLE_SIZE_PX)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const isOpaque = (x: number, y: number): boolean =>
    alphaValues.readUInt8(y * SAMPLE_SIZE_PX + x) > OPAQUE_ALPHA_THRESHOLD;
  const offsets = [...Array(SAMPLE_SIZE_PX).keys()];

  return Object.entries({
    left: offsets.some(y => isOpaque(0, y)),
    right: offsets.some(y => isOpaque(SAMPLE_SIZE_PX - 1, y)),
    top: offsets.some(x => isOpaque(x, 0)),
  })
    .filter(([, isClipped]) => isClipped)
    .map(([edge]) => edge);
}

export async function reportClippedCells(cells: SheetCell[]): Promise<void> {
  for (const cell of cells) {
    const edges = await findClippedEdges(cell.svg);
    if (edges.length > 0) {
      console.warn(`${cell.id} is clipped: ${edges.join(', ')}`);
    }
  }
}
