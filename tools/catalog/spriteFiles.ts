import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SPRITE_DIRECTORY } from './paths';

export const SPRITE_FILES = readdirSync(SPRITE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
})
  .filter(relativePath => relativePath.endsWith('.svg'))
  .sort()
  .map(relativePath => ({
    name: path.basename(relativePath, '.svg'),
    group: path.dirname(relativePath),
    filePath: path.join(SPRITE_DIRECTORY, relativePath),
  }));

/** Throws unless exactly one file has this sprite name. */
export function resolveSpritePath(name: string): string {
  const [file, duplicate] = SPRITE_FILES.filter(sprite => sprite.name === name);
  if (!file) {
    throw new Error(`sprite "${name}" is not in ${SPRITE_DIRECTORY}`);
  }
  if (duplicate) {
    throw new Error(
      `sprite "${name}" is defined in both ${file.group}/ and ${duplicate.group}/`,
    );
  }
  return file.filePath;
}

export function assertUniqueSpriteNames(): void {
  for (const { name } of SPRITE_FILES) {
    resolveSpritePath(name);
  }
}
