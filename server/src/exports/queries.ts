import type { Database } from '../database/pool.js';
import { ApiError } from '../http/errors.js';

/** Returns the name of the scope's consumer, or of its team when it has no consumer. */
export async function selectScopeName(
  database: Database,
  scope: { team_id: string; consumer_id?: string },
): Promise<string> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT coalesce(
       (SELECT display_name FROM consumers WHERE team_id = $1 AND id = $2), name
     ) AS name
     FROM teams WHERE id = $1`,
    [scope.team_id, scope.consumer_id],
  );
  if (!rows[0]) {
    throw new ApiError('not_found', `team ${scope.team_id} does not exist`);
  }
  return rows[0].name;
}
