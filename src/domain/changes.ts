import type { Change, Fields, OutboxEntry, WritableTable } from './types';

type UpdateEntry = Extract<OutboxEntry, { operation: 'update' }>;

/** The fields of `Table` that an update may set. */
export type UpdateFields<Table extends UpdateEntry['table']> = Extract<
  UpdateEntry,
  { table: Table }
>['payload'];

export interface RowKey {
  id: string;
  team_id: string;
}

export function buildCreate<Table extends WritableTable>(
  table: Table,
  key: RowKey,
  payload: Fields<Table>,
): Change {
  return {
    table,
    operation: 'create',
    team_id: key.team_id,
    row_id: key.id,
    payload,
  } as Change;
}

export function pickChangedFields<Values extends object>(
  original: object,
  values: Values,
): Partial<Values> {
  const originalValues = original as Record<string, unknown>;
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(originalValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Carries only the fields that differ from `row`. Returns no change when none does. */
export function buildUpdates<Table extends UpdateEntry['table']>(
  table: Table,
  row: RowKey,
  fields: UpdateFields<Table>,
): Change[] {
  const payload = pickChangedFields(row, fields);
  const change = {
    table,
    operation: 'update',
    team_id: row.team_id,
    row_id: row.id,
    payload,
  } as Change;
  return Object.keys(payload).length === 0 ? [] : [change];
}

export function buildDelete(
  table: Exclude<WritableTable, 'completions'>,
  key: RowKey,
): Change {
  return {
    table,
    operation: 'delete',
    team_id: key.team_id,
    row_id: key.id,
    payload: {},
  };
}
