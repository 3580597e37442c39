import type { UpdateFields } from '../../domain/changes';
import {
  formatDate,
  formatRecurrence,
  formatTime,
} from '../../domain/formatting';
import { getLocalDateTime } from '../../domain/time';
import type { Fields, MoveEntry, OutboxEntry } from '../../domain/types';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { selectRow, selectTable } from '../../redux/selectors/rows';
import type { RootState } from '../../redux/store';
import { describeStepChanges } from './describeStepChanges';
import { describeTextChange } from './describeTextChange';

type EntryOf<Table> = Extract<OutboxEntry, { table: Table }>;
type DatedFields = Fields<'absences'> &
  Partial<Fields<'completions'> & Fields<'schedule_exceptions'>>;

function getPersonName(
  state: RootState,
  consumerId: string | undefined,
): string {
  return selectRow(state, 'consumers', consumerId)?.display_name ?? 'someone';
}

function getTaskTitle(state: RootState, taskId: string | undefined): string {
  return selectRow(state, 'tasks', taskId)?.title ?? 'a task';
}

function getToday(state: RootState): string {
  return selectLocalDateTime(state, state.runtime.timeZone).date;
}

function describeItemFields(
  state: RootState,
  fields: UpdateFields<'list_items'>,
): string {
  const {
    task_id,
    daily_time,
    weekdays = null,
    on_date = null,
    choosable,
  } = fields;
  return [
    task_id && 'use the edited task',
    daily_time !== undefined &&
      (daily_time ? `alert at ${formatTime(daily_time)}` : 'no alert'),
    ('weekdays' in fields || 'on_date' in fields) &&
      formatRecurrence({ weekdays, on_date }, getToday(state)),
    choosable !== undefined &&
      (choosable ? 'make it a choice' : 'no longer a choice'),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeMoveScope(
  state: RootState,
  move: MoveEntry['payload'],
): string {
  if (move.scope === 'permanent') {
    return 'From now on';
  }
  const { date } = getLocalDateTime(
    Date.parse(move.day_timestamp),
    state.runtime.timeZone,
  );
  return `${formatDate(date, getToday(state))} only`;
}

function describeItemChange(
  state: RootState,
  entry: EntryOf<'list_items'>,
): string {
  const item = selectRow(state, 'list_items', entry.row_id);
  switch (entry.operation) {
    case 'create':
      return `Add ${getTaskTitle(state, entry.payload.task_id)} to ${getPersonName(state, entry.payload.consumer_id)}'s list`;
    case 'update':
      return `Change ${getTaskTitle(state, item?.task_id)}: ${describeItemFields(state, entry.payload)}`;
    case 'delete':
      return `Remove ${getTaskTitle(state, item?.task_id)} from ${getPersonName(state, item?.consumer_id)}'s list`;
    case 'move':
      return `Move ${getTaskTitle(state, item?.task_id)} to ${getPersonName(state, entry.payload.consumer_id)} (${describeMoveScope(state, entry.payload)})`;
    case 'reorder':
      return `Reorder ${getPersonName(state, entry.row_id)}'s list`;
  }
}

function describeDatedChange(
  state: RootState,
  entry: EntryOf<'absences' | 'completions' | 'schedule_exceptions'>,
): string {
  const row: DatedFields | undefined =
    entry.operation === 'create'
      ? entry.payload
      : selectTable(state, entry.table)[entry.row_id];
  if (!row) {
    return 'Undo a change to a past day';
  }
  let subject = 'Day off';
  if (row.task_id) {
    subject = `Done: ${getTaskTitle(state, row.task_id)}`;
  } else if (row.kind) {
    const title = getTaskTitle(
      state,
      selectRow(state, 'list_items', row.list_item_id)?.task_id,
    );
    subject = `${row.kind === 'include' ? 'Add' : 'Skip'} ${title}`;
  }
  const description = `${subject} for ${getPersonName(state, row.consumer_id)} (${formatDate(row.local_date, getToday(state))})`;
  return entry.operation === 'delete' ? `Undo “${description}”` : description;
}

function describeTaskChange(state: RootState, entry: EntryOf<'tasks'>): string {
  if (entry.operation === 'delete') {
    return `Delete ${getTaskTitle(state, entry.row_id)}`;
  }
  const {
    title = getTaskTitle(state, entry.row_id),
    spoken_text,
    steps = [],
  } = entry.payload;
  const replacedSteps =
    entry.operation === 'update' ? entry.replaced_steps : [];
  return [
    `Save ${title}`,
    spoken_text,
    ...describeStepChanges(steps, replacedSteps),
  ]
    .filter(Boolean)
    .join('\n');
}

function describePersonChange(
  state: RootState,
  entry: EntryOf<'consumers'>,
): string {
  const name = getPersonName(state, entry.row_id);
  switch (entry.operation) {
    case 'create':
      return `Add ${entry.payload.display_name}`;
    case 'update':
      return `Change ${name}'s ${entry.payload.pin_hash ? 'PIN' : 'settings'}`;
    case 'delete':
      return `Remove ${name}`;
  }
}

/** Returns the content of an Outbox entry in the user's words. */
export function describeChange(state: RootState, entry: OutboxEntry): string {
  switch (entry.table) {
    case 'list_items':
      return describeItemChange(state, entry);
    case 'tasks':
      return describeTaskChange(state, entry);
    case 'consumers':
      return describePersonChange(state, entry);
    case 'messages':
    case 'resources':
      return describeTextChange(state, entry);
    case 'absences':
    case 'completions':
    case 'schedule_exceptions':
      return describeDatedChange(state, entry);
  }
}
