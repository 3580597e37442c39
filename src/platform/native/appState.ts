import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateAdapter } from '../adapters';

// iOS reports 'inactive' while a system prompt or Control Center covers the running app.
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appState: AppStateAdapter = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  subscribe(listener) {
    let wasForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const isForeground = isForegroundStatus(status);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
