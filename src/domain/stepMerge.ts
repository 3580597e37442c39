import { pickChangedFields } from './changes';
import type { Step } from './types';

export interface StepVersions {
  /** The steps when editing began. */
  original: Step[];
  /** The steps in the local copy, which can contain another caregiver's edits. */
  current: Step[];
  edited: Step[];
}

/** The version that applies where both changed the same thing. */
export type PreferredVersion = 'current' | 'edited';

export function findStep(steps: Step[], id: string): Step | undefined {
  return steps.find(step => step.id === id);
}

/** An absent step is one that was deleted, or not yet added. */
export function isStepChanged(
  original: Step | undefined,
  step: Step | undefined,
): boolean {
  return original && step
    ? Object.keys(pickChangedFields(original, step)).length > 0
    : original !== step;
}

export function areStepsEqual(first: Step[], second: Step[]): boolean {
  return (
    first.length === second.length &&
    !first.some((step, index) => isStepChanged(step, second[index]))
  );
}

function listSharedIds(steps: Step[], otherSteps: Step[]): string[] {
  return steps.map(step => step.id).filter(id => findStep(otherSteps, id));
}

/** Ignores added and deleted steps. */
export function isOrderChanged(original: Step[], steps: Step[]): boolean {
  return (
    listSharedIds(original, steps).join() !==
    listSharedIds(steps, original).join()
  );
}

/** Takes the order of the version that changed it. A step that only the other version has precedes its successor there. */
function mergeOrder(
  { original, current, edited }: StepVersions,
  preferredVersion: PreferredVersion,
): string[] {
  const usesEditedOrder =
    isOrderChanged(original, edited) &&
    (preferredVersion === 'edited' || !isOrderChanged(original, current));
  const [orderedSteps, otherSteps] = usesEditedOrder
    ? [edited, current]
    : [current, edited];
  const ids = orderedSteps.map(step => step.id);
  let successorIndex = ids.length;
  for (const { id } of [...otherSteps].reverse()) {
    if (!ids.includes(id)) {
      ids.splice(successorIndex, 0, id);
    }
    successorIndex = ids.indexOf(id);
  }
  return ids;
}

/** Returns undefined for a deleted step. */
function mergeStep(
  original: Step | undefined,
  preferred: Step | undefined,
  other: Step | undefined,
): Step | undefined {
  if (original && preferred && other) {
    return { ...other, ...pickChangedFields(original, preferred) };
  }
  return isStepChanged(original, preferred) ? preferred : other;
}

/** A three-way merge by step id, and by field within a step. */
export function mergeSteps(
  versions: StepVersions,
  preferredVersion: PreferredVersion,
): Step[] {
  const otherVersion = preferredVersion === 'current' ? 'edited' : 'current';
  return mergeOrder(versions, preferredVersion).flatMap(
    id =>
      mergeStep(
        findStep(versions.original, id),
        findStep(versions[preferredVersion], id),
        findStep(versions[otherVersion], id),
      ) ?? [],
  );
}
