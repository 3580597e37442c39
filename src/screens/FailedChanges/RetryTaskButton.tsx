import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { showToast } from '../../components/ToastHost/showToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectWritableTask } from '../../redux/selectors/tasks';
import type { FailedEntry } from '../../redux/slices/outboxSlice';
import { retryTaskUpdate } from '../../redux/thunks/tasks';

/** Shown for a task update that lost to a concurrent one. */
export function RetryTaskButton({
  failure: { entry, cause },
}: {
  failure: FailedEntry;
}): ReactNode {
  const dispatch = useAppDispatch();
  const task = useAppSelector(state => selectWritableTask(state, entry.row_id));
  const isConflict = cause === 'stale' || cause === 'steps_changed';
  const isTaskUpdate = entry.table === 'tasks' && entry.operation === 'update';
  if (!isConflict || !isTaskUpdate || !task) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" color="mutedText">
        You can add your changes to theirs. Where you both changed the same
        thing, yours is used.
      </AppText>
      <Button
        variant="outline"
        label="Add my changes"
        onPress={() => {
          dispatch(retryTaskUpdate(task, entry));
          showToast('Your changes were added');
        }}
      />
    </>
  );
}
