import { applySyncPages } from '../../domain/localCopy';
import { completeSync } from '../../redux/actions';
import { markEntriesUnsent } from '../../redux/slices/outboxSlice';
import type { AppStore, RootState } from '../../redux/store';
import type { CoreServices } from '../coreServices';
import { deleteRemovedTeamData } from '../session/removedTeams';
import { updateMessageCache } from './messageCache';
import { fetchSyncPage, type PageOptions } from './syncPages';

/** A pull contains every entry accepted before it began, unless the database was restored from a backup. */
function resendLostEntries(store: AppStore, initialState: RootState): void {
  const lostEntryIds = Object.keys(store.getState().outbox.queue).filter(
    id => initialState.outbox.queue[id]?.acceptedVersion,
  );
  if (lostEntryIds.length > 0) {
    store.dispatch(markEntriesUnsent(lostEntryIds));
  }
}

/** Reads every page of changes and applies them together, so the local copy is never half updated. */
export async function pullChanges(
  services: CoreServices,
  options?: PageOptions,
): Promise<void> {
  const { api, store, adapters } = services;
  const initialState = store.getState();

  let page = await fetchSyncPage(api, initialState.sync.cursor, options);
  let pages = [page];
  while (page.has_more) {
    page = await fetchSyncPage(api, page.cursor, options);
    pages = page.is_snapshot ? [page] : [...pages, page];
  }

  // The pages are obsolete when a concurrent pull finished first or the session changed.
  const state = store.getState();
  if (
    state.sync.cursor !== initialState.sync.cursor ||
    state.session.identity !== initialState.session.identity
  ) {
    return;
  }
  updateMessageCache(services.queryClient, pages);
  const time = adapters.clock.getTime();
  store.dispatch(
    completeSync({
      tables: applySyncPages(state.localCopy, pages, time),
      cursor: page.cursor,
      teamVersions: page.team_versions,
      revokedTeamIds: pages.flatMap(({ revoked_team_ids }) => revoked_team_ids),
      time,
    }),
  );
  resendLostEntries(store, initialState);
  deleteRemovedTeamData(services, state.localCopy);
}
