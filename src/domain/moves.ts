import { buildCreate, buildDelete } from './changes';
import { matchesRecurrence } from './dayList';
import { deriveAbsenceId, deriveOccurrenceId, type Occurrence } from './ids';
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
  tables: MoveTables;
  entry: MoveEntry;
  item: ListItem;
  /** The item's live exceptions. */
  exceptions: ScheduleException[];
  /** Returns the item's occurrence for a person on the day of the move. */
  getOccurrence(consumerId: string): Occurrence;
}

function getLocalDate(
  tables: MoveTables,
  consumerId: string,
  timestamp: string,
): string {
  return getLocalDateTime(
    Date.parse(timestamp),
    tables.consumers[consumerId]?.timezone ?? 'UTC',
  ).date;
}

function getMoveOccurrence(
  tables: MoveTables,
  { row_id, payload, updated_at }: MoveEntry,
  consumerId: string,
): Occurrence {
  const timestamp =
    payload.scope === 'day' ? payload.day_timestamp : updated_at;
  return {
    list_item_id: row_id,
    consumer_id: consumerId,
    local_date: getLocalDate(tables, consumerId, timestamp),
  };
}

function filterByItem<
  DatedRow extends Occurrence & { deleted_at: string | null },
>(rowsById: Record<string, DatedRow>, itemId: string): DatedRow[] {
  return Object.values(rowsById).filter(
    row => row.list_item_id === itemId && !row.deleted_at,
  );
}

/** The exclusion and the inclusion of one move can have different dates. */
export function isSameMove(
  first: ScheduleException,
  second: ScheduleException,
): boolean {
  return first.move_id !== null && first.move_id === second.move_id;
}

function isOnMoveDate(context: MoveContext, row: Occurrence): boolean {
  return row.local_date === context.getOccurrence(row.consumer_id).local_date;
}

/** Returns the exceptions of the day, including those that a move paired with them on another date. */
function listDayExceptions(context: MoveContext): ScheduleException[] {
  const datedRows = context.exceptions.filter(row =>
    isOnMoveDate(context, row),
  );
  return context.exceptions.filter(row =>
    datedRows.some(datedRow => datedRow === row || isSameMove(datedRow, row)),
  );
}

function isScheduled(item: ListItem, { local_date }: Occurrence): boolean {
  return !item.choosable && matchesRecurrence(item, local_date);
}

/** Returns the day's completion, preferring the target's own. */
export function findCompletion(context: MoveContext): Occurrence | undefined {
  const { tables, entry } = context;
  const occurrenceIds = listDayExceptions(context).map(row => row.id);
  const completions = filterByItem(tables.completions, entry.row_id).filter(
    row => isOnMoveDate(context, row) || occurrenceIds.includes(row.id),
  );
  return (
    completions.find(row => row.consumer_id === entry.payload.consumer_id) ??
    completions[0]
  );
}

/** Returns the occurrence that is on a list before the move. */
function findListedOccurrence(context: MoveContext): Occurrence | undefined {
  const { item } = context;
  const exceptions = listDayExceptions(context);
  const ownerOccurrence = context.getOccurrence(item.consumer_id);
  return isScheduled(item, ownerOccurrence) &&
    !exceptions.some(row => row.consumer_id === item.consumer_id)
    ? ownerOccurrence
    : exceptions.find(row => row.kind === 'include');
}

/** After a permanent move, today's occurrence stays on its list when it is completed or the target is absent. */
function findRemainingOccurrence(context: MoveContext): Occurrence | undefined {
  const { consumer_id, ignores_absence } = context.entry.payload;
  const { local_date } = context.getOccurrence(consumer_id);
  const absence =
    context.tables.absences[deriveAbsenceId(consumer_id, local_date)];
  const isTargetAbsent = absence?.deleted_at === null && !ignores_absence;
  return (
    findCompletion(context) ??
    (isTargetAbsent ? findListedOccurrence(context) : undefined)
  );
}

function buildExceptionChange(
  { entry }: MoveContext,
  { list_item_id, consumer_id, local_date }: Occurrence,
  kind: ScheduleException['kind'],
): Change {
  const fields = {
    list_item_id,
    consumer_id,
    local_date,
    kind,
    move_id: entry.id,
  };
  return buildCreate(
    'schedule_exceptions',
    { id: deriveOccurrenceId(fields), team_id: entry.team_id },
    fields,
  );
}

/** Returns the changes that put the item on the list of `occurrence` alone. */
function buildDayChanges(
  context: MoveContext,
  ownerId: string,
  occurrence: Occurrence,
): Change[] {
  const ownerOccurrence = context.getOccurrence(ownerId);
  const inclusion = buildExceptionChange(context, occurrence, 'include');
  if (occurrence.consumer_id !== ownerId) {
    return [
      buildExceptionChange(context, ownerOccurrence, 'exclude'),
      inclusion,
    ];
  }
  return isScheduled(context.item, ownerOccurrence) ? [] : [inclusion];
}

export function buildMoveContext(
  tables: MoveTables,
  entry: MoveEntry,
  item: ListItem,
): MoveContext {
  return {
    tables,
    entry,
    item,
    exceptions: filterByItem(tables.schedule_exceptions, item.id),
    getOccurrence: consumerId => getMoveOccurrence(tables, entry, consumerId),
  };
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
  const context = buildMoveContext(tables, entry, item);
  const move = entry.payload;
  const isDayMove = move.scope === 'day';
  const removedExceptions = (
    isDayMove ? listDayExceptions(context) : context.exceptions
  ).filter(
    row =>
      row.local_date >= getLocalDate(tables, row.consumer_id, entry.updated_at),
  );
  const ownerId = isDayMove ? item.consumer_id : move.consumer_id;
  const occurrence = isDayMove
    ? context.getOccurrence(move.consumer_id)
    : findRemainingOccurrence(context);
  return [
    ...removedExceptions.map(row => buildDelete('schedule_exceptions', row)),
    ...(occurrence ? buildDayChanges(context, ownerId, occurrence) : []),
  ].map(change => ({ ...change, id: entry.id, updated_at: entry.updated_at }));
}

/** Returns true when the item is still where `entry` put it. */
export function isMoveInEffect(tables: MoveTables, entry: MoveEntry): boolean {
  const { consumer_id, scope } = entry.payload;
  const exceptionId = deriveOccurrenceId(
    getMoveOccurrence(tables, entry, consumer_id),
  );
  const exception = tables.schedule_exceptions[exceptionId];
  const isOwner = tables.list_items[entry.row_id]?.consumer_id === consumer_id;
  const isAssignee =
    exception?.deleted_at === null ? exception.kind === 'include' : isOwner;
  return isAssignee && (scope === 'day' || isOwner);
}
