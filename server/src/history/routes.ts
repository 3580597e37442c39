import { authenticateCaller } from '../auth/callers.js';
import { exportedFileSchema } from '../exports/exportedFile.js';
import { decodeCursor, encodeCursor } from '../http/cursors.js';
import { defineRoute } from '../http/route.js';
import { assertReadAccess } from '../teams/access.js';
import { exportHistoryCsv } from './exports.js';
import { selectHistory } from './queries.js';
import {
  historyCursorSchema,
  historyFilterSchema,
  historyPageSchema,
  historyQuerySchema,
} from './schemas.js';

export const historyRoutes = [
  defineRoute({
    method: 'get',
    path: '/history',
    summary: 'List completions, newest first',
    authenticate: authenticateCaller,
    query: historyQuerySchema,
    result: historyPageSchema,
    async handle({ caller, query }, { pool }) {
      await assertReadAccess(pool, caller, query);
      const cursor = query.cursor
        ? decodeCursor(historyCursorSchema, query.cursor)
        : undefined;
      // One extra row shows whether another page exists.
      const rows = await selectHistory(
        pool,
        { ...query, limit: query.limit + 1 },
        cursor,
      );
      const entries = rows.slice(0, query.limit);
      const hasMore = rows.length > entries.length;
      return {
        entries,
        next_cursor: hasMore
          ? encodeCursor(historyCursorSchema.parse(entries.at(-1)))
          : null,
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/history/csv',
    summary: 'Export completions as CSV, newest first',
    authenticate: authenticateCaller,
    query: historyFilterSchema,
    result: exportedFileSchema,
    async handle({ caller, query }, { pool }) {
      await assertReadAccess(pool, caller, query);
      return exportHistoryCsv(pool, query);
    },
  }),
];
