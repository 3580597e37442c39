import { MAX_SPOKEN_TEXT_LENGTH } from '../constants/limits';
import { deriveId, generateId } from './ids';
import { getSpokenText, isCatalogRef } from './tasks';
import { findTextError } from './textValidation';
import type { Step, Task, Team } from './types';

export interface TaskEditorParams {
  /** Absent for a new task. */
  taskId?: string;
  /** The item that switches to the copy, when saving makes one. */
  itemId?: string;
  /** The person whose list gets a new task. */
  consumerId?: string;
  /** The initial title of a new task. */
  title?: string;
}

export interface TaskDraft {
  /** Reopens the editor after a restart. */
  params: TaskEditorParams;
  /** The task when editing began, or null for a new task. A save sends the fields that differ from it. */
  original: Task | null;
  task: Task;
}

export function getTaskDraftPrefix(teamId: string): string {
  return `task:${teamId}:`;
}

export function getTaskDraftKey(
  teamId: string,
  { taskId, title = '' }: TaskEditorParams,
): string {
  return getTaskDraftPrefix(teamId) + (taskId ?? deriveId(title));
}

/** The task gets its id when it is saved. */
export function buildEmptyTask(team: Team, title = ''): Task {
  return {
    id: '',
    team_id: team.id,
    source: 'custom',
    builtin_key: null,
    title,
    spoken_text: '',
    category: null,
    age_bands: [],
    setting: team.kind === 'family' ? 'home' : team.kind,
    image_ref: '',
    audio_ref: null,
    video_ref: null,
    steps: [],
    created_by_device_id: null,
    updated_at: new Date(0).toISOString(),
    deleted_at: null,
  };
}

export function buildEmptyStep(): Step {
  return {
    id: generateId(),
    text: '',
    image_ref: null,
    audio_ref: null,
    video_ref: null,
  };
}

export function hasStepContent(step: Step): boolean {
  return Boolean(
    step.text.trim() || step.image_ref || step.audio_ref || step.video_ref,
  );
}

export function findStepError(step: Step): string | undefined {
  return findTextError(step.text, {
    maxLength: MAX_SPOKEN_TEXT_LENGTH,
    requiredMessage: hasStepContent(step)
      ? 'Type the words for this step.'
      : undefined,
  });
}

/** Returns `audioRef` when it is a caregiver's recording, and null when it is a bundled clip. */
export function getRecordingRef(audioRef: string | null): string | null {
  return audioRef && !isCatalogRef(audioRef) ? audioRef : null;
}

type Speech = Pick<Step, 'text' | 'audio_ref'>;

/** A recording takes precedence. A bundled clip applies only while it matches the text. */
function resolveAudioRef(
  { text, audio_ref }: Speech,
  original: Speech | undefined,
): string | null {
  const originalRef = original?.text === text ? original.audio_ref : null;
  const bundledRef =
    originalRef && isCatalogRef(originalRef) ? originalRef : null;
  return getRecordingRef(audio_ref) ?? bundledRef;
}

function getTaskSpeech(task: Task): Speech {
  return { text: getSpokenText(task), audio_ref: task.audio_ref };
}

/** Returns the task as it is saved: trimmed, and without empty steps or outdated bundled clips. */
export function normalizeDraftTask({ original, task }: TaskDraft): Task {
  const trimmedTask = {
    ...task,
    title: task.title.trim(),
    spoken_text: task.spoken_text.trim(),
  };
  return {
    ...trimmedTask,
    audio_ref: resolveAudioRef(
      getTaskSpeech(trimmedTask),
      original ? getTaskSpeech(original) : undefined,
    ),
    steps: task.steps
      .filter(hasStepContent)
      .map(step => ({ ...step, text: step.text.trim() }))
      .map(step => ({
        ...step,
        audio_ref: resolveAudioRef(
          step,
          original?.steps.find(({ id }) => id === step.id),
        ),
      })),
  };
}
