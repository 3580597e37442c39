import { formatTime, formatTimestamp } from '../../domain/formatting';
import { deriveOccurrenceId, type Occurrence } from '../../domain/ids';
import type { Completion, Consumer } from '../../domain/types';
import {
  selectDayAssignee,
  selectPairedException,
} from '../../redux/selectors/assignments';
import { type DayItem, selectZoneSuffix } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import type { RootState } from '../../redux/store';

function formatCompletionTime(
  state: RootState,
  consumer: Consumer,
  { completed_at }: Completion,
): string {
  return (
    formatTimestamp(completed_at, consumer.timezone) +
    selectZoneSuffix(state, consumer)
  );
}

function describeTime(
  state: RootState,
  consumer: Consumer,
  { item, completion, isOverdue }: DayItem,
): string | null {
  if (completion) {
    return `Done at ${formatCompletionTime(state, consumer, completion)}`;
  }
  return (
    item.daily_time &&
    `${isOverdue ? 'Was due at ' : ''}${formatTime(item.daily_time)}${selectZoneSuffix(state, consumer)}`
  );
}

/** Either person of a move can complete the item, because the owner's phone may have been offline. */
function describeCompletion(
  state: RootState,
  occurrence: Occurrence | undefined,
): string | undefined {
  const completion =
    occurrence &&
    selectRow(state, 'completions', deriveOccurrenceId(occurrence));
  const consumer = selectRow(state, 'consumers', completion?.consumer_id);
  return (
    completion &&
    consumer &&
    `${consumer.display_name} did it at ${formatCompletionTime(state, consumer, completion)}`
  );
}

export function describeItem(
  state: RootState,
  consumer: Consumer,
  dayItem: DayItem,
): string {
  const owner = selectRow(state, 'consumers', dayItem.item.consumer_id);
  const moveDetails =
    owner && owner.id !== consumer.id
      ? [
          `From ${owner.display_name}'s list`,
          describeCompletion(
            state,
            selectPairedException(state, dayItem.occurrence),
          ),
        ]
      : [];
  return [describeTime(state, consumer, dayItem), ...moveDetails]
    .filter(Boolean)
    .join(' · ');
}

/** Describes the owner's occurrence of an item that is on another list today. */
export function describeMovedItem(
  state: RootState,
  occurrence: Occurrence,
): string {
  const assignee = selectDayAssignee(state, occurrence);
  return [
    describeCompletion(state, selectPairedException(state, occurrence)) ??
      (assignee && `With ${assignee.display_name} today`),
    describeCompletion(state, occurrence),
  ]
    .filter(Boolean)
    .join(' · ');
}
