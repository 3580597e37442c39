import type {
  MoveEntry,
  OutboxEntry,
  Row,
  RowsById,
  WritableTable,
} from './types';

type RowEntry = Exclude<OutboxEntry, { operation: 'move' | 'reorder' }>;

/** Values for the columns that the server sets, until it has. */
const SERVER_COLUMN_DEFAULTS: Partial<Record<WritableTable, object>> = {
  consumers: { list_version: 0 },
  list_items: { recent_moves: [] },
  schedule_exceptions: { move_id: null },
  tasks: { created_by_device_id: null },
};

/** Mirrors the server: Done never overwrites a live completion, and Undo removes only the one that it names. */
function isDuplicateCompletionEntry(
  entry: RowEntry,
  row: Row<WritableTable>,
): boolean {
  return (
    entry.table === 'completions' &&
    'device_id' in row &&
    (entry.operation === 'create' ||
      entry.payload.device_id !== row.device_id ||
      entry.payload.completed_at !== row.completed_at)
  );
}

function applyRowEntry(rows: RowsById<WritableTable>, entry: RowEntry): void {
  const row = rows[entry.row_id];
  const isLive = row !== undefined && row.deleted_at === null;
  if (
    isLive
      ? isDuplicateCompletionEntry(entry, row)
      : entry.operation !== 'create'
  ) {
    return;
  }
  rows[entry.row_id] = {
    ...SERVER_COLUMN_DEFAULTS[entry.table],
    ...row,
    ...entry.payload,
    id: entry.row_id,
    team_id: entry.team_id,
    updated_at: entry.updated_at,
    deleted_at: entry.operation === 'delete' ? entry.updated_at : null,
  } as Row<WritableTable>;
}

function applyReorder(
  items: RowsById<'list_items'>,
  consumerId: string,
  orderedIds: string[],
): void {
  orderedIds.forEach((id, position) => {
    const item = items[id];
    if (item?.consumer_id === consumerId) {
      items[id] = { ...item, position };
    }
  });
}

/** Changes the item only. predictExceptionEntries returns the move's changes to its exceptions. */
function applyMove(items: RowsById<'list_items'>, entry: MoveEntry): void {
  const item = items[entry.row_id];
  if (!item) {
    return;
  }
  const move = entry.payload;
  const changesOwner =
    move.scope === 'permanent' && move.consumer_id !== item.consumer_id;
  items[item.id] = {
    ...item,
    ...(changesOwner && {
      consumer_id: move.consumer_id,
      position: move.position,
    }),
    recent_moves: [
      ...item.recent_moves,
      { id: entry.id, is_overridden: false },
    ],
    updated_at: entry.updated_at,
  };
}

/** Returns one table's server rows with its Outbox entries applied on top. */
export function applyOutboxEntries(
  serverRows: RowsById,
  entries: OutboxEntry[],
): RowsById {
  if (entries.length === 0) {
    return serverRows;
  }
  const rows = { ...serverRows };
  for (const entry of entries) {
    if (entry.operation === 'reorder') {
      applyReorder(
        rows as RowsById<'list_items'>,
        entry.row_id,
        entry.payload.ordered_ids,
      );
    } else if (entry.operation === 'move') {
      applyMove(rows as RowsById<'list_items'>, entry);
    } else {
      applyRowEntry(rows as RowsById<WritableTable>, entry);
    }
  }
  return rows;
}

/** A stamp later than the row's lets a device with a slow clock change a row that it has seen. */
export function createChangeStamp(now: number, row: Row | undefined): string {
  const earliestTime =
    row && 'updated_at' in row ? Date.parse(row.updated_at) + 1 : 0;
  return new Date(Math.max(now, earliestTime)).toISOString();
}
