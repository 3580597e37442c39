import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTeam } from '../../context/TeamContext';
import {
  buildEmptyTask,
  getTaskDraftKey,
  type TaskDraft,
  type TaskEditorParams,
} from '../../domain/taskDraft';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppStore } from '../../redux/hooks';
import { selectLibraryTask } from '../../redux/selectors/tasks';

export type TaskForm = UseFormReturn<TaskDraft>;

export function setTaskPicture(form: TaskForm, ref: string): void {
  form.setValue('task.image_ref', ref, { shouldValidate: true });
}

export function useTaskForm(params: TaskEditorParams): {
  form: TaskForm;
  draftKey: string;
} {
  const store = useAppStore();
  const team = useTeam();
  const [initialDraft] = useState((): TaskDraft => {
    const original = params.taskId
      ? selectLibraryTask(store.getState(), params.taskId)
      : undefined;
    return {
      params,
      original: original ?? null,
      task: original ?? buildEmptyTask(team, params.title),
    };
  });
  const draftKey = getTaskDraftKey(team.id, params);
  return { form: useDraftForm(draftKey, initialDraft, 'allFields'), draftKey };
}
