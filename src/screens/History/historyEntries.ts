import type { ApiSchemas, Completion, Task } from '../../domain/types';

export type HistoryEntry = ApiSchemas['HistoryEntry'];

/** The query of GET /history. */
export interface HistoryFilter {
  team_id: string;
  consumer_id?: string;
  from?: string;
  to?: string;
}

interface HistorySources {
  /** Newest first. */
  serverEntries: HistoryEntry[];
  hasNextPage: boolean;
  /** Includes tombstones. */
  localCompletions: Completion[];
  tasksById: Record<string, Task>;
  filter: HistoryFilter;
}

function getSortKey(completion: Completion): string {
  return completion.local_date + completion.completed_at + completion.id;
}

function matchesFilter(
  completion: Completion,
  { team_id, consumer_id, from, to }: HistoryFilter,
): boolean {
  return (
    completion.team_id === team_id &&
    (!consumer_id || completion.consumer_id === consumer_id) &&
    (!from || completion.local_date >= from) &&
    (!to || completion.local_date <= to)
  );
}

/** Local completions older than the loaded pages wait for their page, so each page extends the list. */
export function mergeHistory({
  serverEntries,
  hasNextPage,
  localCompletions,
  tasksById,
  filter,
}: HistorySources): HistoryEntry[] {
  const oldestEntry = serverEntries.at(-1);
  const minSortKey = hasNextPage && oldestEntry ? getSortKey(oldestEntry) : '';
  const entriesById = new Map(serverEntries.map(entry => [entry.id, entry]));
  for (const completion of localCompletions) {
    const serverEntry = entriesById.get(completion.id);
    const task = serverEntry ?? tasksById[completion.task_id];
    if (
      task &&
      matchesFilter(completion, filter) &&
      getSortKey(completion) >= minSortKey
    ) {
      const { title, image_ref, category } = task;
      entriesById.set(completion.id, {
        ...completion,
        title,
        image_ref,
        category,
        recorded_by_name: serverEntry?.recorded_by_name ?? null,
      });
    }
  }
  return [...entriesById.values()]
    .filter(entry => !entry.deleted_at)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}
