import type { ChangeListener } from './changeListener.js';
import { hasChanges, type Page } from './pages.js';

interface LongPollOptions {
  changeListener: ChangeListener;
  /** The notification keys of the changes that can affect the page. */
  keys: string[];
  /** Aborts on timeout or when the client disconnects. */
  signal: AbortSignal;
  readPage(): Promise<Page>;
  /** Called with each read after a wait, because the token can be revoked during it. */
  assertAuthenticated(): Promise<unknown>;
}

/** Returns the first page with changes, or an empty page once `signal` aborts. */
export async function pollForChanges({
  changeListener,
  keys,
  signal,
  readPage,
  assertAuthenticated,
}: LongPollOptions): Promise<Page> {
  let resumePolling = (): void => {};
  const unsubscribe = changeListener.subscribe(keys, () => resumePolling());
  signal.addEventListener('abort', () => resumePolling());
  try {
    for (let hasWaited = false; ; hasWaited = true) {
      // Created before the read, so that a commit during the read is not missed.
      const nextChange = new Promise<void>(resolve => {
        resumePolling = resolve;
      });
      const [page] = await Promise.all([
        readPage(),
        hasWaited && assertAuthenticated(),
      ]);
      if (hasChanges(page) || signal.aborted || changeListener.isClosed) {
        return page;
      }
      await nextChange;
      if (signal.aborted || changeListener.isClosed) {
        return page;
      }
    }
  } finally {
    unsubscribe();
  }
}
