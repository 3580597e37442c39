import { buildCreate, buildDelete } from './changes';
import { matchesRecurrence } from './dayList';
import { deriveId, deriveOccurrenceId, type Occurrence } from './ids';
import { getLocalDateTime } from './time';
import type {
  Change,
  ListItem,
  MoveEntry,
  OutboxEntry,
  ScheduleException,
  Tables,
} from './types';

// Mirrors server/src/outbox/moves/plans.ts. A contract test keeps the two equal.

export type MoveTables = Pick<
  Tables,
  | 'absences'
  | 'completions'
  | 'consumers'
  | 'list_items'
  | 'schedule_exceptions'
>;

interface MoveContext {
  item: ListItem;
  /** The item's live exceptions. */
  exceptions: ScheduleException[];
  /** Returns a person's local date on the day of the move. */
  getDate(consumerId: string): string;
}

function getMoveDate(
  tables: MoveTables,
  { payload, updated_at }: MoveEntry,
  consumerId: string,
): string {
  return getLocalDateTime(
    Date.parse(payload.scope === 'day' ? payload.day_timestamp : updated_at),
    tables.consumers[consumerId]?.timezone ?? 'UTC',
  ).date;
}

function filterByItem<
  DatedRow extends Occurrence & { deleted_at: string | null },
>(rowsById: Record<string, DatedRow>, itemId: string): DatedRow[] {
  return Object.values(rowsById).filter(
    row => row.list_item_id === itemId && !row.deleted_at,
  );
}

function isOnMoveDay(context: MoveContext, row: Occurrence): boolean {
  return row.local_date === context.getDate(row.consumer_id);
}

function isScheduled(
  { item, getDate }: MoveContext,
  consumerId: string,
): boolean {
  return !item.choosable && matchesRecurrence(item, getDate(consumerId));
}

/** Returns the person whose list has the item before the move. */
function findCurrentAssigneeId(context: MoveContext): string | undefined {
  const ownerId = context.item.consumer_id;
  const exceptions = context.exceptions.filter(row =>
    isOnMoveDay(context, row),
  );
  return isScheduled(context, ownerId) &&
    !exceptions.some(row => row.consumer_id === ownerId)
    ? ownerId
    : exceptions.find(row => row.kind === 'include')?.consumer_id;
}

/** After a permanent move, today's occurrence stays on its list when it is completed or the target is absent. */
function findRemainingAssigneeId(
  tables: MoveTables,
  context: MoveContext,
  { consumer_id: targetId, ignores_absence }: MoveEntry['payload'],
): string | undefined {
  const completerIds = filterByItem(tables.completions, context.item.id)
    .filter(row => isOnMoveDay(context, row))
    .map(row => row.consumer_id);
  if (completerIds.length > 0) {
    return completerIds.includes(targetId) ? targetId : completerIds[0];
  }
  const absence =
    tables.absences[deriveId(targetId, context.getDate(targetId))];
  return absence?.deleted_at === null && !ignores_absence
    ? findCurrentAssigneeId(context)
    : undefined;
}

function buildExceptionChange(
  { item, getDate }: MoveContext,
  consumerId: string,
  kind: ScheduleException['kind'],
): Change {
  const fields = {
    list_item_id: item.id,
    consumer_id: consumerId,
    local_date: getDate(consumerId),
    kind,
  };
  return buildCreate(
    'schedule_exceptions',
    { id: deriveOccurrenceId(fields), team_id: item.team_id },
    fields,
  );
}

/** Returns the changes that put the item on the assignee's list alone. */
function buildDayChanges(
  context: MoveContext,
  ownerId: string,
  assigneeId: string,
): Change[] {
  const inclusion = buildExceptionChange(context, assigneeId, 'include');
  if (assigneeId !== ownerId) {
    return [buildExceptionChange(context, ownerId, 'exclude'), inclusion];
  }
  return isScheduled(context, ownerId) ? [] : [inclusion];
}

/** Returns the changes to schedule_exceptions that the server makes for `entry` when it has the same rows. */
export function predictExceptionEntries(
  tables: MoveTables,
  entry: MoveEntry,
): OutboxEntry[] {
  const item = tables.list_items[entry.row_id];
  if (!item) {
    return [];
  }
  const context: MoveContext = {
    item,
    exceptions: filterByItem(tables.schedule_exceptions, item.id),
    getDate: consumerId => getMoveDate(tables, entry, consumerId),
  };
  const move = entry.payload;
  const isDayMove = move.scope === 'day';
  const removedExceptions = context.exceptions.filter(row =>
    isDayMove
      ? isOnMoveDay(context, row)
      : row.local_date >= context.getDate(row.consumer_id),
  );
  const ownerId = isDayMove ? item.consumer_id : move.consumer_id;
  const assigneeId = isDayMove
    ? move.consumer_id
    : findRemainingAssigneeId(tables, context, move);
  return [
    ...removedExceptions.map(row => buildDelete('schedule_exceptions', row)),
    ...(assigneeId ? buildDayChanges(context, ownerId, assigneeId) : []),
  ].map(change => ({ ...change, id: entry.id, updated_at: entry.updated_at }));
}

/** Returns true when the item is still where `entry` put it. */
export function isMoveInEffect(tables: MoveTables, entry: MoveEntry): boolean {
  const { consumer_id, scope } = entry.payload;
  const exceptionId = deriveOccurrenceId({
    list_item_id: entry.row_id,
    consumer_id,
    local_date: getMoveDate(tables, entry, consumer_id),
  });
  const exception = tables.schedule_exceptions[exceptionId];
  const isOwner = tables.list_items[entry.row_id]?.consumer_id === consumer_id;
  const isAssignee =
    exception?.deleted_at === null ? exception.kind === 'include' : isOwner;
  return isAssignee && (scope === 'day' || isOwner);
}
