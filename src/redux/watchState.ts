import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../platform/adapters';
import type { AppStore, RootState } from './store';

/** Calls `listener` whenever the selected value changes, by shallow comparison. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selectValue(store.getState());
    if (!shallowEqual(currentValue, previousValue)) {
      listener(currentValue, previousValue);
    }
  });
}
