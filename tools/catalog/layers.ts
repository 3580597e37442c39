import { z } from 'zod';

const numberSchema = z.string().pipe(z.coerce.number());

const layerFieldsSchema = z.strictObject({
  sprite: z.string(),
  x: numberSchema,
  y: numberSchema,
  size: numberSchema,
  rotate: numberSchema.default(0),
  flip: z.boolean().default(false),
  held: z.boolean().default(false),
  partner: z.boolean().default(false),
  color: z.string().default('blue'),
  face: z.string().default('smile'),
  outfit: z
    .enum([
      'shirt',
      'bare',
      'coat',
      'pajamas',
      'apron',
      'vest',
      'badge',
      'doctor',
    ])
    .default('shirt'),
  gloves: z.string().optional(),
});

/** Splits "<sprite> <x> <y> <size> [flag | name=value]…" into fields. */
function splitLayerFields(source: string): unknown {
  const [sprite, x, y, size, ...options] = source.split(/\s+/);
  const optionEntries = options.map(option => {
    const [name, value] = option.split('=');
    return [name, value ?? true];
  });
  return { sprite, x, y, size, ...Object.fromEntries(optionEntries) };
}

export const layerSchema = z
  .string()
  .transform(splitLayerFields)
  .pipe(layerFieldsSchema);

/**
 * One sprite of a picture. `x`, `y` (its center) and `size` are percentages of the canvas.
 * The `x` and `y` of a `held` layer are offsets from the hand that holds it.
 */
export type Layer = z.infer<typeof layerSchema>;
