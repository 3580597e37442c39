import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { showToast } from '../../components/ToastHost/showToast';
import { formatTimestamp } from '../../domain/formatting';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import { removeCompletion } from '../../redux/thunks/completions';
import type { HistoryEntry } from './historyEntries';

export function RemoveSheet({
  entry,
  onClose,
}: {
  entry: HistoryEntry;
  onClose(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const consumer = useAppSelector(state =>
    selectRow(state, 'consumers', entry.consumer_id),
  );
  const today = useAppSelector(
    state => consumer && selectToday(state, consumer),
  );
  if (!consumer) {
    return null;
  }

  function removeEntry(): void {
    dispatch(removeCompletion(entry));
    onClose();
    showToast(`${entry.title} is no longer marked done`);
  }

  return (
    <ConfirmSheet
      title={`Was “${entry.title}” marked at ${formatTimestamp(entry.completed_at, consumer.timezone)} by mistake?`}
      message={
        entry.local_date === today
          ? `Removing it puts it back on today's list, so ${consumer.display_name} may do it again.`
          : `Removing it makes it count as not done in ${consumer.display_name}'s reports.`
      }
      confirmLabel="Remove"
      cancelLabel="Keep it"
      onConfirm={removeEntry}
      onClose={onClose}
    />
  );
}
