import { assertDerivedId } from '../derivedIds.js';
import { assertAccountCaller, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { findRow, getLiveRow, saveRow } from './rows.js';

export async function writeAbsence(
  write: OutboxWrite,
  entry: EntryOf<'absences'>,
): Promise<EntryStatus> {
  assertAccountCaller(write);
  const existingRow = await findRow(write, 'absences', entry.row_id);
  const absence = entry.operation === 'create' ? entry.payload : existingRow;
  if (
    !absence ||
    (entry.operation === 'create' && existingRow?.deleted_at === null)
  ) {
    return 'duplicate';
  }
  assertDerivedId(entry.row_id, [absence.consumer_id, absence.local_date]);
  await getLiveRow(write, 'consumers', absence.consumer_id);
  write.changedConsumerIds.add(absence.consumer_id);
  return saveRow(write, entry, existingRow);
}
