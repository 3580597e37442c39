import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Message, SyncPage } from '../../domain/types';

export const MESSAGES_QUERY_KEY = 'messages';

/** Applies a sync's deletions to the cached pages of earlier messages, which the local copy does not hold. */
export function updateMessageCache(
  queryClient: QueryClient,
  syncPages: SyncPage[],
): void {
  const tombstonesById = new Map(
    syncPages
      .flatMap(page => page.rows.messages ?? [])
      .filter(message => message.deleted_at)
      .map(message => [message.id, message]),
  );
  if (tombstonesById.size === 0 && !syncPages[0]?.is_snapshot) {
    return;
  }
  const filters = { queryKey: [MESSAGES_QUERY_KEY] };
  queryClient.setQueriesData<InfiniteData<Message[]>>(
    filters,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page =>
          page.map(message => tombstonesById.get(message.id) ?? message),
        ),
      },
  );
  // A request in flight would restore the deleted content, and a snapshot omits earlier tombstones.
  void queryClient.invalidateQueries(filters);
}
