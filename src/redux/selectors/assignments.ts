import { createSelector } from '@reduxjs/toolkit';
import { filterByDay, getItemsForDate } from '../../domain/dayList';
import { deriveOccurrenceId, type Occurrence } from '../../domain/ids';
import { isSameMove } from '../../domain/moves';
import type { Consumer, ScheduleException } from '../../domain/types';
import type { RootState } from '../store';
import { type DayItem, selectPersonRows, selectToday } from './day';
import { selectOwnItems } from './listItems';
import { selectConsumerRows, selectRow, selectRows } from './rows';
import { selectTeamConsumers } from './session';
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

/** Returns the unfinished items that an absence leaves undone. A task that every other list has too, such as Clock in, is not one. */
export function selectUncoveredItems(
  state: RootState,
  consumer: Consumer,
  date: string,
): DayItem[] {
  const otherLists = selectTeamConsumers(state)
    .filter(({ id }) => id !== consumer.id)
    .map(({ id }) => selectOwnItems(state, id))
    .filter(items => items.length > 0);
  return selectUnfinishedItems(state, consumer, date).filter(
    ({ task }) =>
      otherLists.length === 0 ||
      otherLists.some(items => items.every(item => item.task_id !== task.id)),
  );
}

/** Returns the other person's exception of the move that excluded or included `occurrence`. */
export function selectPairedException(
  state: RootState,
  occurrence: Occurrence,
): ScheduleException | undefined {
  const exception = selectRow(
    state,
    'schedule_exceptions',
    deriveOccurrenceId(occurrence),
  );
  return (
    exception &&
    selectRows(state, 'schedule_exceptions').find(
      row => row.kind !== exception.kind && isSameMove(row, exception),
    )
  );
}

/** Returns the other person whose list includes the item on the day of `occurrence`. */
export function selectDayAssignee(
  state: RootState,
  occurrence: Occurrence,
): Consumer | undefined {
  const exception = selectPairedException(state, occurrence);
  return exception?.kind === 'include'
    ? selectRow(state, 'consumers', exception.consumer_id)
    : undefined;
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
  ).filter(row => selectDayAssignee(state, row));
}
