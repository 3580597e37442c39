import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the process answers',
    async handle() {},
  }),
];
