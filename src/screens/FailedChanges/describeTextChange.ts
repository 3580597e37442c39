import type { OutboxEntry } from '../../domain/types';
import { selectRow } from '../../redux/selectors/rows';
import type { RootState } from '../../redux/store';

type TextEntry = Extract<OutboxEntry, { table: 'messages' | 'resources' }>;

function listLines(state: RootState, entry: TextEntry): (string | undefined)[] {
  if (entry.table === 'messages') {
    return entry.operation === 'delete'
      ? ['Delete a message']
      : ['Send a message', entry.payload.body, entry.payload.attachment?.name];
  }
  const storedTitle =
    selectRow(state, 'resources', entry.row_id)?.title ?? 'a resource';
  if (entry.operation === 'delete') {
    return [`Delete ${storedTitle}`];
  }
  const { title = storedTitle, note, file } = entry.payload;
  return [`Save ${title}`, note, file?.name];
}

/** Includes everything that was typed, so that it can be copied. */
export function describeTextChange(state: RootState, entry: TextEntry): string {
  return listLines(state, entry).filter(Boolean).join('\n');
}
