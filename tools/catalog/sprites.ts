import { readFileSync } from 'node:fs';
import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';
import type { PlaceholderValues } from './placeholders';
import { resolveSpritePath } from './spriteFiles';

const EMOJI_PREFIX = 'emoji:';
const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;
const USE_ELEMENT_PATTERN = /<use href="#([^"]+)"([^>]*)\/>/g;

function readEmoji(name: string): string {
  const emoji = emojiSet.icons[name.slice(EMOJI_PREFIX.length)];
  if (!emoji) {
    throw new Error(`sprite "${name}" is not in fluent-emoji-flat`);
  }
  return emoji.body;
}

function readSprite(name: string): string {
  // Strip comments and whitespace so that they do not affect the manifest hash.
  return readFileSync(resolveSpritePath(name), 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/<\/?svg[^>]*>/g, '')
    .replace(/>\s+</g, '><')
    .trim();
}

/**
 * Returns the sprite's SVG elements on a 32 × 32 grid, with each `{{placeholder}}`
 * substituted and each `<use href="#sprite"/>` replaced by that sprite.
 */
export function expandSprite(name: string, values: PlaceholderValues): string {
  // An emoji's <use> elements refer to its own <defs>, not to sprites.
  if (name.startsWith(EMOJI_PREFIX)) {
    return readEmoji(name);
  }
  return readSprite(name)
    .replace(PLACEHOLDER_PATTERN, (placeholder, key: string) => {
      const value = values[key];
      if (value === undefined) {
        throw new Error(
          `sprite "${name}" has an unknown placeholder ${placeholder}`,
        );
      }
      return value;
    })
    .replace(
      USE_ELEMENT_PATTERN,
      (_element, partName: string, attributes: string) =>
        `<g${attributes}>${expandSprite(partName, values)}</g>`,
    );
}
