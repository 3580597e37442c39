import { getPerson, type Person } from './cast';
import type { Layer } from './layers';
import { getColor, type Color } from './palette';

/** Maps the name in a sprite's `{{name}}` placeholder to its value. */
export type PlaceholderValues = Record<string, string>;

const LONG_SLEEVED_OUTFITS: Layer['outfit'][] = ['coat', 'pajamas', 'doctor'];

function getShirtColor(person: Person, outfit: Layer['outfit']): Color {
  switch (outfit) {
    case 'bare':
      return getColor('skin', person.skin);
    case 'doctor':
      return getColor('material', 'white');
    default:
      return getColor('material', person.shirt);
  }
}

export function getPlaceholderValues(
  layer: Layer,
  taskPerson: Person,
): PlaceholderValues {
  const person = layer.partner ? getPerson(taskPerson.partner) : taskPerson;
  const skin = getColor('skin', person.skin);
  const shirt = getShirtColor(person, layer.outfit);
  const colors = {
    skin,
    shirt,
    arm: LONG_SLEEVED_OUTFITS.includes(layer.outfit) ? shirt : skin,
    hand: layer.gloves ? getColor('material', layer.gloves) : skin,
    hair: getColor('hair', person.hair),
    pants: getColor(
      'material',
      layer.outfit === 'pajamas' ? person.shirt : person.pants,
    ),
    color: getColor('material', layer.color),
  };

  const values: PlaceholderValues = {
    hairStyle: person.hair_style,
    face: layer.face,
    outfit: layer.outfit,
    sleeve: layer.outfit === 'bare' ? 'none' : shirt.base,
  };
  for (const [name, { base, shade }] of Object.entries(colors)) {
    values[name] = base;
    values[`${name}Shade`] = shade;
  }
  return values;
}
