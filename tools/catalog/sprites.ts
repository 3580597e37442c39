import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';
import { SPRITE_DIRECTORY } from './paths';

const EMOJI_PREFIX = 'emoji:';

const spritePaths = new Map(
  readdirSync(SPRITE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith('.svg'))
    .map(relativePath => [
      path.basename(relativePath, '.svg'),
      path.join(SPRITE_DIRECTORY, relativePath),
    ]),
);

/** Returns the sprite's SVG elements, drawn on a 32 × 32 grid. */
export function readSprite(name: string): string {
  if (name.startsWith(EMOJI_PREFIX)) {
    const emoji = emojiSet.icons[name.slice(EMOJI_PREFIX.length)];
    if (!emoji) {
      throw new Error(`sprite "${name}" is not in fluent-emoji-flat`);
    }
    return emoji.body;
  }
  const filePath = spritePaths.get(name);
  if (!filePath) {
    throw new Error(`sprite "${name}" is not in ${SPRITE_DIRECTORY}`);
  }
  return readFileSync(filePath, 'utf8').replace(/<\/?svg[^>]*>/g, '');
}
