import { generateId } from '../../domain/ids';
import { createChangeStamp } from '../../domain/outboxOverlay';
import type { Change } from '../../domain/types';
import { selectTable } from '../selectors/rows';
import { enqueueEntries } from '../slices/outboxSlice';
import type { AppThunk } from '../store';

/** The only way to edit synced rows. The changes show at once and are stored in one atomic write. */
export function enqueueChanges(changes: Change[]): AppThunk {
  return (dispatch, getState, clock) => {
    const entries = changes.map(change => ({
      ...change,
      id: generateId(),
      updated_at: createChangeStamp(
        clock.getTime(),
        selectTable(getState(), change.table)[change.row_id],
      ),
    }));
    dispatch(enqueueEntries(entries));
  };
}
