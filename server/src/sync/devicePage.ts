import { hash } from 'node:crypto';
import type { DeviceCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { encodeCursor } from '../http/cursors.js';
import { selectDeviceHead } from './heads.js';
import { selectDeviceSnapshot } from './queries.js';
import type { RowsByTable } from './rows.js';
import type { SyncCursor, SyncPage } from './schemas.js';

function buildPage(cursor: SyncCursor, snapshot?: RowsByTable): SyncPage {
  return {
    cursor: encodeCursor(cursor),
    has_more: false,
    is_snapshot: snapshot !== undefined,
    team_versions: cursor.versions,
    revoked_team_ids: [],
    rows: snapshot ?? {},
  };
}

/** Returns everything that a paired device may see, or an empty page when it has that already. */
export async function readDevicePage(
  database: Database,
  caller: DeviceCaller,
  cursor: SyncCursor | undefined,
  now: Date,
): Promise<SyncPage> {
  const { epoch, sync_version, snapshot_version } = await selectDeviceHead(
    database,
    caller,
  );
  const versions = { [caller.teamId]: sync_version };
  const cursorVersion = cursor?.versions[caller.teamId] ?? 0;
  if (
    cursor?.epoch === epoch &&
    cursorVersion >= snapshot_version &&
    cursorVersion <= sync_version
  ) {
    return buildPage({ ...cursor, versions });
  }

  const snapshot = await selectDeviceSnapshot(database, caller, now);
  const nextCursor = {
    epoch,
    versions,
    hash: hash('sha256', epoch + JSON.stringify(snapshot), 'base64url'),
  };
  return buildPage(
    nextCursor,
    nextCursor.hash === cursor?.hash ? undefined : snapshot,
  );
}
