import { useState } from 'react';
import { useController } from 'react-hook-form';
import { reorderItems } from 'react-native-reorderable-list';
import { hideToast, showToast } from '../../components/ToastHost/showToast';
import { MAX_STEPS_PER_TASK } from '../../constants/limits';
import {
  buildEmptyStep,
  findStepError,
  hasStepContent,
} from '../../domain/taskDraft';
import type { Step } from '../../domain/types';
import type { TaskForm } from './useTaskForm';

export interface StepEditor {
  steps: Step[];
  /** The step whose sheet is open. */
  selectedStep: Step | undefined;
  canAddStep: boolean;
  selectStep(stepId: string): void;
  selectInvalidStep(): void;
  /** Also removes the step when it is empty. */
  deselectStep(): void;
  addStep(): void;
  updateStep(stepId: string, fields: Partial<Step>): void;
  moveStep(fromIndex: number, toIndex: number): void;
  deleteStep(step: Step): void;
}

export function useStepEditor(form: TaskForm): StepEditor {
  const [selectedId, setSelectedId] = useState<string>();
  const steps = useController({
    control: form.control,
    name: 'task.steps',
    rules: { validate: value => !value.some(findStepError) },
  }).field.value;

  // Reads the current value, because a capture or an Undo can finish many renders later.
  function setSteps(update: (currentSteps: Step[]) => Step[]): void {
    form.setValue('task.steps', update(form.getValues('task.steps')));
  }

  return {
    steps,
    selectedStep: steps.find(step => step.id === selectedId),
    canAddStep: steps.length < MAX_STEPS_PER_TASK,
    selectStep: setSelectedId,
    selectInvalidStep: () => setSelectedId(steps.find(findStepError)?.id),
    deselectStep() {
      setSelectedId(undefined);
      setSteps(current => current.filter(hasStepContent));
    },
    addStep() {
      const step = buildEmptyStep();
      // A pending Undo could otherwise exceed MAX_STEPS_PER_TASK.
      hideToast();
      setSteps(current => [...current, step]);
      setSelectedId(step.id);
    },
    updateStep: (stepId, fields) =>
      setSteps(current =>
        current.map(step =>
          step.id === stepId ? { ...step, ...fields } : step,
        ),
      ),
    moveStep: (fromIndex, toIndex) =>
      setSteps(current => reorderItems(current, fromIndex, toIndex)),
    deleteStep(step) {
      const index = steps.indexOf(step);
      setSelectedId(undefined);
      setSteps(current => current.filter(({ id }) => id !== step.id));
      showToast(`Step ${index + 1} deleted`, {
        label: 'Undo',
        onPress: () =>
          setSteps(current => [
            ...current.slice(0, index),
            step,
            ...current.slice(index),
          ]),
      });
    },
  };
}
