import type { AppStateAdapter } from '../../../../src/platform/adapters';
import { combineSubscriptions } from '../../../../src/services/subscriptions';
import { subscribeToSwitches } from '../../phoneSwitches';

export function createAppStateAdapter(phoneName: string): AppStateAdapter {
  return {
    isForeground: () => !document.hidden,
    subscribe(listener) {
      const notifyListener = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', notifyListener);
      return combineSubscriptions([
        () => document.removeEventListener('visibilitychange', notifyListener),
        // Changing a switch stands in for returning from the system settings.
        subscribeToSwitches(phoneName, notifyListener),
      ]);
    },
  };
}
