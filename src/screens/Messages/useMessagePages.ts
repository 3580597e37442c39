import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { appendEarlierMessages } from '../../domain/messages';
import type { Message } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectRecentMessages } from '../../redux/selectors/messages';
import { MESSAGES_QUERY_KEY } from '../../services/sync/messageCache';

export interface MessagePages {
  /** Consecutive sequences, newest first. Includes tombstones. */
  messages: Message[];
  hasEarlierMessages: boolean;
  isLoading: boolean;
  error: Error | null;
  loadEarlierMessages(): void;
}

/** The first page overlaps the local copy, so it also has the messages that the local copy drops next. */
export function useMessagePages(teamId: string): MessagePages {
  const { api } = useServices();
  const recentMessages = useAppSelector(state =>
    selectRecentMessages(state, teamId),
  );
  const [isEnabled, setIsEnabled] = useState(false);
  const { data, error, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [MESSAGES_QUERY_KEY, teamId],
    enabled: isEnabled,
    initialPageParam: undefined as number | undefined,
    async queryFn({ pageParam, signal }): Promise<Message[]> {
      const query = { team_id: teamId, before_sequence: pageParam };
      return (await api.sendRequest('get', '/messages', { query, signal }))
        .messages;
    },
    getNextPageParam: page => page.at(-1)?.sequence,
  });
  const messages = useMemo(
    () => appendEarlierMessages(recentMessages, data?.pages.flat() ?? []),
    [data, recentMessages],
  );

  return {
    messages,
    hasEarlierMessages: (messages.at(-1)?.sequence ?? 0) > 1,
    isLoading: isFetching,
    error,
    loadEarlierMessages() {
      setIsEnabled(true);
      // Pages that no longer adjoin the local copy are fetched again from the newest message.
      const fetchPages =
        messages.length > recentMessages.length ? fetchNextPage : refetch;
      void fetchPages({ cancelRefetch: false });
    },
  };
}
