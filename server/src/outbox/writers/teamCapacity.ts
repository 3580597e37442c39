import { getSingleRow } from '../../database/results.js';
import { ApiError } from '../../http/errors.js';
import { MAX_ROWS_PER_TEAM } from '../../limits.js';
import type { TeamWrite } from '../../sync/teamWrites.js';

function hasRowLimit(table: string): table is keyof typeof MAX_ROWS_PER_TEAM {
  return table in MAX_ROWS_PER_TEAM;
}

/** Throws when the team cannot have another live row in `table`. */
export async function assertTeamCapacity(
  write: TeamWrite,
  table: string,
): Promise<void> {
  if (!hasRowLimit(table)) {
    return;
  }
  const result = await write.database.query<{ row_count: number }>(
    `SELECT count(*) AS row_count FROM ${table} WHERE team_id = $1 AND deleted_at IS NULL`,
    [write.teamId],
  );
  if (getSingleRow(result).row_count >= MAX_ROWS_PER_TEAM[table]) {
    throw new ApiError(
      `too_many_${table}`,
      `team has reached the limit of ${MAX_ROWS_PER_TEAM[table]} ${table}`,
    );
  }
}
