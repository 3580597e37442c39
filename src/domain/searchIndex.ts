import MiniSearch, { type SearchResult } from 'minisearch';
import { stemmer } from 'stemmer';
import { isStopWordPrefix, listTranspositions, splitWords } from './searchText';

const FIELD_WEIGHTS: Record<string, number> = {
  title: 4,
  keywords: 2,
  category: 1,
};
const FIELD_NAMES = Object.keys(FIELD_WEIGHTS);
// A whole keyword outranks a prefix of a title word: "pill" means medicine, not pillowcases.
const PREFIX_WEIGHT = 0.2;
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TWO_TYPO_WORD_LENGTH = 6;

export interface SearchFields {
  title: string;
  keywords: string;
  category: string;
}

/** Indexes each word of `documents` as written, for prefixes, and by its stem, for inflections. */
export function buildSearchIndex(documents: SearchFields[]): MiniSearch {
  const index = new MiniSearch({
    fields: FIELD_NAMES,
    tokenize: splitWords,
    processTerm: word => [word, stemmer(word)],
    searchOptions: { processTerm: word => word },
  });
  index.addAll(documents.map((fields, id) => ({ id, ...fields })));
  return index;
}

function searchFuzzy(
  index: MiniSearch,
  word: string,
  {
    maxEditCount,
    prefixLength,
  }: { maxEditCount: number; prefixLength: number },
): SearchResult[] {
  const prefix = word.slice(0, prefixLength);
  return index.search(word, {
    fuzzy: maxEditCount,
    filter: ({ terms }) => terms.some(term => term.startsWith(prefix)),
  });
}

/** More edits require a longer common prefix, so that "vacume" is "vacuum" but "diaper" is not "dinner". */
function searchMisspelledWord(index: MiniSearch, word: string): SearchResult[] {
  const oneEditResults = [
    ...searchFuzzy(index, word, { maxEditCount: 1, prefixLength: 1 }),
    ...index.search({ queries: listTranspositions(word) }),
  ];
  return oneEditResults.length === 0 && word.length >= MIN_TWO_TYPO_WORD_LENGTH
    ? searchFuzzy(index, word, { maxEditCount: 2, prefixLength: 3 })
    : oneEditResults;
}

function getFieldWeight({ match }: SearchResult): number {
  let maxWeight = 0;
  for (const fields of Object.values(match)) {
    for (const field of fields) {
      maxWeight = Math.max(maxWeight, FIELD_WEIGHTS[field] ?? 0);
    }
  }
  return maxWeight;
}

/** Returns scores by document index. A word is treated as misspelled only when it matches nothing. */
export function scoreWord(
  index: MiniSearch,
  word: string,
): Map<number, number> {
  const scores = new Map<number, number>();
  function setScores(results: SearchResult[], weight = 1): void {
    results.forEach(result =>
      scores.set(result.id, weight * getFieldWeight(result)),
    );
  }

  // A single letter starts a keyword of most documents, so it searches only titles.
  const fields = word.length === 1 ? ['title'] : FIELD_NAMES;
  setScores(index.search(word, { prefix: true, fields }), PREFIX_WEIGHT);
  if (!isStopWordPrefix(word)) {
    setScores(index.search(stemmer(word)));
  }
  if (scores.size === 0 && word.length >= MIN_TYPO_WORD_LENGTH) {
    setScores(searchMisspelledWord(index, word));
  }
  return scores;
}
