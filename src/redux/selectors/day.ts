import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  filterByDay,
  getChoicesForDate,
  getItemsForDate,
  isOverdue,
} from '../../domain/dayList';
import { formatTimeZone } from '../../domain/formatting';
import type { Occurrence } from '../../domain/ids';
import type { PersonRows } from '../../domain/notificationSchedule';
import { getLocalDateTime, type LocalDateTime } from '../../domain/time';
import type { Completion, Consumer, ListItem, Task } from '../../domain/types';
import { createArrayEquality } from '../equality';
import type { RootState } from '../store';
import { selectConsumerRows, selectTable } from './rows';
import { selectTasksById } from './tasks';

/** An item as it is for one person today. */
export interface DayItem {
  item: ListItem;
  task: Task;
  occurrence: Occurrence;
  completion: Completion | undefined;
  isOverdue: boolean;
}

export function areDayItemsEqual(first: DayItem, second: DayItem): boolean {
  return (
    first.item === second.item &&
    first.task === second.task &&
    first.isOverdue === second.isOverdue &&
    first.completion?.completed_at === second.completion?.completed_at &&
    shallowEqual(first.occurrence, second.occurrence)
  );
}

export const areDayItemListsEqual = createArrayEquality(areDayItemsEqual);

const CACHED_ZONE_COUNT = 16;
const getCachedLocalDateTime = lruMemoize(getLocalDateTime, {
  maxSize: CACHED_ZONE_COUNT,
});

export function selectLocalDateTime(
  state: RootState,
  timeZone: string,
): LocalDateTime {
  return getCachedLocalDateTime(state.runtime.minute, timeZone);
}

export function selectToday(state: RootState, consumer: Consumer): string {
  return selectLocalDateTime(state, consumer.timezone).date;
}

/** Returns a label such as " (Chicago)" when the person's clock differs from this phone's, or "". */
export function selectZoneSuffix(state: RootState, consumer: Consumer): string {
  const isSameTime = shallowEqual(
    selectLocalDateTime(state, consumer.timezone),
    selectLocalDateTime(state, state.runtime.timeZone),
  );
  return isSameTime ? '' : ` (${formatTimeZone(consumer.timezone)})`;
}

/** Returns a person's own items, and those that an exception includes from other lists. */
const selectPersonItems = createSelector(
  [
    (state: RootState) => selectTable(state, 'list_items'),
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'list_items', id),
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'schedule_exceptions', id),
  ],
  (itemsById, ownItems, exceptions) => {
    const exceptionItems = exceptions
      .flatMap(exception => itemsById[exception.list_item_id] ?? [])
      .filter(item => !item.deleted_at);
    const items = new Set([...ownItems, ...exceptionItems]);
    // ownItems keeps its identity when another list is edited.
    return items.size === ownItems.length ? ownItems : [...items];
  },
);

export const selectPersonRows = createSelector(
  [
    (_state: RootState, consumer: Consumer) => consumer,
    selectPersonItems,
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'schedule_exceptions', id),
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'absences', id),
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'completions', id),
  ],
  (consumer, items, exceptions, absences, completions): PersonRows => ({
    consumer,
    items,
    exceptions,
    absences,
    completions,
  }),
);

/** The latest item time that has passed. Unlike the clock, it changes only when an item becomes due. */
function selectLastDueTime(state: RootState, consumer: Consumer): string {
  const { time } = selectLocalDateTime(state, consumer.timezone);
  return selectPersonRows(state, consumer).items.reduce(
    (latest, { daily_time }) =>
      daily_time && daily_time <= time && daily_time > latest
        ? daily_time
        : latest,
    '',
  );
}

function createDayItemsSelector(
  getItems: typeof getItemsForDate,
): (state: RootState, consumer: Consumer) => DayItem[] {
  return createSelector(
    [selectPersonRows, selectTasksById, selectToday, selectLastDueTime],
    (rows, tasksById, date, localTime) => {
      const consumerId = rows.consumer.id;
      const completions = filterByDay(rows.completions, consumerId, date);
      return getItems(rows, consumerId, date).flatMap(item => {
        const task = tasksById[item.task_id];
        const completion = completions.find(
          row => row.list_item_id === item.id,
        );
        const occurrence = {
          list_item_id: item.id,
          consumer_id: consumerId,
          local_date: date,
        };
        return task
          ? {
              item,
              task,
              occurrence,
              completion,
              isOverdue: isOverdue({ item, completion, localTime }),
            }
          : [];
      });
    },
  );
}

/** Returns the person's list for their current local date. */
export const selectDayItems = createDayItemsSelector(getItemsForDate);

/** Returns what the person may pick today, including what they have picked. */
export const selectDayChoices = createDayItemsSelector(getChoicesForDate);
