import { useCallback, useSyncExternalStore } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppStore } from '../../redux/hooks';
import { type DayItem, selectDayItems } from '../../redux/selectors/day';
import { watchState } from '../../redux/watchState';

export const RENDER_DELAY_MS = 50;

/**
 * Returns the current items, but renders a change only after RENDER_DELAY_MS, so that a card's done
 * state gets the first frame. useDeferredValue would render the component in that frame too.
 */
export function useDelayedDayItems(): DayItem[] {
  const store = useAppStore();
  const consumer = useConsumer();
  const subscribe = useCallback(
    (listener: () => void) =>
      watchState(
        store,
        state => selectDayItems(state, consumer),
        () => setTimeout(listener, RENDER_DELAY_MS),
      ),
    [consumer, store],
  );
  return useSyncExternalStore(subscribe, () =>
    selectDayItems(store.getState(), consumer),
  );
}
