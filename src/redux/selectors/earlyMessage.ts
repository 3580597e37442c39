import { isEarlyCompletion } from '../../domain/dayList';
import { formatTime } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import type { RootState } from '../store';
import type { DayItem } from './day';

/** Names the item's time while it is more than 2 hours away, and returns null otherwise. */
export function selectEarlyMessage(
  state: RootState,
  { item, occurrence }: DayItem,
  consumer: Consumer,
): string | null {
  const isEarly = isEarlyCompletion({
    item,
    date: occurrence.local_date,
    timeZone: consumer.timezone,
    now: state.runtime.minute,
  });
  return isEarly && item.daily_time
    ? `This is for later, at ${formatTime(item.daily_time)}.`
    : null;
}
