/** Returns `text` in lower case, without accents or surrounding spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

// prettier-ignore
const STOP_WORDS = [
  'a', 'an', 'and', 'at', 'do', 'doing', 'for', 'go', 'going', 'have', 'her', 'his', 'how', 'i',
  'is', 'my', 'of', 'our', 'please', 'some', 'the', 'their', 'time', 'to', 'with', 'your',
];
const WORD_SEPARATOR_PATTERN = /[\s.,;:!?()/&+"“”–—-]+/;

/** Returns the normalized words of `text`, without apostrophes. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/['’]/g, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word !== '');
}

/** Drops stop words unless the query has no others: "to" may be a prefix of "toilet". */
export function getQueryWords(query: string): string[] {
  const words = [...new Set(splitWords(query))];
  const contentWords = words.filter(word => !STOP_WORDS.includes(word));
  return contentWords.length > 0 ? contentWords : words;
}

export function isStopWordPrefix(word: string): boolean {
  return STOP_WORDS.some(stopWord => stopWord.startsWith(word));
}

/** Returns each spelling of `word` with two adjacent letters swapped. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );
}
