import { MAX_BATCH_ENTRIES } from '../../constants/limits';
import type { OutboxEntry } from '../../domain/types';
import { selectSendableEntries } from '../../redux/selectors/media';
import { applyOutboxResponse } from '../../redux/slices/outboxSlice';
import type { CoreServices } from '../coreServices';
import { reserveFiles } from '../media/uploads';

// At up to 3 bytes a character, this stays under the server's body limit of 2 MB.
const MAX_BATCH_CHARACTERS = 680_000;
const PUSH_TIMEOUT_MS = 60_000;

function buildBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of entries.slice(0, MAX_BATCH_ENTRIES)) {
    characterCount += JSON.stringify(entry).length;
    if (characterCount > MAX_BATCH_CHARACTERS && batch.length > 0) {
      break;
    }
    batch.push(entry);
  }
  return batch;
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
    const batch = buildBatch(selectSendableEntries(store.getState()));
    await reserveFiles(services, batch, signal);
    // The reservation can return files to the upload queue.
    const state = store.getState();
    const sendableIds = new Set(
      selectSendableEntries(state).map(({ id }) => id),
    );
    const response = await api.sendRequest('post', '/outbox', {
      body: {
        installation_id: state.installation.id,
        entries: batch.filter(({ id }) => sendableIds.has(id)),
      },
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
