import { ApiError } from '../http/errors.js';
import { writeMove } from './moves/writer.js';
import type { OutboxWrite } from './outboxWrite.js';
import type {
  EntryOf,
  EntryResult,
  EntryStatus,
  OutboxEntry,
} from './schemas.js';
import { writeAbsence } from './writers/absences.js';
import { createCompletions, deleteCompletion } from './writers/completions.js';
import { writeConsumer } from './writers/consumers.js';
import { reorderListItems, writeListItem } from './writers/listItems.js';
import { writeMessage } from './writers/messages.js';
import { writeResource } from './writers/resources.js';
import { writeScheduleException } from './writers/scheduleExceptions.js';
import { writeTask } from './writers/tasks.js';

type NewCompletion = EntryOf<'completions', 'create'>;
type SingleEntry = Exclude<OutboxEntry, NewCompletion>;

export function isNewCompletion(entry: OutboxEntry): entry is NewCompletion {
  return entry.table === 'completions' && entry.operation === 'create';
}

function writeEntry(
  write: OutboxWrite,
  entry: SingleEntry,
): Promise<EntryStatus> {
  switch (entry.table) {
    case 'absences':
      return writeAbsence(write, entry);
    case 'completions':
      return deleteCompletion(write, entry);
    case 'consumers':
      return writeConsumer(write, entry);
    case 'list_items':
      if (entry.operation === 'move') {
        return writeMove(write, entry);
      }
      return entry.operation === 'reorder'
        ? reorderListItems(write, entry)
        : writeListItem(write, entry);
    case 'messages':
      return writeMessage(write, entry);
    case 'resources':
      return writeResource(write, entry);
    case 'schedule_exceptions':
      return writeScheduleException(write, entry);
    case 'tasks':
      return writeTask(write, entry);
  }
}

// A writer throws ApiError only before its first write, so a rejection needs no savepoint.
async function applyEntry(
  write: OutboxWrite,
  entry: SingleEntry,
): Promise<EntryResult> {
  try {
    return { entry_id: entry.id, status: await writeEntry(write, entry) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { entry_id: entry.id, status: 'rejected', error_code: error.code };
    }
    throw error;
  }
}

/** Applies `entries` in order. Consecutive new completions are inserted together. */
export async function applyEntries(
  write: OutboxWrite,
  entries: OutboxEntry[],
): Promise<EntryResult[]> {
  const results: EntryResult[] = [];
  let completionRun: NewCompletion[] = [];
  for (const entry of entries) {
    if (isNewCompletion(entry)) {
      completionRun.push(entry);
    } else {
      results.push(...(await createCompletions(write, completionRun)));
      completionRun = [];
      results.push(await applyEntry(write, entry));
    }
  }
  results.push(...(await createCompletions(write, completionRun)));
  return results;
}
