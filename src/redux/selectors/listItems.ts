import { createSelector } from '@reduxjs/toolkit';
import { MAX_ITEMS_PER_LIST } from '../../constants/limits';
import { compareItemPositions, hasDatePassed } from '../../domain/dayList';
import { MONDAY_TO_SUNDAY } from '../../domain/time';
import type { Consumer, ListItem, Task } from '../../domain/types';
import type { RootState } from '../store';
import { selectToday } from './day';
import { selectConsumerRows, selectRow } from './rows';

export function selectOwnItems(
  state: RootState,
  consumerId: string,
): ListItem[] {
  return selectConsumerRows(state, 'list_items', consumerId);
}

export function selectCanAddItems(
  state: RootState,
  consumerId: string,
  itemCount: number,
): boolean {
  return (
    selectOwnItems(state, consumerId).length + itemCount <= MAX_ITEMS_PER_LIST
  );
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

/** Returns the weekdays on which a crew member has no repeating item. Empty outside a work crew and for an empty list. */
export function selectNonWorkdays(
  state: RootState,
  consumer: Consumer,
): number[] {
  const items = selectOwnItems(state, consumer.id).filter(
    item => !item.on_date && !item.choosable,
  );
  if (
    selectRow(state, 'teams', consumer.team_id)?.kind !== 'work' ||
    items.length === 0
  ) {
    return [];
  }
  return MONDAY_TO_SUNDAY.filter(weekday =>
    items.every(item => item.weekdays && !item.weekdays.includes(weekday)),
  );
}

/** Returns the weekdays of a new item, or null for every day. A work task on a day without work would count as a day at 0%. */
export function selectDefaultWeekdays(
  state: RootState,
  consumer: Consumer,
  task: Task,
): number[] | null {
  const nonWorkdays = selectNonWorkdays(state, consumer);
  return task.setting === 'work' && nonWorkdays.length > 0
    ? MONDAY_TO_SUNDAY.filter(weekday => !nonWorkdays.includes(weekday))
    : null;
}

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
