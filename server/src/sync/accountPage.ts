import type { AccountCaller } from '../auth/callers.js';
import { encodeCursor } from '../http/cursors.js';
import type { Services } from '../services.js';
import {
  selectAccountHead,
  selectTeamPage,
  type TeamHead,
} from './accountQueries.js';
import type { Page } from './pages.js';
import type { SyncCursor } from './schemas.js';

/** Returns the next changes of the first team that has any. Memberships decide access, not the cursor. */
export async function readAccountPage(
  services: Services,
  caller: AccountCaller,
  cursor: SyncCursor | undefined,
): Promise<Page> {
  const { epoch, teams } = await selectAccountHead(
    services.lookupPool,
    caller.profileId,
  );
  const cursorVersions = cursor?.epoch === epoch ? cursor.versions : undefined;
  const versions = Object.fromEntries(
    teams.map(team => [team.id, cursorVersions?.[team.id] ?? 0]),
  );
  const isAheadOfCursor = (team: TeamHead): boolean =>
    team.sync_version > (versions[team.id] ?? 0);

  const changedTeam = teams.find(isAheadOfCursor);
  const teamPage =
    changedTeam &&
    (await selectTeamPage(
      services,
      changedTeam,
      versions[changedTeam.id] ?? 0,
    ));
  if (teamPage) {
    versions[changedTeam.id] = teamPage.toVersion;
  }

  return {
    cursor: encodeCursor({ epoch, versions }),
    has_more: teamPage?.hasMore || teams.some(isAheadOfCursor),
    is_snapshot: cursorVersions === undefined,
    team_versions: versions,
    revoked_team_ids: Object.keys(cursorVersions ?? {}).filter(
      teamId => !(teamId in versions),
    ),
    blocks: teamPage?.blocks ?? [],
  };
}
