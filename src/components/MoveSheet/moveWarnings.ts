import { formatList, getWeekdayName } from '../../domain/formatting';
import type { Consumer, ListItem } from '../../domain/types';
import { selectUnfinishedItems } from '../../redux/selectors/assignments';
import type { DayItem } from '../../redux/selectors/day';
import {
  selectCurrentItems,
  selectNonWorkdays,
} from '../../redux/selectors/listItems';
import type { RootState } from '../../redux/store';
import type { MoveScope } from '../../redux/thunks/moves';

interface ProposedMove {
  dayItems: DayItem[];
  scope: MoveScope;
  consumer: Consumer;
  date: string;
}

function describeDuplicates(
  movedItems: ListItem[],
  targetItems: ListItem[],
): string[] {
  const duplicateCount = movedItems.filter(({ id, task_id }) =>
    targetItems.some(item => item.id !== id && item.task_id === task_id),
  ).length;
  const subject = movedItems.length === 1 ? 'it' : `${duplicateCount} of them`;
  return duplicateCount > 0 ? [`would have ${subject} twice`] : [];
}

function describeNonWorkdays(
  movedItems: ListItem[],
  nonWorkdays: number[],
): string[] {
  const names = nonWorkdays
    .filter(weekday =>
      movedItems.some(
        item =>
          !item.on_date &&
          !item.choosable &&
          (item.weekdays?.includes(weekday) ?? true),
      ),
    )
    .map(weekday => `${getWeekdayName(weekday)}s`);
  return names.length > 0 ? [`has no other work on ${formatList(names)}`] : [];
}

/** Returns the effects on the list of `consumer` that a caregiver might not expect. */
export function listMoveWarnings(
  state: RootState,
  { dayItems, scope, consumer, date }: ProposedMove,
): string[] {
  const movedItems = dayItems.map(({ item }) => item);
  if (scope === 'day') {
    return describeDuplicates(
      movedItems,
      selectUnfinishedItems(state, consumer, date).map(({ item }) => item),
    );
  }
  return [
    ...describeDuplicates(movedItems, selectCurrentItems(state, consumer.id)),
    ...describeNonWorkdays(movedItems, selectNonWorkdays(state, consumer)),
  ];
}
