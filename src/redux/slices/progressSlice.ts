import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Occurrence } from '../../domain/ids';

/** What has happened to an occurrence before its Done. */
export interface Progress {
  occurrence: Occurrence;
  playedClipIds: string[];
  prompts: number;
  stepPrompts: Record<string, number>;
  /** The step at which the Step player resumes. */
  stepId: string | null;
}

export interface Playback {
  occurrence: Occurrence;
  /** null for the task's own audio or video. */
  stepId: string | null;
  medium: 'audio' | 'video';
  trigger: 'automatic' | 'requested';
}

type ProgressState = Record<string, Progress>;

export function getProgressKey(occurrence: Occurrence): string {
  return `${occurrence.list_item_id}:${occurrence.consumer_id}:${occurrence.local_date}`;
}

function findOrCreateProgress(
  state: ProgressState,
  occurrence: Occurrence,
): Progress {
  for (const [key, { occurrence: stored }] of Object.entries(state)) {
    if (
      stored.consumer_id === occurrence.consumer_id &&
      stored.local_date < occurrence.local_date
    ) {
      delete state[key];
    }
  }
  return (state[getProgressKey(occurrence)] ??= {
    occurrence,
    playedClipIds: [],
    prompts: 0,
    stepPrompts: {},
    stepId: null,
  });
}

const initialState: ProgressState = {};

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    /** A prompt is a requested playback of a clip that has already played for the occurrence. */
    recordPlayback(state, { payload }: PayloadAction<Playback>) {
      const progress = findOrCreateProgress(state, payload.occurrence);
      const clipId = `${payload.stepId ?? 'task'}:${payload.medium}`;
      if (!progress.playedClipIds.includes(clipId)) {
        progress.playedClipIds.push(clipId);
      } else if (payload.trigger === 'requested') {
        progress.prompts += 1;
        if (payload.stepId) {
          progress.stepPrompts[payload.stepId] =
            (progress.stepPrompts[payload.stepId] ?? 0) + 1;
        }
      }
    },
    setCurrentStep(
      state,
      {
        payload,
      }: PayloadAction<{ occurrence: Occurrence; stepId: string | null }>,
    ) {
      findOrCreateProgress(state, payload.occurrence).stepId = payload.stepId;
    },
  },
});

export const { recordPlayback, setCurrentStep } = progressSlice.actions;
