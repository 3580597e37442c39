import { createSelector } from '@reduxjs/toolkit';
import {
  compareItemPositions,
  filterByDay,
  hasDatePassed,
} from '../../domain/dayList';
import { selectDayAssignee } from '../../redux/selectors/assignments';
import {
  areDayItemsEqual,
  type DayItem,
  selectDayItems,
  selectPersonRows,
  selectToday,
} from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import { selectTasksById } from '../../redux/selectors/tasks';
import type { RootState } from '../../redux/store';

export type ListFilter = 'all' | 'today' | 'choices' | 'past';

export interface EditorItem extends DayItem {
  isOnToday: boolean;
  isSkippedToday: boolean;
  /** False for an item that is included from someone else's list. */
  isOwn: boolean;
}

export function areEditorItemsEqual(
  first: EditorItem,
  second: EditorItem,
): boolean {
  return (
    areDayItemsEqual(first, second) &&
    first.isOnToday === second.isOnToday &&
    first.isSkippedToday === second.isSkippedToday
  );
}

/** Returns all of a person's own items, and those included for today. */
export const selectEditorItems = createSelector(
  [selectPersonRows, selectDayItems, selectTasksById, selectToday],
  (
    { consumer, items, exceptions, completions },
    dayItems,
    tasksById,
    today,
  ): EditorItem[] => {
    const exclusions = filterByDay(exceptions, consumer.id, today).filter(
      exception => exception.kind === 'exclude',
    );
    const dayCompletions = filterByDay(completions, consumer.id, today);
    return [...items].sort(compareItemPositions).flatMap(item => {
      const task = tasksById[item.task_id];
      const dayItem = dayItems.find(candidate => candidate.item.id === item.id);
      const isOwn = item.consumer_id === consumer.id;
      if (!task || !(isOwn || dayItem)) {
        return [];
      }
      return {
        item,
        task,
        occurrence: {
          list_item_id: item.id,
          consumer_id: consumer.id,
          local_date: today,
        },
        completion: dayCompletions.find(row => row.list_item_id === item.id),
        isOverdue: dayItem?.isOverdue ?? false,
        isOnToday: dayItem !== undefined,
        isSkippedToday: exclusions.some(
          exception => exception.list_item_id === item.id,
        ),
        isOwn,
      };
    });
  },
);

export function matchesListFilter(
  { item, occurrence, isOnToday, isOwn }: EditorItem,
  filter: ListFilter,
): boolean {
  const isPast = hasDatePassed(item, occurrence.local_date);
  return {
    all: isOwn && !isPast,
    today: isOnToday,
    choices: isOwn && !isPast && item.choosable,
    past: isOwn && isPast,
  }[filter];
}

/** Returns the name of the person who has the item today instead of its owner. */
export function selectAssigneeName(
  state: RootState,
  { isSkippedToday, occurrence }: EditorItem,
): string | undefined {
  return isSkippedToday
    ? selectDayAssignee(state, occurrence)?.display_name
    : undefined;
}

/** A paired device has no row for the owner of an included item. */
export function selectOwnerName(
  state: RootState,
  { item }: EditorItem,
): string {
  return (
    selectRow(state, 'consumers', item.consumer_id)?.display_name ??
    'someone else'
  );
}
