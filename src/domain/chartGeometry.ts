export interface PlotArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartPoint {
  x: number;
  /** The baseline when `value` is null. */
  y: number;
  value: number | null;
}

/** Centers each value in one of equal columns, on a scale from 0 to `maxValue`. */
export function calculatePoints(
  values: (number | null)[],
  maxValue: number,
  plot: PlotArea,
): ChartPoint[] {
  return values.map((value, index) => ({
    value,
    x: plot.x + (plot.width * (index + 0.5)) / values.length,
    y: plot.y + plot.height * (1 - (value ?? 0) / maxValue),
  }));
}

/** Returns SVG path data that breaks at a missing value. With round caps, a lone value is a dot. */
export function buildLinePath(points: ChartPoint[]): string {
  return points
    .map(({ x, y, value }, index) => {
      if (value === null) {
        return '';
      }
      const startsSegment = (points[index - 1]?.value ?? null) === null;
      return startsSegment ? `M${x} ${y}h0.1` : `L${x} ${y}`;
    })
    .join('');
}
