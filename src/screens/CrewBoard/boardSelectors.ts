import type { Occurrence } from '../../domain/ids';
import type { Consumer } from '../../domain/types';
import {
  selectIsAbsentToday,
  selectUnfinishedItems,
} from '../../redux/selectors/assignments';
import {
  type DayItem,
  selectDayItems,
  selectToday,
} from '../../redux/selectors/day';
import { selectDeviceProblems } from '../../redux/selectors/devices';
import { selectTeamConsumers } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';

const ATTENTION_STATUSES = [
  'overdue',
  'alert_problem',
  'not_synced',
  'no_device',
] as const;
const ORDERED_STATUSES = [
  ...ATTENTION_STATUSES,
  'absent',
  'normal',
  'no_items',
] as const;

type BoardStatus = (typeof ORDERED_STATUSES)[number];

export function getSelectionKey({
  list_item_id,
  local_date,
}: Occurrence): string {
  return `${list_item_id}:${local_date}`;
}

/** Returns today's list. For an absent person it returns the items that nobody has taken. */
export function selectBoardItems(
  state: RootState,
  consumer: Consumer,
): DayItem[] {
  return selectIsAbsentToday(state, consumer)
    ? selectUnfinishedItems(state, consumer, selectToday(state, consumer))
    : selectDayItems(state, consumer);
}

function selectBoardStatus(state: RootState, consumer: Consumer): BoardStatus {
  if (selectIsAbsentToday(state, consumer)) {
    return 'absent';
  }
  const dayItems = selectDayItems(state, consumer);
  if (dayItems.some(dayItem => dayItem.isOverdue)) {
    return 'overdue';
  }
  const [problem] = selectDeviceProblems(state, consumer);
  if (!problem) {
    return dayItems.length > 0 ? 'normal' : 'no_items';
  }
  return problem.kind === 'not_synced' || problem.kind === 'no_device'
    ? problem.kind
    : 'alert_problem';
}

/** Returns the team's people, those who need attention first, then by name. */
export function selectBoardConsumers(state: RootState): Consumer[] {
  return selectTeamConsumers(state)
    .map(consumer => ({
      consumer,
      rank: ORDERED_STATUSES.indexOf(selectBoardStatus(state, consumer)),
    }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ consumer }) => consumer);
}

export function selectBoardCounts(state: RootState): {
  attentionCount: number;
  absentCount: number;
  doneCount: number;
  totalCount: number;
} {
  const consumers = selectTeamConsumers(state);
  const statuses = consumers.map(consumer =>
    selectBoardStatus(state, consumer),
  );
  const dayItems = consumers.flatMap(consumer =>
    selectDayItems(state, consumer),
  );
  return {
    attentionCount: statuses.filter(status =>
      ATTENTION_STATUSES.some(candidate => candidate === status),
    ).length,
    absentCount: statuses.filter(status => status === 'absent').length,
    doneCount: dayItems.filter(dayItem => dayItem.completion).length,
    totalCount: dayItems.length,
  };
}
