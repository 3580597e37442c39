import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ApiSchemas } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectTable } from '../../redux/selectors/rows';
import { selectTasksById } from '../../redux/selectors/tasks';

export type HistoryEntry = ApiSchemas['HistoryEntry'];

export interface HistoryFilter {
  teamId: string;
  consumerId: string | null;
  date: string | null;
}

interface History {
  entries: HistoryEntry[];
  isLoading: boolean;
  error: Error | null;
  loadNextPage(): void;
  retryLoading(): void;
}

function getSortKey(entry: HistoryEntry): string {
  return entry.local_date + entry.completed_at + entry.id;
}

/** Returns the server's pages with the local copy on top, so recent completions show live and offline. */
export function useHistory({
  teamId,
  consumerId,
  date,
}: HistoryFilter): History {
  const { api } = useServices();
  const completionsById = useAppSelector(state =>
    selectTable(state, 'completions'),
  );
  const tasksById = useAppSelector(selectTasksById);
  const { data, error, fetchNextPage, hasNextPage, isFetching, refetch } =
    useInfiniteQuery({
      queryKey: ['history', teamId, consumerId, date],
      initialPageParam: undefined as string | undefined,
      queryFn: ({ pageParam, signal }) =>
        api.sendRequest('get', '/history', {
          query: {
            team_id: teamId,
            consumer_id: consumerId ?? undefined,
            from: date ?? undefined,
            to: date ?? undefined,
            cursor: pageParam,
          },
          signal,
        }),
      getNextPageParam: page => page.next_cursor,
    });

  const entries = useMemo(() => {
    const entriesById = new Map(
      data?.pages.flatMap(page => page.entries).map(entry => [entry.id, entry]),
    );
    for (const completion of Object.values(completionsById)) {
      const task =
        entriesById.get(completion.id) ?? tasksById[completion.task_id];
      const matchesFilter =
        completion.team_id === teamId &&
        (!consumerId || completion.consumer_id === consumerId) &&
        (!date || completion.local_date === date);
      if (task && matchesFilter) {
        const { title, image_ref, category } = task;
        entriesById.set(completion.id, {
          title,
          image_ref,
          category,
          recorded_by_name: null,
          ...entriesById.get(completion.id),
          ...completion,
        });
      }
    }
    return [...entriesById.values()]
      .filter(entry => !entry.deleted_at)
      .sort((first, second) =>
        getSortKey(first) < getSortKey(second) ? 1 : -1,
      );
  }, [completionsById, consumerId, data, date, tasksById, teamId]);

  return {
    entries,
    error,
    isLoading: isFetching,
    retryLoading: () => void refetch(),
    loadNextPage() {
      if (hasNextPage && !isFetching && !error) {
        void fetchNextPage();
      }
    },
  };
}
