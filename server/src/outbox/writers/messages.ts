import { ApiError } from '../../http/errors.js';
import { assertMediaUsable } from '../../media/access.js';
import { listAttachmentReferences } from '../../media/references.js';
import {
  eraseMessages,
  selectNextMessageColumns,
} from '../../messages/queries.js';
import { assertAccountCaller, type OutboxWrite } from '../outboxWrite.js';
import type { EntryOf, EntryStatus } from '../schemas.js';
import { findRow, saveRow } from './rows.js';

/** A message is immutable, so no stamp is compared and no entry is stale. */
export async function writeMessage(
  write: OutboxWrite,
  entry: EntryOf<'messages'>,
): Promise<EntryStatus> {
  assertAccountCaller(write);
  const authorId = write.caller.profileId;
  const existingRow = await findRow(write, 'messages', entry.row_id);

  if (entry.operation === 'create') {
    if (existingRow) {
      return 'duplicate';
    }
    await assertMediaUsable(
      write,
      listAttachmentReferences(entry.payload.attachment),
    );
    return saveRow(
      write,
      entry,
      undefined,
      await selectNextMessageColumns(write, authorId),
    );
  }

  if (!existingRow || existingRow.deleted_at) {
    return 'duplicate';
  }
  if (existingRow.author_id !== authorId) {
    throw new ApiError(
      'forbidden',
      `profile ${authorId} is not the author of message ${entry.row_id}`,
    );
  }
  await eraseMessages(write, { authorId, messageId: entry.row_id });
  return 'applied';
}
