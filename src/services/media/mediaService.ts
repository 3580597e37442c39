import type { MediaKind } from '../../domain/types';
import type { Unsubscribe } from '../../platform/adapters';
import type { PickedFile } from '../../platform/media';
import {
  selectPendingUploads,
  selectRequiredRefs,
} from '../../redux/selectors/media';
import { watchState } from '../../redux/watchState';
import type { CoreServices } from '../coreServices';
import { combineSubscriptions } from '../subscriptions';
import { waitForAbort } from '../waiting';
import { downloadFile, waitForDownload } from './downloads';
import { type CapturedMedia, FileStore } from './fileStore';
import { TransferQueue } from './transferQueue';
import { uploadFile } from './uploads';

/** Uploads the files of Outbox entries, and downloads those of this phone's lists and screens. */
export class MediaService {
  private readonly fileStore: FileStore;
  private readonly downloads: TransferQueue;
  private readonly queues: TransferQueue[];
  private readonly requests = new Set<{ ref: string }>();

  constructor(private readonly services: CoreServices) {
    this.fileStore = new FileStore(services);
    this.downloads = new TransferQueue(services, {
      listPendingRefs: () => this.listMissingRefs(),
      transferFile: (ref, signal) => {
        const releaseFile = this.fileStore.holdFile(ref);
        return downloadFile(services, ref, signal).finally(releaseFile);
      },
    });
    const uploads = new TransferQueue(services, {
      listPendingRefs: () =>
        selectPendingUploads(services.store.getState()).map(({ ref }) => ref),
      transferFile: (ref, signal) => uploadFile(services, ref, signal),
    });
    this.queues = [uploads, this.downloads];
  }

  start(): Unsubscribe {
    const { adapters, store } = this.services;
    void this.fileStore.deleteUnusedFiles();
    return combineSubscriptions([
      ...this.queues.map(queue => queue.start()),
      watchState(
        store,
        state => [
          state.session,
          state.localCopy,
          state.outbox,
          state.mediaFiles,
        ],
        () => this.queues.forEach(queue => queue.refreshTransfers()),
      ),
      watchState(
        store,
        state => [
          state.session.identity,
          state.localCopy,
          state.outbox.failures,
        ],
        this.fileStore.deleteUnusedFiles,
      ),
      watchState(store, state => [state.session.identity], this.retryTransfers),
      adapters.appState.subscribe(this.retryTransfers),
      adapters.network.subscribe(this.retryTransfers),
    ]);
  }

  /** For background refresh. Resolves when every transfer has finished or failed, or `signal` aborts. */
  async runTransfers(signal: AbortSignal): Promise<void> {
    const stopService = this.start();
    await Promise.race([
      Promise.all(this.queues.map(queue => queue.waitUntilIdle())),
      waitForAbort(signal),
    ]);
    stopService();
    await this.fileStore.deleteUnusedFiles();
  }

  /** Retries failed transfers without waiting for the end of their delays. */
  retryTransfers = (): void => {
    this.queues.forEach(queue => queue.retryTransfers());
  };

  /** Validates, converts and stores a temporary file. It uploads once an Outbox entry refers to it. */
  importFile(pickedFile: PickedFile, kind: MediaKind): Promise<CapturedMedia> {
    return this.fileStore.importFile(pickedFile, kind);
  }

  /** Downloads an uploaded file if necessary, and keeps it until the returned function is called. */
  requestFile(ref: string): Unsubscribe {
    const request = { ref };
    const releaseFile = this.fileStore.holdFile(ref);
    this.requests.add(request);
    this.downloads.retryTransfers([ref]);
    return () => {
      releaseFile();
      this.requests.delete(request);
      this.downloads.refreshTransfers();
    };
  }

  /** Returns the local URI of an uploaded file. Rejects with a RequestError when its download fails. */
  async fetchFile(ref: string): Promise<string> {
    const { adapters, store } = this.services;
    if (!store.getState().mediaFiles[ref]) {
      const cancelRequest = this.requestFile(ref);
      await waitForDownload(store, ref).finally(cancelRequest);
    }
    return adapters.files.getStoredUri(ref);
  }

  private listMissingRefs(): string[] {
    const state = this.services.store.getState();
    const refs = [
      ...[...this.requests].map(({ ref }) => ref),
      ...selectRequiredRefs(state),
    ];
    return state.session.identity
      ? refs.filter(ref => !state.mediaFiles[ref])
      : [];
  }
}
