import { createSelector } from '@reduxjs/toolkit';
import { compareItemPositions } from '../../domain/dayList';
import type { ListItem } from '../../domain/types';
import type { RootState } from '../store';
import { selectConsumerRows } from './rows';

export function selectOwnItems(
  state: RootState,
  consumerId: string,
): ListItem[] {
  return selectConsumerRows(state, 'list_items', consumerId);
}

export const selectOrderedItemIds = createSelector([selectOwnItems], items =>
  [...items].sort(compareItemPositions).map(item => item.id),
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
