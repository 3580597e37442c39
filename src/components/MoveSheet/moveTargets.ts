import { MAX_ITEMS_PER_LIST } from '../../constants/limits';
import { formatCount } from '../../domain/formatting';
import type { Occurrence } from '../../domain/ids';
import { getWeekday } from '../../domain/time';
import type { Consumer } from '../../domain/types';
import {
  selectAbsenceDates,
  selectUnfinishedItems,
} from '../../redux/selectors/assignments';
import { type DayItem, selectToday } from '../../redux/selectors/day';
import {
  selectCanAddItems,
  selectNonWorkdays,
} from '../../redux/selectors/listItems';
import { selectConsumerRows } from '../../redux/selectors/rows';
import { selectTeamConsumers } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';
import type { MoveScope } from '../../redux/thunks/moves';
import { listMoveWarnings } from './moveWarnings';

export interface MoveRequest {
  dayItems: DayItem[];
  scope: MoveScope;
  /** The date of the items, when it is not today. */
  futureDate?: string;
}

export interface MoveTarget {
  consumer: Consumer;
  unfinishedCount: number;
  previouslyCompletedCount: number;
  isAbsent: boolean;
  isDisabled: boolean;
  description: string;
}

/** Omits the items that the move would leave where they are. */
export function filterMovedItems(
  { dayItems, scope }: MoveRequest,
  targetId: string,
): DayItem[] {
  return dayItems.filter(
    ({ item, occurrence }) =>
      occurrence.consumer_id !== targetId ||
      (scope === 'permanent' && item.consumer_id !== targetId),
  );
}

function describeLoad(
  unfinishedCount: number,
  futureDate: string | undefined,
): string {
  if (futureDate) {
    return unfinishedCount === 0
      ? 'Nothing that day'
      : `${formatCount(unfinishedCount, 'item')} that day`;
  }
  return unfinishedCount === 0
    ? 'Nothing left'
    : `${unfinishedCount} left today`;
}

/** Counts the items whose task the person has completed within the days that the local copy keeps. */
function countPreviouslyCompletedItems(
  state: RootState,
  consumerId: string,
  dayItems: DayItem[],
): number {
  const completedTaskIds = new Set(
    selectConsumerRows(state, 'completions', consumerId).map(
      row => row.task_id,
    ),
  );
  return dayItems.filter(({ task }) => completedTaskIds.has(task.id)).length;
}

function describeExperience(
  previouslyCompletedCount: number,
  itemCount: number,
): string {
  if (previouslyCompletedCount < itemCount) {
    return `has done ${previouslyCompletedCount} of them`;
  }
  return `has done ${['it', 'both'][itemCount - 1] ?? 'all'} before`;
}

function buildMoveTarget(
  state: RootState,
  request: MoveRequest,
  consumer: Consumer,
): MoveTarget {
  const { dayItems, scope, futureDate } = request;
  const date = futureDate ?? selectToday(state, consumer);
  const unfinishedCount = selectUnfinishedItems(state, consumer, date).length;
  const isAbsent = selectAbsenceDates(state, consumer).includes(date);
  const previouslyCompletedCount = countPreviouslyCompletedItems(
    state,
    consumer.id,
    dayItems,
  );
  const target = {
    consumer,
    unfinishedCount,
    previouslyCompletedCount,
    isAbsent,
  };
  const addedCount = dayItems.filter(
    ({ item }) => item.consumer_id !== consumer.id,
  ).length;

  if (
    scope === 'permanent' &&
    !selectCanAddItems(state, consumer.id, addedCount)
  ) {
    return {
      ...target,
      isDisabled: true,
      description: `No room: a list can have up to ${MAX_ITEMS_PER_LIST} items`,
    };
  }
  if (isAbsent) {
    return scope === 'day'
      ? { ...target, isDisabled: true, description: 'Day off' }
      : {
          ...target,
          isDisabled: false,
          description: 'Day off · starts tomorrow',
        };
  }
  const details = [
    describeLoad(unfinishedCount, futureDate),
    previouslyCompletedCount > 0 &&
      describeExperience(previouslyCompletedCount, dayItems.length),
    ...listMoveWarnings(state, { dayItems, scope, consumer, date }),
  ];
  return {
    ...target,
    isDisabled: false,
    description: details.filter(Boolean).join(' · '),
  };
}

/** Returns the people who could receive the items, by ascending load. Absent people are last. */
export function selectMoveTargets(
  state: RootState,
  request: MoveRequest,
): MoveTarget[] {
  return selectTeamConsumers(state)
    .filter(consumer => filterMovedItems(request, consumer.id).length > 0)
    .map(consumer => buildMoveTarget(state, request, consumer))
    .sort(
      (first, second) =>
        Number(first.isAbsent) - Number(second.isAbsent) ||
        first.unfinishedCount - second.unfinishedCount ||
        second.previouslyCompletedCount - first.previouslyCompletedCount,
    );
}

/** Returns the unfinished occurrences of `dayItems` on those of `dates` on which `target` works. */
export function selectLaterOccurrences(
  state: RootState,
  dayItems: DayItem[],
  dates: string[],
  target: Consumer,
): Occurrence[] {
  const workDates = dates.filter(
    date =>
      !selectAbsenceDates(state, target).includes(date) &&
      !selectNonWorkdays(state, target).includes(getWeekday(date)),
  );
  return selectTeamConsumers(state)
    .filter(({ id }) =>
      dayItems.some(({ occurrence }) => occurrence.consumer_id === id),
    )
    .flatMap(consumer =>
      workDates.flatMap(date => selectUnfinishedItems(state, consumer, date)),
    )
    .filter(({ item }) => dayItems.some(dayItem => dayItem.item.id === item.id))
    .map(({ occurrence }) => occurrence);
}
