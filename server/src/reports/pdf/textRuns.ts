import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import { findFontFamily, type FontFamily, LEXEND, NOTO_SANS } from './fonts.js';

export const REPLACEMENT_CHARACTER = '\uFFFD';

/** Adjacent characters that one font draws. */
export interface TextRun {
  text: string;
  family: FontFamily;
}

// The package is CommonJS, but its declarations describe an ES default export.
const bidi: Bidi = createRequire(import.meta.url)('bidi-js')();
const segmenter = new Intl.Segmenter();

export function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

export function isPrintable(text: string): boolean {
  return splitGraphemes(normalizeText(text)).every(findFontFamily);
}

function normalizeText(text: string): string {
  return text.normalize().replace(/[\s\p{Cc}]+/gu, ' ');
}

/** Returns the graphemes from left to right, by the Unicode Bidirectional Algorithm. */
function listVisualGraphemes(text: string): string[] {
  const embedding = bidi.getEmbeddingLevels(text);
  const mirroredCharacters = bidi.getMirroredCharactersMap(
    text,
    embedding.levels,
  );
  const graphemesByIndex = new Map(
    Array.from(segmenter.segment(text), ({ index, segment }) => [
      index,
      segment,
    ]),
  );
  return bidi
    .getReorderedIndices(text, embedding)
    .flatMap(
      index =>
        mirroredCharacters.get(index) ?? graphemesByIndex.get(index) ?? [],
    );
}

/** Returns the runs of one line from left to right. PDFKit has no font fallback of its own. */
export function splitTextRuns(text: string): TextRun[] {
  // These characters need no fallback or reordering, and are most of a report.
  if (/^[ -~’—]*$/.test(text)) {
    return [{ text, family: LEXEND }];
  }
  const runs: TextRun[] = [];
  for (const grapheme of listVisualGraphemes(normalizeText(text))) {
    const family = findFontFamily(grapheme);
    const run: TextRun = family
      ? { text: grapheme, family }
      : { text: REPLACEMENT_CHARACTER, family: NOTO_SANS };
    const lastRun = runs.at(-1);
    if (lastRun?.family !== run.family) {
      runs.push(run);
    } else if (run.family.isRightToLeft) {
      lastRun.text = run.text + lastRun.text;
    } else {
      lastRun.text += run.text;
    }
  }
  return runs;
}
