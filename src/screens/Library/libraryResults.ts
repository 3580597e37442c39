import { weakMapMemoize } from '@reduxjs/toolkit';
import { ROUTINES } from '../../catalog/routines/routines';
import type { Routine } from '../../catalog/types';
import {
  isInCategory,
  type LibraryEntry,
  type LibraryFilters,
  matchesFilters,
} from '../../domain/library';
import { createRoutineSearch, createTaskSearch } from '../../domain/taskSearch';

const MAX_ROUTINE_COUNT = 2;
const MIN_ROUTINE_QUERY_LENGTH = 3;

/** Builds the index on the first call for a list of entries. */
export const getTaskSearch = weakMapMemoize(createTaskSearch);
const getRoutineSearch = weakMapMemoize(createRoutineSearch);

export interface LibraryCriteria extends LibraryFilters {
  query: string;
  /** Ignored while there is a query. */
  categoryKey: string | null;
}

export interface LibraryResults {
  entries: LibraryEntry[];
  /** Whether the entries match only some words of the query. */
  isPartial: boolean;
  /** The full matches that the age or setting filter excludes. */
  hiddenEntries: LibraryEntry[];
  routines: Routine[];
}

function findRoutines(query: string): Routine[] {
  if (query.length < MIN_ROUTINE_QUERY_LENGTH) {
    return [];
  }
  const { items, isPartial } = getRoutineSearch(ROUTINES)(query);
  return isPartial ? [] : items;
}

export function getLibraryResults(
  entries: LibraryEntry[],
  { query, categoryKey, ...filters }: LibraryCriteria,
): LibraryResults {
  const { items, isPartial } = query
    ? getTaskSearch(entries)(query)
    : {
        items: entries.filter(
          entry => !categoryKey || isInCategory(entry, categoryKey),
        ),
        isPartial: false,
      };
  return {
    entries: items.filter(entry => matchesFilters(entry, filters)),
    isPartial,
    hiddenEntries: isPartial
      ? []
      : items.filter(entry => !matchesFilters(entry, filters)),
    routines: findRoutines(query)
      .filter(routine => matchesFilters(routine, filters))
      .slice(0, MAX_ROUTINE_COUNT),
  };
}
