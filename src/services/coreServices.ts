import { QueryClient } from '@tanstack/react-query';
import type { KeychainAdapter, PlatformAdapters } from '../platform/adapters';
import { type AppStore, createStore } from '../redux/store';
import { type ApiClient, createApiClient } from './api/apiClient';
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
    // A request fails at once, also offline, so that the screen can name the cause and offer a retry.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { retry: false, networkMode: 'always' },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}
