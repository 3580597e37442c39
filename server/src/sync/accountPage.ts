import type { AccountCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { encodeCursor } from '../http/cursors.js';
import {
  selectAccountHead,
  selectTeamPage,
  type TeamHead,
} from './accountQueries.js';
import type { ColumnsByTable, SyncCursor, SyncPage } from './schemas.js';

/** Returns the next changes of the first team that has any. Memberships decide access, not the cursor. */
export async function readAccountPage(
  database: Database,
  caller: AccountCaller,
  cursor: SyncCursor | undefined,
  now: Date,
): Promise<SyncPage> {
  const { epoch, teams } = await selectAccountHead(database, caller.profileId);
  const cursorVersions = cursor?.epoch === epoch ? cursor.versions : undefined;
  const versions = Object.fromEntries(
    teams.map(team => [team.id, cursorVersions?.[team.id] ?? 0]),
  );
  const hasChanges = (team: TeamHead): boolean =>
    team.sync_version > (versions[team.id] ?? 0);

  let tables: ColumnsByTable = {};
  const changedTeam = teams.find(hasChanges);
  if (changedTeam) {
    const teamPage = await selectTeamPage(
      database,
      changedTeam,
      versions[changedTeam.id] ?? 0,
      now,
    );
    tables = teamPage.tables;
    if (changedTeam.role === 'viewer') {
      tables.consumers?.pin_hash.fill(null);
    }
    versions[changedTeam.id] = teamPage.toVersion;
  }

  return {
    cursor: encodeCursor({ epoch, versions }),
    has_more: teams.some(hasChanges),
    is_snapshot: cursorVersions === undefined,
    team_versions: versions,
    revoked_team_ids: Object.keys(cursorVersions ?? {}).filter(
      teamId => !(teamId in versions),
    ),
    tables,
  };
}
