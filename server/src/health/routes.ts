import { listPendingMigrations } from '../database/migrations.js';
import { ApiError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the process answers',
    async handle() {},
  }),

  defineRoute({
    method: 'get',
    path: '/ready',
    summary: 'Check that the database answers and has every migration',
    async handle(_input, { pool }) {
      const pendingNames = await listPendingMigrations(pool).catch(() => {
        throw new ApiError('not_ready', 'migrations table cannot be read');
      });
      if (pendingNames.length > 0) {
        throw new ApiError(
          'not_ready',
          `migrations are pending: ${pendingNames.join(', ')}`,
        );
      }
    },
  }),
];
