import type { DeviceCaller } from '../auth/callers.js';
import { encodeCursor } from '../http/cursors.js';
import type { Services } from '../services.js';
import { selectDevicePage } from './deviceQueries.js';
import type { Page } from './pages.js';
import type { SyncCursor } from './schemas.js';

/**
 * Returns the changes to the rows that a paired device may see. When that set of rows differs from
 * the cursor's, it returns a snapshot, because a row can enter or leave the set without changing.
 */
export async function readDevicePage(
  services: Services,
  caller: DeviceCaller,
  cursor: SyncCursor | undefined,
): Promise<Page> {
  const fromVersion = cursor?.versions[caller.teamId] ?? 0;
  const { epoch, sync_version, scope_hash, blocks } = await selectDevicePage(
    services.lookupPool,
    caller,
    fromVersion,
    services.clock.getTime(),
  );
  if (cursor && (cursor.epoch !== epoch || cursor.hash !== scope_hash)) {
    return readDevicePage(services, caller, undefined);
  }
  const versions = { [caller.teamId]: sync_version };
  return {
    cursor: encodeCursor({ epoch, versions, hash: scope_hash }),
    has_more: false,
    is_snapshot: fromVersion === 0,
    team_versions: versions,
    revoked_team_ids: [],
    blocks,
  };
}
