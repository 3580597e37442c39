import type { Unsubscribe } from '../../platform/adapters';
import { selectSendableEntries } from '../../redux/selectors/media';
import { watchState } from '../../redux/watchState';
import type { CoreServices } from '../coreServices';
import { combineSubscriptions } from '../subscriptions';
import { waitForEvent } from '../waiting';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { RetryLoop } from './retryLoop';
import { handleSyncError } from './syncErrors';

export const LONG_POLL_SECONDS = 25;

export interface SyncService {
  start(): Unsubscribe;
  /** Sends and reads now, without waiting for the end of a retry delay. */
  restart(): void;
}

export function createSyncService(services: CoreServices): SyncService {
  const { store, adapters } = services;
  const handleError = (error: unknown): void =>
    handleSyncError(services, error);

  const pushLoop = new RetryLoop(async signal => {
    if (selectSendableEntries(store.getState()).length > 0) {
      return pushOutbox(services, signal);
    }
    await waitForEvent(
      listener => watchState(store, selectSendableEntries, listener),
      signal,
    );
    const [firstEntry] = selectSendableEntries(store.getState());
    if (firstEntry?.table === 'completions') {
      // The check mark is drawn during the write, before the request is built.
      await services.persistence.saveState();
    }
  }, handleError);

  // The first request returns at once, so that the sync status is current.
  const pullLoop = new RetryLoop(async (signal, followsSuccess) => {
    await pullChanges(services, {
      signal,
      timeoutSeconds: followsSuccess ? LONG_POLL_SECONDS : 0,
    });
    // Changes that commit during the write then arrive together.
    await services.persistence.saveState();
  }, handleError);

  function stopLoops(): void {
    pushLoop.stop();
    pullLoop.stop();
  }

  function restartLoops(): void {
    stopLoops();
    if (store.getState().session.identity) {
      pushLoop.restart();
      if (adapters.appState.isForeground()) {
        pullLoop.restart();
      }
    }
  }

  return {
    restart: restartLoops,
    start() {
      restartLoops();
      return combineSubscriptions([
        watchState(store, state => [state.session.identity], restartLoops),
        adapters.appState.subscribe(restartLoops),
        adapters.network.subscribe(restartLoops),
        stopLoops,
      ]);
    },
  };
}
