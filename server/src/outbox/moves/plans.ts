import { ApiError } from '../../http/errors.js';
import type { Row } from '../../sync/rows.js';
import { getIsoWeekday, getLocalDate } from '../../time.js';
import {
  type NewException,
  omitPastRows,
  type PersonDay,
  type ZonedRow,
} from './queries.js';

// The app predicts these plans in src/domain/moves.ts. A contract test keeps the two equal.

export interface MoveContext {
  item: Row<'list_items'>;
  /** Each person's day of the move is their local date at this time. */
  dayTime: Date;
  now: Date;
  owner: Row<'consumers'>;
  target: Row<'consumers'>;
  isTargetAbsent: boolean;
  exceptions: ZonedRow<'schedule_exceptions'>[];
  completions: ZonedRow<'completions'>[];
}

export interface MovePlan {
  removedExceptions: Row<'schedule_exceptions'>[];
  newExceptions: NewException[];
}

export function getPersonDay(
  consumer: Row<'consumers'>,
  time: Date,
): PersonDay {
  return {
    consumer_id: consumer.id,
    local_date: getLocalDate(time, consumer.timezone),
  };
}

function filterByTime<DatedRow extends ZonedRow>(
  rows: DatedRow[],
  time: Date,
): DatedRow[] {
  return rows.filter(
    row => row.local_date === getLocalDate(time, row.timezone),
  );
}

/** Returns the exceptions of the day, including those that a move paired with them on another date. */
function listDayExceptions({
  exceptions,
  dayTime,
}: MoveContext): MoveContext['exceptions'] {
  const datedRows = filterByTime(exceptions, dayTime);
  const moveIds = datedRows.map(row => row.move_id).filter(Boolean);
  return exceptions.filter(
    row => datedRows.includes(row) || moveIds.includes(row.move_id),
  );
}

function isScheduled(item: Row<'list_items'>, date: string): boolean {
  const matchesRecurrence = item.on_date
    ? item.on_date === date
    : (item.weekdays?.includes(getIsoWeekday(date)) ?? true);
  return matchesRecurrence && !item.choosable;
}

function buildException(
  { consumer_id, local_date }: PersonDay,
  kind: NewException['kind'],
): NewException {
  return { consumer_id, local_date, kind };
}

/** Returns the exceptions that put `item` on the assignee's list alone. */
function buildDayExceptions(
  item: Row<'list_items'>,
  ownerDay: PersonDay,
  assigneeDay: PersonDay,
): NewException[] {
  const inclusion = buildException(assigneeDay, 'include');
  if (assigneeDay.consumer_id !== ownerDay.consumer_id) {
    return [buildException(ownerDay, 'exclude'), inclusion];
  }
  return isScheduled(item, ownerDay.local_date) ? [] : [inclusion];
}

/** Returns the day's completion, preferring the target's own. */
function findCompletion(context: MoveContext): PersonDay | undefined {
  const { completions, dayTime, target } = context;
  const occurrenceIds = listDayExceptions(context).map(row => row.id);
  const dayCompletions = [
    ...filterByTime(completions, dayTime),
    ...completions.filter(row => occurrenceIds.includes(row.id)),
  ];
  return (
    dayCompletions.find(row => row.consumer_id === target.id) ??
    dayCompletions[0]
  );
}

/** Returns the day of the person whose list has the item before the move. */
function findAssigneeDay(context: MoveContext): PersonDay | undefined {
  const { item, owner, dayTime } = context;
  const dayExceptions = listDayExceptions(context);
  const ownerDay = getPersonDay(owner, dayTime);
  const isOnOwnerList =
    isScheduled(item, ownerDay.local_date) &&
    !dayExceptions.some(row => row.consumer_id === owner.id);
  return isOnOwnerList
    ? ownerDay
    : dayExceptions.find(row => row.kind === 'include');
}

export function planDayMove(context: MoveContext): MovePlan {
  const { item, owner, target, dayTime, now } = context;
  const dayExceptions = listDayExceptions(context);
  const hasDayEnded = [owner, target, ...dayExceptions].some(
    ({ timezone }) =>
      getLocalDate(dayTime, timezone) < getLocalDate(now, timezone),
  );
  if (hasDayEnded) {
    throw new ApiError(
      'day_ended',
      `day_timestamp ${dayTime.toISOString()} is on a past local date`,
    );
  }
  const targetDay = getPersonDay(target, dayTime);
  if (context.isTargetAbsent) {
    throw new ApiError(
      'consumer_absent',
      `consumer ${target.id} is absent on ${targetDay.local_date}`,
    );
  }
  const completion = findCompletion(context);
  if (completion && completion.consumer_id !== target.id) {
    throw new ApiError(
      'item_completed',
      `list item ${item.id} has a completion on ${completion.local_date}`,
    );
  }
  return {
    removedExceptions: omitPastRows(dayExceptions, now),
    newExceptions: buildDayExceptions(
      item,
      getPersonDay(owner, dayTime),
      targetDay,
    ),
  };
}

/** Today's occurrence stays on its list when it is completed or the target is absent. */
export function planPermanentMove(context: MoveContext): MovePlan {
  const { item, target, now } = context;
  const assigneeDay =
    findCompletion(context) ??
    (context.isTargetAbsent ? findAssigneeDay(context) : undefined);
  return {
    removedExceptions: omitPastRows(context.exceptions, now),
    newExceptions: assigneeDay
      ? buildDayExceptions(item, getPersonDay(target, now), assigneeDay)
      : [],
  };
}
