import { z } from 'zod';
import { PALETTE_PATH } from './paths';
import { readYamlFile } from './yamlFile';

const colorGroupSchema = z.record(
  z.string(),
  z
    .tuple([z.string(), z.string()])
    .transform(([base, shade]) => ({ base, shade })),
);

const palette = readYamlFile(
  PALETTE_PATH,
  z.strictObject({
    skin: colorGroupSchema,
    hair: colorGroupSchema,
    material: colorGroupSchema,
  }),
);

export interface Color {
  base: string;
  shade: string;
}

export function getColor(group: keyof typeof palette, name: string): Color {
  const color = palette[group][name];
  if (!color) {
    throw new Error(`${group} color "${name}" is not in ${PALETTE_PATH}`);
  }
  return color;
}
