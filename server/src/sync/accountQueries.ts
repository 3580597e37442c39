import { NIL as NIL_UUID } from 'uuid';
import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import { SYNCED_MESSAGE_COUNT } from '../limits.js';
import type { Role } from '../teams/schemas.js';
import {
  createLargeResultReader,
  createSmallResultReader,
  getFirstRetainedDate,
  type RowSources,
} from './rowQueries.js';
import type { ColumnsByTable } from './schemas.js';

/** A page ends with the version in which it reaches this many rows, about 500 kB compressed. */
const PAGE_ROW_COUNT = 10_000;

export interface TeamHead {
  id: string;
  role: Role;
  sync_version: number;
}

interface AccountHead {
  epoch: string;
  teams: TeamHead[];
}

export async function selectAccountHead(
  database: Database,
  profileId: string,
): Promise<AccountHead> {
  const result = await database.query<AccountHead>(
    prepareStatement(`SELECT (SELECT epoch FROM sync_epoch), coalesce(json_agg(heads ORDER BY id), '[]') AS teams
     FROM (
       SELECT teams.id, role, teams.sync_version
       FROM memberships JOIN teams ON teams.id = team_id
       WHERE profile_id = $1 AND memberships.deleted_at IS NULL
     ) AS heads`),
    [profileId],
  );
  return getSingleRow(result);
}

// $1 is the team, ($2, $3] the range of versions, and $4 the first retained date.
const IN_RANGE = 'team_id = $1 AND sync_version > $2 AND sync_version <= $3';
// A first sync needs no tombstones.
const CHANGED = `${IN_RANGE} AND (deleted_at IS NULL OR $2 > 0)`;
const CHANGED_AND_RECENT = `${IN_RANGE} AND local_date >= $4`;
// The tombstone of an earlier message removes it from the pages that a phone has loaded.
const CHANGED_MESSAGES = `${IN_RANGE} AND (
  sequence > (SELECT max(sequence) FROM messages WHERE team_id = $1) - ${SYNCED_MESSAGE_COUNT}
  OR (deleted_at IS NOT NULL AND $2 > 0)
)`;

const TEAM_ROW_SOURCES: RowSources = {
  teams: 'teams WHERE id = $1',
  // The tombstone of a deleted account has no profile.
  memberships: `(SELECT memberships.id, team_id, role, updated_at, deleted_at, sync_version,
                   coalesce(profile_id, '${NIL_UUID}') AS profile_id,
                   coalesce(display_name, '') AS display_name, coalesce(email, '') AS email
                 FROM memberships LEFT JOIN profiles ON profiles.id = profile_id) AS members
                WHERE ${CHANGED}`,
  consumers: `consumers WHERE ${CHANGED}`,
  devices: `devices WHERE ${CHANGED}`,
  tasks: `tasks WHERE ${CHANGED}`,
  list_items: `list_items WHERE ${CHANGED}`,
  schedule_exceptions: `schedule_exceptions WHERE ${CHANGED_AND_RECENT}`,
  absences: `absences WHERE ${CHANGED_AND_RECENT}`,
  completions: `completions WHERE ${CHANGED_AND_RECENT}`,
  messages: `messages WHERE ${CHANGED_MESSAGES}`,
  resources: `resources WHERE ${CHANGED}`,
};

const SELECT_PAGE_END = `${Object.values(TEAM_ROW_SOURCES)
  .map(source => `SELECT sync_version FROM ${source}`)
  .join(' UNION ALL ')}
  ORDER BY sync_version OFFSET ${PAGE_ROW_COUNT - 1} LIMIT 1`;

const readOneVersion = createSmallResultReader(TEAM_ROW_SOURCES);
const readManyVersions = createLargeResultReader(TEAM_ROW_SOURCES);

/** Returns the team's next page of changes: those with fromVersion < sync_version <= toVersion. */
export async function selectTeamPage(
  database: Database,
  team: TeamHead,
  fromVersion: number,
  now: Date,
): Promise<{ tables: ColumnsByTable; toVersion: number }> {
  const firstDate = getFirstRetainedDate(now);
  const listValues = (toVersion: number): unknown[] => [
    team.id,
    fromVersion,
    toVersion,
    firstDate,
  ];
  if (team.sync_version === fromVersion + 1) {
    const toVersion = team.sync_version;
    return {
      tables: await readOneVersion(database, listValues(toVersion)),
      toVersion,
    };
  }

  const pageEnd = await database.query<{ sync_version: number }>(
    SELECT_PAGE_END,
    listValues(team.sync_version),
  );
  const toVersion = pageEnd.rows[0]?.sync_version ?? team.sync_version;
  return {
    tables: await readManyVersions(database, listValues(toVersion)),
    toVersion,
  };
}
