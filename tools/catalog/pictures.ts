import sharp from 'sharp';
import type { Layer } from './layers';
import { readSprite } from './sprites';

const PICTURE_SIZE_PX = 512;
const SPRITE_GRID_SIZE = 32;

function composeLayer(layer: Layer): string {
  const scale = layer.size / SPRITE_GRID_SIZE;
  const transform = [
    `translate(${layer.x} ${layer.y})`,
    `rotate(${layer.rotationDegrees})`,
    `scale(${layer.isFlipped ? -scale : scale} ${scale})`,
    `translate(${-SPRITE_GRID_SIZE / 2} ${-SPRITE_GRID_SIZE / 2})`,
  ].join(' ');
  return `<g transform="${transform}">${readSprite(layer.sprite)}</g>`;
}

/** Returns an SVG document with the first layer at the back. */
export function composePicture(layers: Layer[]): string {
  const elements = layers.map(composeLayer).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE_PX}" height="${PICTURE_SIZE_PX}" viewBox="0 0 100 100">${elements}</svg>`;
}

export async function writePicture(
  svg: string,
  outputPath: string,
): Promise<void> {
  await sharp(Buffer.from(svg))
    .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
    .toFile(outputPath);
}
