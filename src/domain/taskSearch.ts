import { lruMemoize } from '@reduxjs/toolkit';
import { findCatalogCategory } from '../catalog/catalogTasks';
import type { Routine } from '../catalog/types';
import type { LibraryEntry } from './library';
import { buildSearchIndex, scoreWord, type SearchFields } from './searchIndex';
import {
  getQueryWords,
  isStopWordPrefix,
  normalizeSearchText,
} from './searchText';

const CACHED_WORD_COUNT = 8;
const TITLE_EQUALS_SCORE = 1;
const TITLE_CONTAINS_SCORE = 0.5;

export interface SearchMatches<Item> {
  /** The items that match the most words of the query, best first. */
  items: Item[];
  /** Whether the items match only some of the words. */
  isPartial: boolean;
}

export type Search<Item> = (query: string) => SearchMatches<Item>;

/** Breaks ties with the stop words included: "go to bed" ranks "Go to bed" above "Make the bed". */
function scorePhrase(title: string, phrase: string): number {
  if (title === phrase) {
    return TITLE_EQUALS_SCORE;
  }
  return title.includes(phrase) ? TITLE_CONTAINS_SCORE : 0;
}

/** Indexes `items`. Items with equal scores keep their order. */
export function createSearch<Item>(
  items: Item[],
  getFields: (item: Item) => SearchFields,
): Search<Item> {
  const documents = items.map(getFields);
  const titles = documents.map(({ title }) => normalizeSearchText(title));
  const index = buildSearchIndex(documents);
  // A keystroke changes only one word of the query.
  const getWordScores = lruMemoize((word: string) => scoreWord(index, word), {
    maxSize: CACHED_WORD_COUNT,
  });

  return query => {
    const phrase = normalizeSearchText(query);
    const words = getQueryWords(query).map((word, wordIndex) => ({
      scores: getWordScores(word),
      // The "m" of "brush m" may become "my".
      isRequired: wordIndex === 0 || !isStopWordPrefix(word),
    }));
    const requiredWords = words.filter(word => word.isRequired);
    const candidates = items.map((item, itemIndex) => ({
      item,
      wordCount: requiredWords.filter(word => word.scores.has(itemIndex))
        .length,
      score: words.reduce(
        (sum, word) => sum + (word.scores.get(itemIndex) ?? 0),
        scorePhrase(titles[itemIndex] ?? '', phrase),
      ),
    }));
    const maxWordCount = Math.max(
      1,
      ...candidates.map(({ wordCount }) => wordCount),
    );
    return {
      items: candidates
        .filter(({ wordCount }) => wordCount === maxWordCount)
        .sort((first, second) => second.score - first.score)
        .map(({ item }) => item),
      isPartial: maxWordCount < requiredWords.length,
    };
  };
}

export function createTaskSearch(
  entries: LibraryEntry[],
): Search<LibraryEntry> {
  return createSearch(entries, entry => {
    const category = findCatalogCategory(entry.category ?? '');
    return {
      title: entry.title,
      keywords: entry.synonyms.join(' '),
      category: category ? [category.name, ...category.synonyms].join(' ') : '',
    };
  });
}

export function createRoutineSearch(routines: Routine[]): Search<Routine> {
  return createSearch(routines, routine => ({
    title: routine.title,
    keywords: routine.description,
    category: `${routine.setting} routine`,
  }));
}
