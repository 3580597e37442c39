import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useRefreshOnSync } from '../../hooks/useRefreshOnSync';
import { useAppSelector } from '../../redux/hooks';
import { selectTable } from '../../redux/selectors/rows';
import { selectTasksById } from '../../redux/selectors/tasks';
import {
  type HistoryEntry,
  type HistoryFilter,
  mergeHistory,
} from './historyEntries';
import { useRemovedIds } from './useRemovedIds';

interface History {
  entries: HistoryEntry[];
  isLoading: boolean;
  error: Error | null;
  loadNextPage(): void;
  retryLoading(): void;
}

/** Returns the server's pages with the local copy on top, so recent completions show live and offline. */
export function useHistory(filter: HistoryFilter): History {
  const { api } = useServices();
  const completionsById = useAppSelector(state =>
    selectTable(state, 'completions'),
  );
  const tasksById = useAppSelector(selectTasksById);
  const removedIds = useRemovedIds();
  const query = useInfiniteQuery({
    queryKey: ['history', filter],
    // A cached page could hold a completion that has been removed since.
    gcTime: 0,
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }) =>
      api.sendRequest('get', '/history', {
        query: { ...filter, cursor: pageParam },
        signal,
      }),
    getNextPageParam: page => page.next_cursor,
  });
  const { data, error, fetchNextPage, hasNextPage, isFetchingNextPage } = query;
  // A refetch requests every loaded page again, so a long list relies on the local copy alone.
  useRefreshOnSync(query, {
    isEnabled: query.isError || data?.pages.length === 1,
  });

  const entries = useMemo(
    () =>
      mergeHistory({
        serverEntries:
          data?.pages
            .flatMap(page => page.entries)
            .filter(entry => !removedIds.includes(entry.id)) ?? [],
        hasNextPage,
        localCompletions: Object.values(completionsById),
        tasksById,
        filter,
      }),
    [completionsById, data, filter, hasNextPage, removedIds, tasksById],
  );

  return {
    entries,
    error,
    isLoading: query.isLoading || isFetchingNextPage,
    retryLoading: () =>
      void (query.isFetchNextPageError ? fetchNextPage() : query.refetch()),
    loadNextPage() {
      if (hasNextPage && !isFetchingNextPage && !error) {
        void fetchNextPage();
      }
    },
  };
}
