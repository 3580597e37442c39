import { createSelector } from '@reduxjs/toolkit';
import { filterByDay, getItemsForDate } from '../../domain/dayList';
import type { Occurrence } from '../../domain/ids';
import type { Consumer } from '../../domain/types';
import type { RootState } from '../store';
import { type DayItem, selectPersonRows, selectToday } from './day';
import { selectConsumerRows, selectRow, selectRows } from './rows';
import { selectTasksById } from './tasks';

/** Returns the dates of the person's absences from today on, in order. */
export const selectAbsenceDates = createSelector(
  [
    (state: RootState, { id }: Consumer) =>
      selectConsumerRows(state, 'absences', id),
    selectToday,
  ],
  (absences, today) =>
    absences
      .map(absence => absence.local_date)
      .filter(date => date >= today)
      .sort(),
);

export function selectIsAbsentToday(
  state: RootState,
  consumer: Consumer,
): boolean {
  return selectAbsenceDates(state, consumer).includes(
    selectToday(state, consumer),
  );
}

/** Returns the person's items of `date` without a completion, also when the person is absent. */
export const selectUnfinishedItems = createSelector(
  [
    (state: RootState, consumer: Consumer) => selectPersonRows(state, consumer),
    (state: RootState) => selectTasksById(state),
    (_state: RootState, _consumer: Consumer, date: string) => date,
  ],
  (rows, tasksById, date): DayItem[] => {
    const consumerId = rows.consumer.id;
    const completions = filterByDay(rows.completions, consumerId, date);
    return getItemsForDate({ ...rows, absences: [] }, consumerId, date).flatMap(
      item => {
        const task = tasksById[item.task_id];
        if (!task || completions.some(row => row.list_item_id === item.id)) {
          return [];
        }
        return {
          item,
          task,
          occurrence: {
            list_item_id: item.id,
            consumer_id: consumerId,
            local_date: date,
          },
          completion: undefined,
          isOverdue: false,
        };
      },
    );
  },
);

function selectIsToday(state: RootState, occurrence: Occurrence): boolean {
  const consumer = selectRow(state, 'consumers', occurrence.consumer_id);
  return (
    consumer !== undefined &&
    occurrence.local_date === selectToday(state, consumer)
  );
}

/** Returns the other person whose list includes the item on the day of `occurrence`. */
export function selectDayAssignee(
  state: RootState,
  occurrence: Occurrence,
): Consumer | undefined {
  const inclusion = selectRows(state, 'schedule_exceptions').find(
    row =>
      row.list_item_id === occurrence.list_item_id &&
      row.consumer_id !== occurrence.consumer_id &&
      row.kind === 'include' &&
      // Today's date can differ between the two people's zones.
      (row.local_date === occurrence.local_date ||
        (selectIsToday(state, row) && selectIsToday(state, occurrence))),
  );
  return selectRow(state, 'consumers', inclusion?.consumer_id);
}

/** Returns the occurrences of the person's own items that are on other lists on `date`. */
export function selectMovedOccurrences(
  state: RootState,
  consumer: Consumer,
  date: string,
): Occurrence[] {
  return filterByDay(
    selectConsumerRows(state, 'schedule_exceptions', consumer.id),
    consumer.id,
    date,
  ).filter(
    row =>
      row.kind === 'exclude' &&
      selectRow(state, 'list_items', row.list_item_id)?.consumer_id ===
        consumer.id &&
      selectDayAssignee(state, row),
  );
}
