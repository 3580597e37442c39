/** One sprite of a picture. `x`, `y` (its center) and `size` are percentages of the canvas. */
export interface Layer {
  sprite: string;
  x: number;
  y: number;
  size: number;
  rotationDegrees: number;
  isFlipped: boolean;
}

const LAYER_PATTERN =
  /^(\S+) (-?[\d.]+) (-?[\d.]+) ([\d.]+)(?: rotate=(-?[\d.]+))?( flip)?$/;

export function parseLayer(source: string): Layer {
  const match = LAYER_PATTERN.exec(source);
  if (!match) {
    throw new Error(
      `layer "${source}" does not match "<sprite> <x> <y> <size> [rotate=<degrees>] [flip]"`,
    );
  }
  const [, sprite = '', x, y, size, rotation = '0', flip] = match;
  return {
    sprite,
    x: Number(x),
    y: Number(y),
    size: Number(size),
    rotationDegrees: Number(rotation),
    isFlipped: flip !== undefined,
  };
}
