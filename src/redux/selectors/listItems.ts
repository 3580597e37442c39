import { createSelector } from '@reduxjs/toolkit';
import { compareItemPositions, hasDatePassed } from '../../domain/dayList';
import type { ListItem } from '../../domain/types';
import type { RootState } from '../store';
import { selectToday } from './day';
import { selectConsumerRows, selectRow } from './rows';

export function selectOwnItems(
  state: RootState,
  consumerId: string,
): ListItem[] {
  return selectConsumerRows(state, 'list_items', consumerId);
}

/** Returns a person's own items without those whose one date has passed. */
export const selectCurrentItems = createSelector(
  [
    selectOwnItems,
    (state: RootState, consumerId: string) => {
      const consumer = selectRow(state, 'consumers', consumerId);
      return consumer && selectToday(state, consumer);
    },
  ],
  (items, today) =>
    today ? items.filter(item => !hasDatePassed(item, today)) : [],
);

export const selectOrderedItemIds = createSelector(
  [selectCurrentItems],
  items => [...items].sort(compareItemPositions).map(item => item.id),
);

export function selectNextPosition(
  state: RootState,
  consumerId: string,
): number {
  return (
    Math.max(
      -1,
      ...selectOwnItems(state, consumerId).map(item => item.position),
    ) + 1
  );
}
