import { QueryClient } from '@tanstack/react-query';
import { setClock } from '../../src/redux/slices/runtimeSlice';
import { createStore } from '../../src/redux/store';
import { pullChanges } from '../../src/services/sync/pullChanges';
import { pushOutbox } from '../../src/services/sync/pushOutbox';
import { environment } from './environment';

/** Returns the app's store and sync code without screens. It is offline between calls of syncChanges. */
export async function createHeadlessPhone(api) {
  const clock = {
    getTime: () => Date.now(),
    getTimeZone: () => environment.timeZone,
  };
  const store = createStore(clock);
  const services = {
    api,
    store,
    queryClient: new QueryClient(),
    adapters: { clock },
  };
  store.dispatch(
    setClock({ time: clock.getTime(), timeZone: clock.getTimeZone() }),
  );

  async function syncChanges() {
    await pushOutbox(services);
    await pullChanges(services);
  }

  await syncChanges();
  return { ...store, syncChanges };
}
