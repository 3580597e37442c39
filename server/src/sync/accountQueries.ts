import { NIL as NIL_UUID } from 'uuid';
import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { prepareStatement } from '../database/statements.js';
import { SYNCED_MESSAGE_COUNT } from '../limits.js';
import type { Services } from '../services.js';
import type { Role } from '../teams/schemas.js';
import {
  buildTablesJoin,
  getFirstRetainedDate,
  type RowSources,
  type TableBlock,
} from './rowQueries.js';

/** A block ends with the version in which it reaches this many rows, about 100 kB compressed. */
const BLOCK_ROW_COUNT = 2500;
/** Each block of a page is read on its own connection, because formatting the rows is CPU-bound. */
const MAX_BLOCKS_PER_PAGE = 4;
/** A phone that is at most this many versions behind gets one block, without a count of its rows. */
const MAX_UNCOUNTED_VERSIONS = 10;

export interface TeamHead {
  id: string;
  role: Role;
  sync_version: number;
}

interface AccountHead {
  epoch: string;
  teams: TeamHead[];
}

interface TeamPage {
  blocks: TableBlock[];
  toVersion: number;
  hasMore: boolean;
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

const IN_RANGE = `team_id = page.team_id
  AND sync_version > page.from_version AND sync_version <= page.to_version`;
// A first sync needs no tombstones.
const CHANGED = `${IN_RANGE} AND (deleted_at IS NULL OR page.from_version > 0)`;
const CHANGED_AND_RECENT = `${IN_RANGE} AND local_date >= page.first_date`;
// The tombstone of an earlier message removes it from the pages that a phone has loaded.
const CHANGED_MESSAGES = `${IN_RANGE} AND (
  sequence > (SELECT max(sequence) FROM messages WHERE team_id = page.team_id) - ${SYNCED_MESSAGE_COUNT}
  OR (deleted_at IS NOT NULL AND page.from_version > 0)
)`;

const TEAM_ROW_SOURCES: RowSources = {
  teams: 'teams WHERE id = page.team_id',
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

const WITH_PAGE = `WITH page AS (
  SELECT $1::uuid AS team_id, $2::bigint AS from_version, $3::bigint AS to_version,
    $4::date AS first_date, $5::boolean AS includes_pin_hashes
)`;

const SELECT_ROW_VERSIONS = Object.values(TEAM_ROW_SOURCES)
  .map(source => `SELECT sync_version FROM ${source}`)
  .join(' UNION ALL ');
const SELECT_BLOCK_ENDS = `${WITH_PAGE}
  SELECT ARRAY(
    SELECT sync_version FROM (
      SELECT sync_version, row_number() OVER (ORDER BY sync_version) FROM (${SELECT_ROW_VERSIONS}) AS versions
    ) AS numbered
    WHERE row_number % ${BLOCK_ROW_COUNT} = 0 ORDER BY sync_version LIMIT ${MAX_BLOCKS_PER_PAGE + 1}
  ) AS end_versions
  FROM page`;

// A write after to_version moves its rows out of the range, so the team's version is read with them.
const SELECT_BLOCK = `${WITH_PAGE}
  SELECT (SELECT sync_version FROM teams WHERE id = page.team_id), table_name, columns_json
  FROM page ${buildTablesJoin(TEAM_ROW_SOURCES)}`;

function buildTeamPage(
  blocks: (TableBlock & { sync_version: number })[],
  toVersion: number,
): TeamPage {
  const hasMore = blocks.some(block => block.sync_version !== toVersion);
  return { blocks, toVersion, hasMore };
}

/** Returns the team's next page of changes: those with fromVersion < sync_version <= toVersion. */
export async function selectTeamPage(
  { pool, lookupPool, clock }: Services,
  team: TeamHead,
  fromVersion: number,
): Promise<TeamPage> {
  const listValues = (startVersion: number, endVersion: number): unknown[] => [
    team.id,
    startVersion,
    endVersion,
    getFirstRetainedDate(clock.getTime()),
    team.role !== 'viewer',
  ];
  const values = listValues(fromVersion, team.sync_version);
  if (
    team.sync_version - fromVersion <= MAX_UNCOUNTED_VERSIONS &&
    fromVersion > 0
  ) {
    const { rows } = await lookupPool.query(
      prepareStatement(SELECT_BLOCK),
      values,
    );
    return buildTeamPage(rows, team.sync_version);
  }

  const { end_versions } = getSingleRow(
    await pool.query<{ end_versions: number[] }>(SELECT_BLOCK_ENDS, values),
  );
  // A remainder of less than one block joins the last block, which saves a request.
  const endVersions =
    end_versions.length > MAX_BLOCKS_PER_PAGE
      ? end_versions.slice(0, MAX_BLOCKS_PER_PAGE)
      : [...end_versions.slice(0, MAX_BLOCKS_PER_PAGE - 1), team.sync_version];
  const results = await Promise.all(
    endVersions.map((endVersion, index) =>
      pool.query(
        SELECT_BLOCK,
        listValues(endVersions[index - 1] ?? fromVersion, endVersion),
      ),
    ),
  );
  return buildTeamPage(
    results.flatMap(result => result.rows),
    Math.max(...endVersions),
  );
}
