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

/** The server's order: by local_date, then completed_at, then id. */
function isOlder(first: Completion, second: Completion): boolean {
  if (first.local_date !== second.local_date) {
    return first.local_date < second.local_date;
  }
  return first.completed_at === second.completed_at
    ? first.id < second.id
    : first.completed_at < second.completed_at;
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
  const pageEndEntry = hasNextPage ? serverEntries.at(-1) : undefined;
  const entriesById = new Map(serverEntries.map(entry => [entry.id, entry]));
  for (const completion of localCompletions) {
    const serverEntry = entriesById.get(completion.id);
    const task = serverEntry ?? tasksById[completion.task_id];
    if (
      task &&
      matchesFilter(completion, filter) &&
      !(pageEndEntry && isOlder(completion, pageEndEntry))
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
    .sort((first, second) => (isOlder(first, second) ? 1 : -1));
}
