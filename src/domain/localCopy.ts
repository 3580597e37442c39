import { concatArrays } from './arrays';
import { retainRecentMessages } from './messages';
import { addDays } from './time';
import type { Row, RowsById, SyncPage, TableName, Tables } from './types';

// 7 days of dated rows, and one more to cover every time zone.
const RETENTION_DAYS = 8;

export const EMPTY_TABLES: Tables = {
  teams: {},
  memberships: {},
  consumers: {},
  devices: {},
  tasks: {},
  list_items: {},
  schedule_exceptions: {},
  absences: {},
  completions: {},
  messages: {},
  resources: {},
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

interface Retention {
  /** Revoked teams and deleted consumers. */
  removedOwnerIds: Set<string>;
  firstDate: string;
}

export function isLiveRow(row: Row): boolean {
  return !('deleted_at' in row) || row.deleted_at === null;
}

function shouldRetainRow(
  row: Row,
  { removedOwnerIds, firstDate }: Retention,
): boolean {
  const teamId = 'team_id' in row ? row.team_id : row.id;
  if (
    removedOwnerIds.has(teamId) ||
    ('consumer_id' in row && removedOwnerIds.has(row.consumer_id))
  ) {
    return false;
  }
  // retainRecentMessages selects the messages, with their tombstones.
  if ('sequence' in row) {
    return true;
  }
  // A dated row has a derived id. Its tombstone stays, because a revival must be stamped later.
  return 'local_date' in row ? row.local_date >= firstDate : isLiveRow(row);
}

function reuseEqualRow(storedRow: Row | undefined, row: Row): Row {
  return storedRow &&
    (storedRow === row || JSON.stringify(storedRow) === JSON.stringify(row))
    ? storedRow
    : row;
}

/** Unchanged rows and tables keep their identity, so they are neither rendered nor stored again. */
function mergeTable(
  storedRows: RowsById,
  pages: SyncPage[],
  table: TableName,
  retention: Retention,
): RowsById {
  const isSnapshot = pages[0]?.is_snapshot;
  const receivedRows = concatArrays<Row>(
    pages.map(page => page.rows[table] ?? []),
  );
  if (
    !isSnapshot &&
    receivedRows.length === 0 &&
    retention.removedOwnerIds.size === 0
  ) {
    return storedRows;
  }

  const candidateRows = isSnapshot
    ? receivedRows
    : Object.values(storedRows).concat(receivedRows);
  const rows: RowsById = {};
  for (const row of candidateRows) {
    if (shouldRetainRow(row, retention)) {
      rows[row.id] = reuseEqualRow(storedRows[row.id], row);
    } else {
      delete rows[row.id];
    }
  }
  const isUnchanged =
    Object.keys(storedRows).every(id => storedRows[id] === rows[id]) &&
    receivedRows.every(({ id }) => storedRows[id] === rows[id]);
  return isUnchanged ? storedRows : rows;
}

/** Returns `tables` after the pages of one complete sync. A snapshot replaces them. */
export function applySyncPages(
  tables: Tables,
  pages: SyncPage[],
  now: number,
): Tables {
  const deletedConsumers = pages
    .flatMap(page => page.rows.consumers ?? [])
    .filter(consumer => consumer.deleted_at);
  const retention = {
    removedOwnerIds: new Set([
      ...pages.flatMap(page => page.revoked_team_ids),
      ...deletedConsumers.map(consumer => consumer.id),
    ]),
    firstDate: addDays(new Date(now).toISOString(), -RETENTION_DAYS),
  };
  const mergedTables = Object.fromEntries(
    TABLE_NAMES.map(table => [
      table,
      mergeTable(tables[table], pages, table, retention),
    ]),
  ) as Tables;
  return {
    ...mergedTables,
    messages: retainRecentMessages(mergedTables.messages),
  };
}
