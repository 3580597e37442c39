import { createSelector } from '@reduxjs/toolkit';
import { splitWords } from '../../domain/searchText';
import type { Resource } from '../../domain/types';
import { selectRows } from '../../redux/selectors/rows';
import { selectActiveTeam } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';

/** Returns the resources of the active team, ordered by title. */
export const selectTeamResources = createSelector(
  [(state: RootState) => selectRows(state, 'resources'), selectActiveTeam],
  (resources, team) =>
    resources
      .filter(resource => resource.team_id === team?.id)
      .sort((first, second) => first.title.localeCompare(second.title)),
);

/** Returns the resources whose title, note or file name has every word of `query`. Punctuation is ignored. */
export function searchResources(
  resources: Resource[],
  query: string,
): Resource[] {
  const queryWords = splitWords(query);
  return resources.filter(({ title, note, file }) => {
    // Joining adjacent numbers lets "5550142" match "555-0142".
    const text = splitWords([title, note, file?.name].join(' '))
      .join(' ')
      .replace(/(\d) (?=\d)/g, '$1');
    return queryWords.every(word => text.includes(word));
  });
}
