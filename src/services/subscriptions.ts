import type { Unsubscribe } from '../platform/adapters';

export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
