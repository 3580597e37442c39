import type { MoveEntry } from '../../domain/types';
import { selectDayAssignee } from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import type { FailedEntry } from '../../redux/slices/outboxSlice';
import type { RootState } from '../../redux/store';
import { ERROR_MESSAGES } from '../../services/api/errorMessages';

const STALE_MESSAGE =
  'Someone else changed this after you, so their change was kept.';

function describeAssignment(state: RootState, entry: MoveEntry): string | null {
  const item = selectRow(state, 'list_items', entry.row_id);
  const owner = selectRow(state, 'consumers', item?.consumer_id);
  if (!owner) {
    return null;
  }
  const assignee = selectDayAssignee(state, {
    list_item_id: entry.row_id,
    consumer_id: owner.id,
    local_date: selectToday(state, owner),
  });
  return assignee
    ? `It is with ${assignee.display_name} today, and then on ${owner.display_name}'s list.`
    : `It is on ${owner.display_name}'s list.`;
}

/** Returns why an entry failed, in the user's words. For a move it adds who has the item now. */
export function describeCause(
  state: RootState,
  { entry, cause }: FailedEntry,
): string {
  return [
    cause === 'stale' ? STALE_MESSAGE : ERROR_MESSAGES[cause],
    entry.operation === 'move' && describeAssignment(state, entry),
  ]
    .filter(Boolean)
    .join(' ');
}
