import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_SPOKEN_TEXT_LENGTH,
} from '../../src/constants/limits';
import { PERSON_KEYS } from './cast';
import { layerSchema } from './layers';
import { CATEGORY_DIRECTORY } from './paths';
import { readYamlFile } from './yamlFile';

export const personKeySchema = z.enum(PERSON_KEYS);
export const pictureSchema = z.array(layerSchema).min(1).max(4);

const taskSchema = z.strictObject({
  key: z.string().regex(/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/),
  title: z.string().min(1).max(MAX_NAME_LENGTH),
  spoken_text: z.string().min(1).max(MAX_SPOKEN_TEXT_LENGTH),
  age: z.array(z.enum(['child', 'teen', 'adult', 'older_adult'])).min(1),
  setting: z.enum(['home', 'work', 'school']),
  synonyms: z.array(z.string()).min(1),
  person: personKeySchema,
  picture: pictureSchema,
  steps: z
    .array(
      z.strictObject({
        text: z.string().min(1).max(MAX_SPOKEN_TEXT_LENGTH),
        picture: pictureSchema,
      }),
    )
    .min(3)
    .max(8),
});

const categorySchema = z.strictObject({
  name: z.string(),
  position: z.int(),
  tile: z.enum(['blue', 'pink', 'yellow', 'green', 'purple', 'orange']),
  synonyms: z.array(z.string()).default([]),
  tasks: z.array(taskSchema),
});

export type TaskSource = z.infer<typeof taskSchema>;
export type CategorySource = z.infer<typeof categorySchema> & { key: string };

export function readCategory(key: string): CategorySource {
  const filePath = path.join(CATEGORY_DIRECTORY, `${key}.yaml`);
  return { key, ...readYamlFile(filePath, categorySchema) };
}

export function readCategories(): CategorySource[] {
  return readdirSync(CATEGORY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.yaml'))
    .map(fileName => readCategory(path.basename(fileName, '.yaml')))
    .sort((first, second) => first.position - second.position);
}
