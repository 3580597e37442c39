import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { getSpokenText } from '../domain/tasks';
import type { Step } from '../domain/types';
import { useAppStore } from '../redux/hooks';
import type { DayItem } from '../redux/selectors/day';
import { selectRow } from '../redux/selectors/rows';
import { type Playback, recordPlayback } from '../redux/slices/progressSlice';
import { DEFAULT_VOICE_SETTINGS } from '../services/audio/audioPlayer';

/** The words of a task, or of one of its steps. */
export interface Prompt extends Pick<DayItem, 'occurrence' | 'task'> {
  step?: Step;
}

export function getPromptClipId({ occurrence, step }: Prompt): string {
  return `${occurrence.list_item_id}:${step?.id ?? 'task'}`;
}

/** Returns a function that speaks a prompt and counts replays. It resolves to true when the clip played to its end. */
export function usePromptPlayer(): (
  prompt: Prompt,
  trigger: Playback['trigger'],
) => Promise<boolean> {
  const { audioPlayer } = useServices();
  const store = useAppStore();

  return useCallback(
    async (prompt, trigger) => {
      const { occurrence, task, step } = prompt;
      const id = getPromptClipId(prompt);
      if (audioPlayer.getPlayingId() === id) {
        return false;
      }
      const playback = audioPlayer.playClip(
        {
          id,
          text: step?.text ?? getSpokenText(task),
          audioRef: (step ?? task).audio_ref,
        },
        selectRow(store.getState(), 'consumers', occurrence.consumer_id) ??
          DEFAULT_VOICE_SETTINGS,
      );
      store.dispatch(
        recordPlayback({
          occurrence,
          stepId: step?.id ?? null,
          medium: 'audio',
          trigger,
        }),
      );
      return playback;
    },
    [audioPlayer, store],
  );
}
