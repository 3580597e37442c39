import sharp from 'sharp';
import { getPerson, type Person } from './cast';
import type { Layer } from './layers';
import { getPlaceholderValues } from './placeholders';
import { expandSprite } from './sprites';

export const PICTURE_SIZE_PX = 512;
const SPRITE_GRID_SIZE = 32;

interface LayerGroup {
  layer: Layer;
  heldLayers: Layer[];
}

/** Attaches each `held` layer to the nearest preceding layer that is not held. */
function groupLayers(layers: Layer[]): LayerGroup[] {
  const groups: LayerGroup[] = [];
  for (const layer of layers) {
    const previousGroup = groups.at(-1);
    if (!layer.held) {
      groups.push({ layer, heldLayers: [] });
    } else if (previousGroup) {
      previousGroup.heldLayers.push(layer);
    } else {
      throw new Error(`held layer "${layer.sprite}" has no preceding layer`);
    }
  }
  return groups;
}

function composeLayer(layer: Layer, person: Person, heldElements = ''): string {
  const scale = layer.size / SPRITE_GRID_SIZE;
  const transform = [
    `translate(${layer.x} ${layer.y})`,
    `rotate(${layer.rotate})`,
    `scale(${layer.flip ? -scale : scale} ${scale})`,
    `translate(${-SPRITE_GRID_SIZE / 2} ${-SPRITE_GRID_SIZE / 2})`,
  ].join(' ');
  const values = { ...getPlaceholderValues(layer, person), held: heldElements };
  return `<g transform="${transform}">${expandSprite(layer.sprite, values)}</g>`;
}

function composeGroup(
  { layer, heldLayers }: LayerGroup,
  person: Person,
): string {
  if (heldLayers.length === 0) {
    return composeLayer(layer, person);
  }
  // Invert the parent layer's scale so that held layers keep canvas units.
  const heldElements = [
    `<g transform="scale(${SPRITE_GRID_SIZE / layer.size})">`,
    ...heldLayers.map(heldLayer => composeLayer(heldLayer, person)),
    '</g>',
  ].join('');
  const elements = composeLayer(layer, person, heldElements);
  if (!elements.includes(heldElements)) {
    throw new Error(`sprite "${layer.sprite}" has no {{held}} placeholder`);
  }
  return elements;
}

/** Returns an SVG document with the first layer at the back. */
export function composePicture(layers: Layer[], personKey: string): string {
  const person = getPerson(personKey);
  const elements = groupLayers(layers)
    .map(group => composeGroup(group, person))
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE_PX}" height="${PICTURE_SIZE_PX}" viewBox="0 0 100 100">${elements}</svg>`;
}

export async function writePicture(
  svg: string,
  outputPath: string,
): Promise<void> {
  await sharp(Buffer.from(svg))
    .png({
      palette: true,
      quality: 80,
      dither: 0,
      effort: 4,
      compressionLevel: 9,
    })
    .toFile(outputPath);
}
