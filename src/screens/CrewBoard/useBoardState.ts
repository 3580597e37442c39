import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { toggleElement } from '../../domain/arrays';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { areDayItemListsEqual, type DayItem } from '../../redux/selectors/day';
import {
  getSelectionKey,
  selectBoardConsumers,
  selectBoardItems,
} from './boardSelectors';

/** One person's items, keyed by getSelectionKey. */
export type Selection = Record<string, boolean>;

interface BoardState {
  consumers: Consumer[];
  /** The people whose card the caregiver opened or closed. */
  toggledIds: string[];
  selectionsByConsumer: Record<string, Selection>;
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
  if (!isFrozen) {
    return consumers;
  }
  return [...consumers].sort(
    (first, second) =>
      orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
}

export function useBoardState(): BoardState {
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const [selectionsByConsumer, setSelectionsByConsumer] = useState<
    Record<string, Selection>
  >({});
  const rankedConsumers = useAppSelector(selectBoardConsumers, shallowEqual);
  // An item that leaves its list, for example through another coach, also leaves the selection.
  const selectedItems = useAppSelector(
    state =>
      rankedConsumers.flatMap(consumer => {
        const selection = selectionsByConsumer[consumer.id];
        return selection
          ? selectBoardItems(state, consumer).filter(
              ({ occurrence }) => selection[getSelectionKey(occurrence)],
            )
          : [];
      }),
    areDayItemListsEqual,
  );
  // A live update must not reorder the cards between two taps of a selection.
  const consumers = useStableOrder(rankedConsumers, selectedItems.length > 0);

  const toggleCard = useCallback((consumerId: string) => {
    setToggledIds(ids => toggleElement(ids, consumerId));
  }, []);

  const setItemsSelected = useCallback(
    (dayItems: DayItem[], isSelected: boolean) => {
      setSelectionsByConsumer(current => {
        const selections = { ...current };
        for (const { occurrence } of dayItems) {
          selections[occurrence.consumer_id] = {
            ...selections[occurrence.consumer_id],
            [getSelectionKey(occurrence)]: isSelected,
          };
        }
        return selections;
      });
    },
    [],
  );

  return {
    consumers,
    toggledIds,
    selectionsByConsumer,
    selectedItems,
    toggleCard,
    setItemsSelected,
    clearSelection: () => setSelectionsByConsumer({}),
  };
}
