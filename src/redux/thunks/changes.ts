import { generateId } from '../../domain/ids';
import { createChangeStamp } from '../../domain/outboxOverlay';
import type { Change, OutboxEntry, Row } from '../../domain/types';
import { selectTable } from '../selectors/rows';
import { enqueueEntries } from '../slices/outboxSlice';
import type { AppThunk } from '../store';

/** Returns the id and updated_at of a new entry that changes `row`. */
export function createEntryStamp(
  now: number,
  row: Row | undefined,
): Pick<OutboxEntry, 'id' | 'updated_at'> {
  return { id: generateId(), updated_at: createChangeStamp(now, row) };
}

/** Edits synced rows. The changes show at once and are stored in one atomic write. */
export function enqueueChanges(changes: Change[]): AppThunk {
  return (dispatch, getState, clock) => {
    const entries = changes.map(change => ({
      ...change,
      ...createEntryStamp(
        clock.getTime(),
        selectTable(getState(), change.table)[change.row_id],
      ),
    }));
    dispatch(enqueueEntries(entries));
  };
}
