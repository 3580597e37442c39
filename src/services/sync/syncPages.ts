import { concatArrays } from '../../domain/arrays';
import { convertToRows } from '../../domain/columns';
import { SECOND_MS } from '../../domain/time';
import type { SyncPage } from '../../domain/types';
import type { ApiClient } from '../api/apiClient';

const TRANSFER_TIMEOUT_MS = 20_000;

export interface PageOptions {
  /** How long the server waits for a change. */
  timeoutSeconds?: number;
  signal?: AbortSignal;
}

/** Returns the page that follows `cursor`, or the first page of a snapshot. */
export async function fetchSyncPage(
  api: ApiClient,
  cursor?: string | null,
  { timeoutSeconds = 0, signal }: PageOptions = {},
): Promise<SyncPage> {
  const { tables, ...page } = await api.sendRequest('get', '/sync', {
    query: { since: cursor ?? undefined, timeout_seconds: timeoutSeconds },
    timeoutMs: timeoutSeconds * SECOND_MS + TRANSFER_TIMEOUT_MS,
    signal,
  });
  const rows = Object.entries(tables).map(([table, blocks]) => [
    table,
    concatArrays(blocks.map(convertToRows)),
  ]);
  return { ...page, rows: Object.fromEntries(rows) };
}
