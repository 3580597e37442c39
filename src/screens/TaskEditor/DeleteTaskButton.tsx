import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { showToast } from '../../components/ToastHost/showToast';
import { formatList } from '../../domain/formatting';
import type { Consumer, Task } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectTaskConsumers,
  selectWritableTask,
} from '../../redux/selectors/tasks';
import { deleteTask } from '../../redux/thunks/tasks';
import { useStyles } from './TaskEditorScreen.styles';

function describeLists(consumers: Consumer[]): string {
  const names = consumers.map(consumer => `${consumer.display_name}'s`);
  return names.length === 0
    ? "It isn't on anyone's list."
    : `It will be taken off ${formatList(names)} ${names.length === 1 ? 'list' : 'lists'}.`;
}

/** Renders nothing for a task that this phone may not delete. */
export function DeleteTaskButton({
  taskId,
  onDeleted,
}: {
  taskId: string;
  onDeleted(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const row = useAppSelector(state => selectWritableTask(state, taskId));
  const consumers = useAppSelector(state => selectTaskConsumers(state, taskId));
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(task: Task): void {
    dispatch(deleteTask(task));
    showToast(`${task.title} deleted`);
    onDeleted();
  }

  return (
    row && (
      <>
        <Button
          variant="danger"
          icon={Trash2}
          label="Delete task"
          style={styles.deleteButton}
          onPress={() => setIsConfirming(true)}
        />
        {isConfirming && (
          <ConfirmSheet
            title={`Delete “${row.title}”?`}
            message={`${describeLists(consumers)} History still shows when it was done. This can't be undone.`}
            confirmLabel="Delete"
            onConfirm={() => confirmDeletion(row)}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </>
    )
  );
}
