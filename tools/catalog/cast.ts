import { z } from 'zod';
import { CAST_PATH } from './paths';
import { readYamlFile } from './yamlFile';

const personSchema = z.strictObject({
  skin: z.string(),
  hair_style: z.string(),
  hair: z.string(),
  shirt: z.string(),
  pants: z.string(),
  partner: z.string(),
});

export type Person = z.infer<typeof personSchema>;

const cast = readYamlFile(CAST_PATH, z.record(z.string(), personSchema));

export const PERSON_KEYS = Object.keys(cast);

export function getPerson(key: string): Person {
  const person = cast[key];
  if (!person) {
    throw new Error(`person "${key}" is not in ${CAST_PATH}`);
  }
  return person;
}
