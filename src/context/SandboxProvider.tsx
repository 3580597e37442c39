import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { updateRuntime } from '../redux/slices/runtimeSlice';
import { createStore } from '../redux/store';
import { watchState } from '../redux/watchState';
import { useServices } from './ServicesContext';

/** Gives its children a copy of the store that is neither stored nor synced, so they record nothing. */
export function SandboxProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { adapters, store } = useServices();
  const [sandboxStore] = useState(() =>
    createStore(adapters.clock, store.getState()),
  );
  useEffect(
    () =>
      watchState(
        store,
        state => state.runtime,
        runtime => sandboxStore.dispatch(updateRuntime(runtime)),
      ),
    [store, sandboxStore],
  );
  return <Provider store={sandboxStore}>{children}</Provider>;
}
