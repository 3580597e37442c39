import {
  buildCreate,
  buildDelete,
  buildUpdates,
  pickChangedFields,
  type UpdateFields,
} from '../../domain/changes';
import { generateId } from '../../domain/ids';
import { areStepsEqual, mergeSteps } from '../../domain/stepMerge';
import { normalizeDraftTask, type TaskDraft } from '../../domain/taskDraft';
import { getTaskFields } from '../../domain/tasks';
import type { Change, Task, TaskUpdateEntry } from '../../domain/types';
import { selectRow } from '../selectors/rows';
import { selectWritableTask } from '../selectors/tasks';
import { dismissFailures, rejectEntries } from '../slices/outboxSlice';
import type { AppThunk } from '../store';
import { createEntryStamp, enqueueChanges } from './changes';

/** A change of the steps names those that it replaces, so that the server can detect a concurrent edit. */
function buildTaskUpdates(
  row: Task,
  { steps = row.steps, ...otherFields }: UpdateFields<'tasks'>,
): Change[] {
  return areStepsEqual(steps, row.steps)
    ? buildUpdates('tasks', row, otherFields)
    : buildUpdates('tasks', row, { ...otherFields, steps }).map(change => ({
        ...change,
        replaced_steps: row.steps,
      }));
}

/** Applies the edits since `original` to `row`. A step edit that conflicts with one in `row` becomes a failed entry. */
function updateTask(row: Task, original: Task, editedTask: Task): AppThunk {
  return (dispatch, _getState, clock) => {
    const versions = {
      original: original.steps,
      current: row.steps,
      edited: editedTask.steps,
    };
    const steps = mergeSteps(versions, 'current');
    const changedFields = pickChangedFields(
      original,
      getTaskFields(editedTask),
    );
    dispatch(
      enqueueChanges(buildTaskUpdates(row, { ...changedFields, steps })),
    );

    const conflictingEntries = buildTaskUpdates(
      { ...row, steps },
      { steps: mergeSteps(versions, 'edited') },
    ).map(change => ({ ...change, ...createEntryStamp(clock.getTime(), row) }));
    dispatch(
      rejectEntries({ entries: conflictingEntries, cause: 'steps_changed' }),
    );
  };
}

/**
 * Updates the draft's task when it is writable. Otherwise creates a custom task and switches the
 * item `itemId` to it. Returns the id of the saved task.
 */
export function saveTask(draft: TaskDraft, itemId?: string): AppThunk<string> {
  return (dispatch, getState) => {
    const task = normalizeDraftTask(draft);
    const row = selectWritableTask(getState(), draft.task.id);
    if (row && draft.original) {
      dispatch(updateTask(row, draft.original, task));
      return row.id;
    }

    const key = { id: generateId(), team_id: draft.task.team_id };
    const item = selectRow(getState(), 'list_items', itemId);
    dispatch(
      enqueueChanges([
        buildCreate('tasks', key, { ...getTaskFields(task), source: 'custom' }),
        ...(item ? buildUpdates('list_items', item, { task_id: key.id }) : []),
      ]),
    );
    return key.id;
  };
}

/** Applies a failed update to `row`. Other caregivers' edits stay, except where both changed the same thing. */
export function retryTaskUpdate(row: Task, entry: TaskUpdateEntry): AppThunk {
  return dispatch => {
    const { payload, replaced_steps: original = row.steps } = entry;
    const steps = mergeSteps(
      { original, current: row.steps, edited: payload.steps ?? original },
      'edited',
    );
    dispatch(enqueueChanges(buildTaskUpdates(row, { ...payload, steps })));
    dispatch(dismissFailures([entry.id]));
  };
}

/** The server deletes the task's items with it. */
export function deleteTask(task: Task): AppThunk {
  return enqueueChanges([buildDelete('tasks', task)]);
}
