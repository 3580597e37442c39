import { MAX_BATCH_ENTRIES } from '../../constants/limits';
import type { OutboxEntry } from '../../domain/types';
import { selectSendableEntries } from '../../redux/selectors/media';
import { applyOutboxResponse } from '../../redux/slices/outboxSlice';
import { serializeBody } from '../api/apiClient';
import type { CoreServices } from '../coreServices';
import { reserveFiles } from '../media/uploads';

// At up to 3 bytes a character, this stays under the server's body limit of 2 MB.
const MAX_BATCH_CHARACTERS = 680_000;
const PUSH_TIMEOUT_MS = 60_000;

function buildBatch(
  installationId: string,
  entries: OutboxEntry[],
): { installation_id: string; entries: OutboxEntry[] } {
  const batch = { installation_id: installationId, entries };
  return entries.length > 1 &&
    serializeBody(batch).length > MAX_BATCH_CHARACTERS
    ? buildBatch(
        installationId,
        entries.slice(0, Math.ceil(entries.length / 2)),
      )
    : batch;
}

/**
 * Sends, in order, every unsent entry that does not wait for an upload.
 * A failed request leaves its entries in the queue.
 */
export async function pushOutbox(
  services: CoreServices,
  signal?: AbortSignal,
): Promise<void> {
  const { api, store } = services;
  while (selectSendableEntries(store.getState()).length > 0) {
    const batch = buildBatch(
      store.getState().installation.id,
      selectSendableEntries(store.getState()).slice(0, MAX_BATCH_ENTRIES),
    );
    await reserveFiles(services, batch.entries, signal);
    // The reservation can return files to the upload queue.
    const sendableEntries = new Set(selectSendableEntries(store.getState()));
    if (batch.entries.some(entry => !sendableEntries.has(entry))) {
      continue;
    }
    const response = await api.sendRequest('post', '/outbox', {
      body: batch,
      timeoutMs: PUSH_TIMEOUT_MS,
      signal,
    });
    store.dispatch(
      applyOutboxResponse({
        response,
        syncedVersions: store.getState().sync.teamVersions,
      }),
    );
  }
}
