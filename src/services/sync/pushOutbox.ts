import { MAX_BATCH_ENTRIES } from '../../constants/limits';
import type { OutboxEntry } from '../../domain/types';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { applyOutboxResponse } from '../../redux/slices/outboxSlice';
import type { CoreServices } from '../coreServices';

// At up to 3 bytes a character, this stays under the server's body limit of 2 MB.
const MAX_BATCH_CHARACTERS = 680_000;
const PUSH_TIMEOUT_MS = 60_000;

function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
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

/** Sends every unsent entry, in order. A failed request leaves its entries in the queue. */
export async function pushOutbox(
  { api, store }: CoreServices,
  signal?: AbortSignal,
): Promise<void> {
  while (selectUnsentEntries(store.getState()).length > 0) {
    const state = store.getState();
    const response = await api.sendRequest('post', '/outbox', {
      body: {
        installation_id: state.installation.id,
        entries: takeBatch(selectUnsentEntries(state)),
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
