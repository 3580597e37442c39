import { createSelector } from '@reduxjs/toolkit';
import { compareItemPositions, filterByDay } from '../../domain/dayList';
import {
  type DayItem,
  selectDayItems,
  selectPersonRows,
  selectToday,
} from '../../redux/selectors/day';
import { selectTasksById } from '../../redux/selectors/tasks';

export type ListFilter = 'all' | 'today' | 'choices';

export interface EditorItem extends DayItem {
  isOnToday: boolean;
  isSkippedToday: boolean;
  /** False for an item that is included from someone else's list. */
  isOwn: boolean;
}

/** Returns all of a person's own items, and those included for today. */
export const selectEditorItems = createSelector(
  [selectPersonRows, selectDayItems, selectTasksById, selectToday],
  (
    { consumer, items, exceptions },
    dayItems,
    tasksById,
    today,
  ): EditorItem[] => {
    const exclusions = filterByDay(exceptions, consumer.id, today).filter(
      exception => exception.kind === 'exclude',
    );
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
        completion: dayItem?.completion,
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
  { item, isOnToday, isOwn }: EditorItem,
  filter: ListFilter,
): boolean {
  return { all: isOwn, today: isOnToday, choices: isOwn && item.choosable }[
    filter
  ];
}
