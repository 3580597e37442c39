import { round } from 'es-toolkit';
import { COLORS, type Pdf } from './theme.js';

export interface Point {
  x: number;
  y: number;
}

export type Polyline = Point[];

/**
 * Strokes all `polylines` as one path with round ends, which is several times faster than one
 * path each. A polyline of one point is a dot.
 */
export function drawPolylines(
  pdf: Pdf,
  polylines: Polyline[],
  { width, color }: { width: number; color: keyof typeof COLORS },
): void {
  if (polylines.length === 0) {
    return;
  }
  pdf
    .lineWidth(width)
    .lineCap('round')
    .lineJoin('round')
    .strokeColor(COLORS[color]);
  for (const polyline of polylines) {
    polyline.forEach(({ x, y }, index) => {
      if (index === 0) {
        pdf.moveTo(round(x, 2), round(y, 2));
      }
      if (index > 0 || polyline.length === 1) {
        pdf.lineTo(round(x, 2), round(y, 2));
      }
    });
  }
  pdf.stroke();
}

/** Returns an arrow that points up for a positive `change`, down for a negative one, and otherwise right. */
export function buildArrow(center: Point, change: number): Polyline[] {
  const getPoint = (along: number, across: number): Point =>
    change === 0
      ? { x: center.x + along, y: center.y + across }
      : { x: center.x + across, y: center.y - Math.sign(change) * along };
  return [
    [getPoint(-3, 0), getPoint(3, 0)],
    [getPoint(0.4, -2.6), getPoint(3, 0), getPoint(0.4, 2.6)],
  ];
}
