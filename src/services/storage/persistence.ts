import type { PlatformAdapters } from '../../platform/adapters';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { type AppStore, restoreState } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import { createSerialTask } from '../serialTask';
import { RecordStore } from './recordStore';
import { convertToCollections, convertToState } from './storageFormat';

export interface Persistence {
  /** Loads the stored state into the store, then stores every later change. */
  loadState(): Promise<void>;
  /** Resolves when the current state has been written. A failed write is repeated by the next call. */
  saveState(): Promise<void>;
}

export function createPersistence(
  store: AppStore,
  {
    storage,
    crashReporter,
  }: Pick<PlatformAdapters, 'storage' | 'crashReporter'>,
): Persistence {
  const recordStore = new RecordStore(storage);

  const saveState = createSerialTask(async () => {
    const collections = convertToCollections(store.getState());
    try {
      await recordStore.writeCollections(collections);
      store.dispatch(updateRuntime({ hasStorageError: false }));
    } catch (error) {
      crashReporter.reportError(error);
      store.dispatch(updateRuntime({ hasStorageError: true }));
    }
  });

  async function loadState(): Promise<void> {
    const collections = await recordStore.readCollections();
    store.dispatch(restoreState(convertToState(collections, store.getState())));
    watchState(store, state => state, saveState);
  }

  return { loadState, saveState };
}
