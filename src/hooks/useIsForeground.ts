import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsForeground(): boolean {
  const { appState } = useServices().adapters;
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
