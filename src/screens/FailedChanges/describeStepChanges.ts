import {
  findStep,
  isOrderChanged,
  isStepChanged,
} from '../../domain/stepMerge';
import type { Step } from '../../domain/types';

/** Returns one line per difference between `steps` and `replacedSteps`. */
export function describeStepChanges(
  steps: Step[],
  replacedSteps: Step[] = [],
): string[] {
  return [
    ...steps.flatMap((step, index) =>
      isStepChanged(findStep(replacedSteps, step.id), step)
        ? `Step ${index + 1}: ${step.text}`
        : [],
    ),
    ...replacedSteps
      .filter(step => !findStep(steps, step.id))
      .map(step => `Delete the step “${step.text}”`),
    ...(isOrderChanged(replacedSteps, steps) ? ['Reorder the steps'] : []),
  ];
}
