import type { components } from '../services/api/schema.generated';

export type ApiSchemas = components['schemas'];

export type Absence = Row<'absences'>;
export type AssignableRole = ApiSchemas['AssignableRole'];
export type Attachment = ApiSchemas['Attachment'];
export type Completion = Row<'completions'>;
export type Consumer = Row<'consumers'>;
export type Device = Row<'devices'>;
export type Invitation = ApiSchemas['Invitation'];
export type ListItem = Row<'list_items'>;
export type MediaKind = ApiSchemas['MediaKind'];
export type Membership = Row<'memberships'>;
export type Message = Row<'messages'>;
export type Profile = ApiSchemas['Profile'];
export type Resource = Row<'resources'>;
export type Role = ApiSchemas['Role'];
export type ScheduleException = Row<'schedule_exceptions'>;
export type Step = ApiSchemas['Step'];
export type Task = Row<'tasks'>;
export type Team = Row<'teams'>;

type BlocksByTable = Required<ApiSchemas['SyncPage']['tables']>;
type RowOfColumns<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends (infer Value)[]
    ? Value
    : never;
};
type RowByTable = {
  [Table in TableName]: RowOfColumns<BlocksByTable[Table][number]>;
};

export type TableName = keyof BlocksByTable;
export type Row<Table extends TableName = TableName> = RowByTable[Table];
/** A response of `GET /sync`, with its columns converted to rows. */
export type SyncPage = Omit<ApiSchemas['SyncPage'], 'tables'> & {
  rows: { [Table in TableName]?: Row<Table>[] };
};
export type RowsById<Table extends TableName = TableName> = Record<
  string,
  Row<Table>
>;
export type Tables = { [Table in TableName]: RowsById<Table> };

export type OutboxEntry = ApiSchemas['OutboxEntry'];
export type WritableTable = OutboxEntry['table'];
export type TaskUpdateEntry = Extract<
  OutboxEntry,
  { table: 'tasks'; operation: 'update' }
>;
export type MoveEntry = Extract<OutboxEntry, { operation: 'move' }>;

/** The fields of `Table` that the app sets when it creates a row. */
export type Fields<Table extends WritableTable> = Extract<
  OutboxEntry,
  { table: Table; operation: 'create' }
>['payload'];

/** An Outbox entry before it has its id and stamp. */
export type Change<Entry = OutboxEntry> = Entry extends OutboxEntry
  ? Omit<Entry, 'id' | 'updated_at'>
  : never;
