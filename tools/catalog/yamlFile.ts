import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';

/** Throws an error that names `filePath`, and the line or the field. */
export function readYamlFile<Output>(
  filePath: string,
  schema: z.ZodType<Output>,
): Output {
  const source = readFileSync(filePath, 'utf8');
  try {
    return schema.parse(parse(source));
  } catch (error) {
    const details =
      error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`${filePath} is invalid:\n${details}`);
  }
}
