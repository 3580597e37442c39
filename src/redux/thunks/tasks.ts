import {
  buildCreate,
  buildDelete,
  buildUpdates,
  pickChangedFields,
} from '../../domain/changes';
import { generateId } from '../../domain/ids';
import { normalizeDraftTask, type TaskDraft } from '../../domain/taskDraft';
import { getTaskFields } from '../../domain/tasks';
import type { Task } from '../../domain/types';
import { selectRow } from '../selectors/rows';
import { selectWritableTask } from '../selectors/tasks';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

/**
 * Updates the draft's task when it is writable. Otherwise creates a custom task and switches the
 * item `itemId` to it. Returns the id of the saved task.
 */
export function saveTask(draft: TaskDraft, itemId?: string): AppThunk<string> {
  return (dispatch, getState) => {
    const fields = getTaskFields(normalizeDraftTask(draft));
    const row = selectWritableTask(getState(), draft.task.id);
    if (row && draft.original) {
      const changedFields = pickChangedFields(draft.original, fields);
      dispatch(enqueueChanges(buildUpdates('tasks', row, changedFields)));
      return row.id;
    }

    const key = { id: generateId(), team_id: draft.task.team_id };
    const item = selectRow(getState(), 'list_items', itemId);
    dispatch(
      enqueueChanges([
        buildCreate('tasks', key, { ...fields, source: 'custom' }),
        ...(item ? buildUpdates('list_items', item, { task_id: key.id }) : []),
      ]),
    );
    return key.id;
  };
}

/** The server deletes the task's items with it. */
export function deleteTask(task: Task): AppThunk {
  return enqueueChanges([buildDelete('tasks', task)]);
}
