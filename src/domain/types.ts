import type { components } from '../services/api/schema.generated';

export type ApiSchemas = components['schemas'];

export type Absence = ApiSchemas['Absence'];
export type AssignableRole = ApiSchemas['AssignableRole'];
export type Attachment = ApiSchemas['Attachment'];
export type Completion = ApiSchemas['Completion'];
export type Consumer = ApiSchemas['Consumer'];
export type Device = ApiSchemas['Device'];
export type Invitation = ApiSchemas['Invitation'];
export type ListItem = ApiSchemas['ListItem'];
export type MediaKind = ApiSchemas['MediaKind'];
export type Membership = ApiSchemas['Membership'];
export type Message = ApiSchemas['Message'];
export type Profile = ApiSchemas['Profile'];
export type Resource = ApiSchemas['Resource'];
export type Role = ApiSchemas['Role'];
export type ScheduleException = ApiSchemas['ScheduleException'];
export type Step = ApiSchemas['Step'];
export type Task = ApiSchemas['Task'];
export type Team = ApiSchemas['Team'];

export type SyncPage = ApiSchemas['SyncPage'];
export type TableName = keyof SyncPage['rows'];
export type Row<Table extends TableName = TableName> = NonNullable<
  SyncPage['rows'][Table]
>[number];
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
