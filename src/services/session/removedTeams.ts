import { TABLE_NAMES } from '../../domain/localCopy';
import { listRemovedTeams } from '../../domain/teams';
import type { Tables } from '../../domain/types';
import { deleteDraft } from '../../redux/slices/draftsSlice';
import type { CoreServices } from '../coreServices';

/** After a sync that removed a team, deletes what is kept outside the local copy: drafts and cached responses. */
export function deleteRemovedTeamData(
  { store, queryClient }: CoreServices,
  previousTables: Tables,
): void {
  const { localCopy, drafts } = store.getState();
  if (listRemovedTeams(previousTables.teams, localCopy.teams).length === 0) {
    return;
  }
  const removedIds = TABLE_NAMES.flatMap(table =>
    Object.keys(previousTables[table]).filter(id => !(id in localCopy[table])),
  );
  const hasRemovedId = (key: string): boolean =>
    removedIds.some(id => key.includes(id));

  for (const draftKey of Object.keys(drafts).filter(hasRemovedId)) {
    store.dispatch(deleteDraft(draftKey));
  }
  queryClient.removeQueries({
    predicate: query => hasRemovedId(query.queryHash),
  });
}
