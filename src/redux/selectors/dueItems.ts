import { getTimestamp } from '../../domain/time';
import type { Consumer } from '../../domain/types';
import type { RootState } from '../store';
import { type DayItem, selectDayItems } from './day';
import { selectPhoneUsers } from './session';

export interface DueItem extends Pick<DayItem, 'item' | 'task'> {
  consumer: Consumer;
  dueTimestamp: number;
}

/**
 * Returns the overdue items of everyone who uses this phone, the most recently due first.
 * A time that daylight saving skips is overdue before its dueTimestamp, and is omitted until then.
 */
export function selectDueItems(state: RootState): DueItem[] {
  return selectPhoneUsers(state)
    .flatMap(consumer =>
      selectDayItems(state, consumer).flatMap(
        ({ isOverdue, item, task, occurrence }) =>
          isOverdue && item.daily_time
            ? {
                consumer,
                item,
                task,
                dueTimestamp: getTimestamp(
                  { date: occurrence.local_date, time: item.daily_time },
                  consumer.timezone,
                ),
              }
            : [],
      ),
    )
    .filter(({ dueTimestamp }) => dueTimestamp <= state.runtime.minute)
    .sort((first, second) => second.dueTimestamp - first.dueTimestamp);
}
