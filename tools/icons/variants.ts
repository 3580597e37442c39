import { readFileSync } from 'node:fs';

const SOURCE_SIZE = 64;
const SOURCE_PATTERN = /<rect[^>]* fill="(#\w+)"\/>(.*)<\/svg>/s;

type VariantName =
  | 'original'
  | 'square'
  | 'round'
  | 'foreground'
  | 'monochrome'
  | 'notification';

/** Centers `content` in a square of `viewBoxSize` source units. */
function buildSvg(content: string, viewBoxSize: number): string {
  const origin = (SOURCE_SIZE - viewBoxSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">${content}</svg>`;
}

/** Returns SVG documents. The source must be a background rect followed by the foreground shapes. */
export function readIconVariants(
  sourcePath: string,
): Record<VariantName, string> {
  const original = readFileSync(sourcePath, 'utf8');
  const [, backgroundColor, shapes] = SOURCE_PATTERN.exec(original) ?? [];
  if (!shapes) {
    throw new Error(`${sourcePath} has no background rect followed by shapes`);
  }
  const silhouette = shapes.replaceAll(/#[0-9a-f]{6}/gi, '#FFFFFF');
  // Keeps the shapes inside the safe zone of an adaptive icon: a circle of 66 dp in 108 dp.
  const adaptiveSize = 104;

  return {
    original,
    square: buildSvg(
      `<rect width="100%" height="100%" fill="${backgroundColor}"/>${shapes}`,
      SOURCE_SIZE,
    ),
    round: buildSvg(
      `<circle cx="32" cy="32" r="36" fill="${backgroundColor}"/>${shapes}`,
      72,
    ),
    foreground: buildSvg(shapes, adaptiveSize),
    monochrome: buildSvg(silhouette, adaptiveSize),
    notification: buildSvg(silhouette, 50),
  };
}
