import { SECOND_MS } from '../../domain/time';
import type { SyncPage } from '../../domain/types';
import type { ApiClient } from '../api/apiClient';

const TRANSFER_TIMEOUT_MS = 20_000;

export interface PageOptions {
  /** How long the server waits for a change. */
  timeoutSeconds?: number;
  signal?: AbortSignal;
}

function convertToRows(columns: Record<string, unknown[]>): object[] {
  return (columns.id ?? []).map((_id, index) => {
    // A copy that has every key is filled faster than an empty object.
    const row: Record<string, unknown> = { ...columns };
    for (const name in row) {
      row[name] = (row[name] as unknown[])[index];
    }
    return row;
  });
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
  const rows = Object.entries(tables).map(([table, columns]) => [
    table,
    convertToRows(columns),
  ]);
  return { ...page, rows: Object.fromEntries(rows) };
}
