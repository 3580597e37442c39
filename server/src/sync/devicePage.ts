import type { DeviceCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { encodeCursor } from '../http/cursors.js';
import { selectDeviceHead, selectDeviceRows } from './deviceQueries.js';
import type { SyncCursor, SyncPage } from './schemas.js';

/**
 * Returns the changes to the rows that a paired device may see. When that set of rows differs from
 * the cursor's, it returns a snapshot, because a row can enter or leave the set without changing.
 */
export async function readDevicePage(
  database: Database,
  caller: DeviceCaller,
  cursor: SyncCursor | undefined,
  now: Date,
): Promise<SyncPage> {
  const fromVersion = cursor?.versions[caller.teamId] ?? 0;
  const [{ epoch, sync_version, scope_hash }, changes] = await Promise.all([
    selectDeviceHead(database, caller, now),
    selectDeviceRows(database, caller, fromVersion, now),
  ]);
  const isCursorObsolete =
    cursor !== undefined &&
    (cursor.epoch !== epoch || cursor.hash !== scope_hash);
  const versions = { [caller.teamId]: sync_version };
  return {
    cursor: encodeCursor({ epoch, versions, hash: scope_hash }),
    has_more: false,
    is_snapshot: fromVersion === 0 || isCursorObsolete,
    team_versions: versions,
    revoked_team_ids: [],
    tables: isCursorObsolete
      ? await selectDeviceRows(database, caller, 0, now)
      : changes,
  };
}
