import { authenticateCaller, type Caller } from '../auth/callers.js';
import { decodeCursor } from '../http/cursors.js';
import { defineRoute } from '../http/route.js';
import type { Services } from '../services.js';
import { readAccountPage } from './accountPage.js';
import { getMembersKey } from './changeListener.js';
import { readDevicePage } from './devicePage.js';
import { pollForChanges } from './longPoll.js';
import { type Page, serializePage } from './pages.js';
import {
  type SyncCursor,
  syncCursorSchema,
  syncPageSchema,
  syncQuerySchema,
} from './schemas.js';

function listSubscriptionKeys(
  caller: Caller,
  cursor: SyncCursor | undefined,
): string[] {
  if (caller.kind === 'device') {
    return [caller.teamId, caller.consumerId];
  }
  const teamIds = Object.keys(cursor?.versions ?? {});
  return [caller.profileId, ...teamIds, ...teamIds.map(getMembersKey)];
}

function readPage(
  services: Services,
  caller: Caller,
  cursor: SyncCursor | undefined,
): Promise<Page> {
  return caller.kind === 'device'
    ? readDevicePage(services, caller, cursor)
    : readAccountPage(services, caller, cursor);
}

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync',
    summary:
      'Read the rows changed since a cursor, waiting up to timeout_seconds for one',
    authenticate: authenticateCaller,
    query: syncQuerySchema,
    result: syncPageSchema,
    async handle({ caller, query, request, response }, services) {
      const cursor = query.since
        ? decodeCursor(syncCursorSchema, query.since)
        : undefined;
      if (query.timeout_seconds === 0) {
        return serializePage(await readPage(services, caller, cursor));
      }

      const controller = new AbortController();
      const timer = setTimeout(
        () => controller.abort(),
        query.timeout_seconds * 1000,
      );
      response.on('close', () => {
        clearTimeout(timer);
        controller.abort();
      });
      const page = await pollForChanges({
        changeListener: services.changeListener,
        keys: listSubscriptionKeys(caller, cursor),
        signal: controller.signal,
        readPage: () => readPage(services, caller, cursor),
        assertAuthenticated: () => authenticateCaller(request, services),
      });
      return serializePage(page);
    },
  }),
];
