import type { QueryClient } from '@tanstack/react-query';
import type { KeychainAdapter, PlatformAdapters } from '../platform/adapters';
import { type AppStore, createStore } from '../redux/store';
import { type ApiClient, createApiClient } from './api/apiClient';
import { createQueryClient } from './api/queryClient';
import { createTokenStore } from './session/tokenStore';
import { createPersistence, type Persistence } from './storage/persistence';

/** State, storage and server access. Nothing here imports React Native, so it also runs in Node. */
export interface CoreServices {
  adapters: PlatformAdapters;
  api: ApiClient;
  persistence: Persistence;
  queryClient: QueryClient;
  store: AppStore;
  tokenStore: KeychainAdapter;
}

export function createCoreServices(adapters: PlatformAdapters): CoreServices {
  const store = createStore(adapters.clock);
  const tokenStore = createTokenStore(adapters.keychain);
  return {
    adapters,
    store,
    tokenStore,
    api: createApiClient(adapters.server, tokenStore.readToken),
    persistence: createPersistence(store, adapters),
    queryClient: createQueryClient(adapters.crashReporter),
  };
}
