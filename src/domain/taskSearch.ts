import MiniSearch from 'minisearch';
import { findCatalogTask } from '../catalog/catalogTasks';
import type { AgeBand, Setting } from '../catalog/types';
import { normalizeSearchText } from './searchText';
import type { Task } from './types';

export interface TaskFilters {
  ageBand: AgeBand | null;
  setting: Setting | null;
}

export function matchesFilters(
  task: Task,
  { ageBand, setting }: TaskFilters,
): boolean {
  const suitsAge =
    !ageBand || task.age_bands.length === 0 || task.age_bands.includes(ageBand);
  return suitsAge && (!setting || task.setting === setting);
}

/** Indexes `tasks` and returns a function that lists the matches of a query, best first. */
export function createTaskSearch(tasks: Task[]): (query: string) => Task[] {
  const searchIndex = new MiniSearch({
    fields: ['title', 'synonyms'],
    processTerm: normalizeSearchText,
    searchOptions: {
      boost: { title: 3 },
      combineWith: 'AND',
      fuzzy: 0.2,
      prefix: true,
    },
  });
  searchIndex.addAll(
    tasks.map((task, index) => ({
      id: index,
      title: task.title,
      synonyms: findCatalogTask(task.builtin_key ?? '')?.synonyms.join(' '),
    })),
  );
  return query =>
    query.trim()
      ? searchIndex.search(query).flatMap(result => tasks[result.id] ?? [])
      : tasks;
}
