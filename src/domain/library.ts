import { findCatalogTask } from '../catalog/catalogTasks';
import type { AgeBand, CatalogTask, Setting } from '../catalog/types';
import { getCatalogRef } from './tasks';
import type { Task, Team } from './types';

/** The key of the category that contains a team's custom tasks. */
export const CUSTOM_CATEGORY_KEY = 'custom';

/** A task as the Library lists it. It has no task id, which costs a hash for each built-in task. */
export interface LibraryEntry extends Pick<
  Task,
  'source' | 'title' | 'category' | 'setting' | 'image_ref'
> {
  /** The catalog key of a built-in task, or the id of a custom task. */
  key: string;
  /** Empty when the task suits every age. */
  age: AgeBand[];
  synonyms: string[];
  stepCount: number;
}

export interface LibraryFilters {
  ageBand: AgeBand | null;
  setting: Setting | null;
}

export const NO_FILTERS: LibraryFilters = { ageBand: null, setting: null };

export function getEntryKey(task: Task): string {
  return task.source === 'builtin' && task.builtin_key
    ? task.builtin_key
    : task.id;
}

export function buildCatalogEntry(task: CatalogTask): LibraryEntry {
  return {
    key: task.key,
    source: 'builtin',
    title: task.title,
    category: task.category,
    setting: task.setting,
    image_ref: getCatalogRef(task.image),
    age: task.age,
    synonyms: task.synonyms,
    stepCount: task.steps.length,
  };
}

export function getCatalogEntry(taskKey: string): LibraryEntry {
  const task = findCatalogTask(taskKey);
  if (!task) {
    throw new Error(`taskKey "${taskKey}" is not in the catalog`);
  }
  return buildCatalogEntry(task);
}

/** A copy of a built-in task inherits its synonyms. */
export function buildCustomEntry(task: Task): LibraryEntry {
  return {
    key: task.id,
    source: 'custom',
    title: task.title,
    category: task.category,
    setting: task.setting,
    image_ref: task.image_ref,
    age: task.age_bands,
    synonyms: findCatalogTask(task.builtin_key ?? '')?.synonyms ?? [],
    stepCount: task.steps.length,
  };
}

export function matchesFilters(
  { age, setting }: Pick<LibraryEntry, 'age' | 'setting'>,
  filters: LibraryFilters,
): boolean {
  const suitsAge =
    !filters.ageBand || age.length === 0 || age.includes(filters.ageBand);
  return suitsAge && (!filters.setting || setting === filters.setting);
}

/** Puts work first for a work crew, and school first for a school. The order is otherwise kept. */
export function sortByTeamSetting<Entry extends { setting: Setting }>(
  entries: readonly Entry[],
  teamKind: Team['kind'] | undefined,
): Entry[] {
  return [
    ...entries.filter(entry => entry.setting === teamKind),
    ...entries.filter(entry => entry.setting !== teamKind),
  ];
}

export function isInCategory(
  entry: LibraryEntry,
  categoryKey: string,
): boolean {
  return categoryKey === CUSTOM_CATEGORY_KEY
    ? entry.source === 'custom'
    : entry.category === categoryKey;
}
