import type { AccountCaller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { encodeCursor } from '../http/cursors.js';
import { selectAccountHead, type TeamHead } from './heads.js';
import { findPageEndVersion, selectTeamChanges } from './queries.js';
import type { RowsByTable } from './rows.js';
import type { SyncCursor, SyncPage } from './schemas.js';

/** A page ends with the version in which it reaches this many rows. */
const PAGE_ROW_COUNT = 5000;

async function readTeamPage(
  database: Database,
  team: TeamHead,
  fromVersion: number,
  now: Date,
): Promise<{ rows: RowsByTable; toVersion: number }> {
  const range = { teamId: team.id, fromVersion, toVersion: team.sync_version };
  if (range.toVersion > fromVersion + 1) {
    range.toVersion = await findPageEndVersion(
      database,
      range,
      PAGE_ROW_COUNT,
      now,
    );
  }
  const rows = await selectTeamChanges(database, range, now);
  if (team.role === 'viewer' && rows.consumers) {
    rows.consumers = rows.consumers.map(consumer => ({
      ...consumer,
      pin_hash: null,
    }));
  }
  return { rows, toVersion: range.toVersion };
}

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

  let rows: RowsByTable = {};
  const changedTeam = teams.find(hasChanges);
  if (changedTeam) {
    const teamPage = await readTeamPage(
      database,
      changedTeam,
      versions[changedTeam.id] ?? 0,
      now,
    );
    rows = teamPage.rows;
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
    rows,
  };
}
