import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';

export function readYamlFile<Output>(
  filePath: string,
  schema: z.ZodType<Output>,
): Output {
  const result = schema.safeParse(parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(
      `${filePath} is invalid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
