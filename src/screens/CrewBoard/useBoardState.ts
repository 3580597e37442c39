import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { areDayItemListsEqual, type DayItem } from '../../redux/selectors/day';
import {
  getSelectionKey,
  selectBoardConsumers,
  selectBoardItems,
} from './boardSelectors';

/** Keyed by getSelectionKey. */
export type Selection = Record<string, boolean>;

interface BoardState {
  consumers: Consumer[];
  /** The people whose card the caregiver opened or closed. */
  toggledIds: string[];
  selection: Selection;
  selectedItems: DayItem[];
  toggleCard(consumerId: string): void;
  setItemsSelected(dayItems: DayItem[], isSelected: boolean): void;
  clearSelection(): void;
}

/** Keeps the previous order while `isFrozen` is true. New people are listed first. */
function useStableOrder(consumers: Consumer[], isFrozen: boolean): Consumer[] {
  const currentIds = consumers.map(consumer => consumer.id);
  const [orderedIds, setOrderedIds] = useState(currentIds);
  if (!isFrozen && !shallowEqual(orderedIds, currentIds)) {
    setOrderedIds(currentIds);
  }
  return [...consumers].sort(
    (first, second) =>
      orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
}

export function useBoardState(): BoardState {
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const [selection, setSelection] = useState<Selection>({});
  const rankedConsumers = useAppSelector(selectBoardConsumers, shallowEqual);
  // An item that leaves its list, for example through another coach, also leaves the selection.
  const selectedItems = useAppSelector(
    state =>
      rankedConsumers
        .flatMap(consumer => selectBoardItems(state, consumer))
        .filter(({ occurrence }) => selection[getSelectionKey(occurrence)]),
    areDayItemListsEqual,
  );
  // A live update must not reorder the cards between two taps of a selection.
  const consumers = useStableOrder(rankedConsumers, selectedItems.length > 0);

  const toggleCard = useCallback((consumerId: string) => {
    setToggledIds(ids =>
      ids.includes(consumerId)
        ? ids.filter(id => id !== consumerId)
        : [...ids, consumerId],
    );
  }, []);

  const setItemsSelected = useCallback(
    (dayItems: DayItem[], isSelected: boolean) => {
      const changes = dayItems.map(({ occurrence }) => [
        getSelectionKey(occurrence),
        isSelected,
      ]);
      setSelection(current => ({ ...current, ...Object.fromEntries(changes) }));
    },
    [],
  );

  return {
    consumers,
    toggledIds,
    selection,
    selectedItems,
    toggleCard,
    setItemsSelected,
    clearSelection: () => setSelection({}),
  };
}
