import type { Database } from '../database/pool.js';
import { getSingleRow } from '../database/results.js';
import { MESSAGE_PAGE_SIZE } from '../limits.js';
import { listColumns } from '../sync/columns.js';
import type { Row } from '../sync/rows.js';
import type { TeamWrite } from '../sync/teamWrites.js';
import type { MessageQuery } from './schemas.js';

type ServerColumns = Pick<
  Row<'messages'>,
  'author_id' | 'author_name' | 'sent_at' | 'sequence'
>;

export async function selectMessagePage(
  database: Database,
  query: MessageQuery,
): Promise<Row<'messages'>[]> {
  const { rows } = await database.query<Row<'messages'>>(
    `SELECT ${listColumns('messages')} FROM messages
     WHERE team_id = $1 AND ($2::bigint IS NULL OR sequence < $2)
     ORDER BY sequence DESC LIMIT $3`,
    [query.team_id, query.before_sequence, MESSAGE_PAGE_SIZE],
  );
  return rows;
}

/** Returns the columns that the server sets on the team's next message. The team's lock keeps `sequence` unique. */
export async function selectNextMessageColumns(
  write: TeamWrite,
  authorId: string,
): Promise<ServerColumns> {
  return getSingleRow(
    await write.database.query<ServerColumns>(
      `SELECT id AS author_id, display_name AS author_name, $3::timestamptz AS sent_at,
         (SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE team_id = $1) AS sequence
       FROM profiles WHERE id = $2`,
      [write.teamId, authorId, write.now],
    ),
  );
}

/** Replaces the author's messages in the team, or only `messageId`, with tombstones. */
export async function eraseMessages(
  write: TeamWrite,
  { authorId, messageId }: { authorId: string; messageId?: string },
): Promise<void> {
  await write.database.query(
    `UPDATE messages
     SET author_id = NULL, author_name = '', body = '', attachment = NULL,
       updated_at = $4, deleted_at = $4, sync_version = $5
     WHERE team_id = $1 AND author_id = $2 AND ($3::uuid IS NULL OR id = $3)`,
    [write.teamId, authorId, messageId, write.now, write.syncVersion],
  );
}

/** Lists the teams that have a message by the author, including those that the author has left. */
export async function listAuthorTeamIds(
  database: Database,
  authorId: string,
): Promise<string[]> {
  const { rows } = await database.query<{ team_id: string }>(
    'SELECT DISTINCT team_id FROM messages WHERE author_id = $1',
    [authorId],
  );
  return rows.map(row => row.team_id);
}
