import { assertMediaUsable } from '../../media/access.js';
import { listAttachmentReferences } from '../../media/references.js';
import { assertAccountCaller, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { findRow, saveRow } from './rows.js';

export async function writeResource(
  write: OutboxWrite,
  entry: EntryOf<'resources'>,
): Promise<EntryStatus> {
  assertAccountCaller(write);
  const existingRow = await findRow(write, 'resources', entry.row_id);
  if (entry.operation !== 'delete') {
    await assertMediaUsable(
      write,
      listAttachmentReferences(entry.payload.file),
    );
  }
  return saveRow(write, entry, existingRow);
}
