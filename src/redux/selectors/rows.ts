import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isLiveRow, TABLE_NAMES } from '../../domain/localCopy';
import { applyOutboxEntries } from '../../domain/outboxOverlay';
import type { Row, RowsById, TableName } from '../../domain/types';
import { createArrayEquality } from '../equality';
import type { RootState } from '../store';
import { selectOverlayEntries } from './outbox';

type ConsumerTable =
  'absences' | 'completions' | 'devices' | 'list_items' | 'schedule_exceptions';
type RowsByConsumer = Record<string, Row<ConsumerTable>[]>;
type TableSelector = (state: RootState) => RowsById;

const NO_ROWS: never[] = [];

function createTableSelector(table: TableName): TableSelector {
  // The result keeps its identity when only other tables' entries change.
  const selectEntries = createSelector(
    [selectOverlayEntries],
    entries => entries.filter(entry => entry.table === table),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
  const applyEntries = lruMemoize(applyOutboxEntries);
  return state => applyEntries(state.localCopy[table], selectEntries(state));
}

const TABLE_SELECTORS = Object.fromEntries(
  TABLE_NAMES.map(table => [table, createTableSelector(table)]),
) as Record<TableName, TableSelector>;

/** Returns a table as the user sees it: the server's rows with the Outbox on top. Includes tombstones. */
export function selectTable<Table extends TableName>(
  state: RootState,
  table: Table,
): RowsById<Table> {
  return TABLE_SELECTORS[table](state) as RowsById<Table>;
}

export function selectRow<Table extends TableName>(
  state: RootState,
  table: Table,
  id: string | null | undefined,
): Row<Table> | undefined {
  const row = id ? selectTable(state, table)[id] : undefined;
  return row && isLiveRow(row) ? row : undefined;
}

const selectLiveRows = createSelector([selectTable<TableName>], rows =>
  Object.values(rows).filter(isLiveRow),
);

export function selectRows<Table extends TableName>(
  state: RootState,
  table: Table,
): Row<Table>[] {
  return selectLiveRows(state, table) as Row<Table>[];
}

const areRowListsEqual = createArrayEquality<Row>(Object.is);

/** A person's array keeps its identity while only other people's rows change. */
function createGroupSelector(
  table: ConsumerTable,
): (state: RootState) => RowsByConsumer {
  let previousGroups: RowsByConsumer = {};
  return createSelector(
    [(state: RootState) => selectRows(state, table)],
    rows => {
      const groups: RowsByConsumer = {};
      for (const row of rows) {
        (groups[row.consumer_id] ??= []).push(row);
      }
      for (const [consumerId, previousRows] of Object.entries(previousGroups)) {
        if (areRowListsEqual(previousRows, groups[consumerId] ?? NO_ROWS)) {
          groups[consumerId] = previousRows;
        }
      }
      previousGroups = groups;
      return groups;
    },
  );
}

const getGroupSelector = weakMapMemoize(createGroupSelector);

export function selectConsumerRows<Table extends ConsumerTable>(
  state: RootState,
  table: Table,
  consumerId: string,
): Row<Table>[] {
  return (getGroupSelector(table)(state)[consumerId] ??
    NO_ROWS) as Row<Table>[];
}
