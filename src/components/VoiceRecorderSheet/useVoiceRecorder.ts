import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { CapturedMedia } from '../../services/media/fileStore';
import { recordVoice } from '../../services/media/recordVoice';

export type RecorderState =
  | { status: 'requesting_permission' | 'denied' | 'starting' }
  | { status: 'recording'; elapsedSeconds: number; decibelHistory: number[] }
  | { status: 'recorded'; media: CapturedMedia }
  | { status: 'idle'; error?: unknown };

export interface VoiceRecorder {
  state: RecorderState;
  startRecording(): void;
  stopRecording(): void;
  /** Discards the recording in progress, if there is one, and enters `nextState`. */
  resetRecorder(nextState: RecorderState): void;
}

/** Records from the moment that it mounts. Unmounting discards the recording in progress. */
export function useVoiceRecorder(): VoiceRecorder {
  const services = useServices();
  const [state, setState] = useState<RecorderState>({
    status: 'requesting_permission',
  });
  const currentController = useRef<AbortController | null>(null);

  const discardRecording = useCallback(() => {
    currentController.current?.abort();
    currentController.current = null;
  }, []);

  const startRecording = useCallback(async () => {
    const { adapters, media } = services;
    discardRecording();
    const controller = new AbortController();
    currentController.current = controller;
    const isDiscarded = (): boolean => currentController.current !== controller;
    const decibelHistory: number[] = [];

    function updateState(nextState: RecorderState): void {
      if (!isDiscarded()) {
        setState(nextState);
      }
    }

    try {
      if (!(await adapters.permissions.requestPermission('microphone'))) {
        updateState({ status: 'denied' });
        return;
      }
      if (isDiscarded()) {
        return;
      }
      updateState({ status: 'starting' });
      const uri = await recordVoice(
        services,
        controller.signal,
        ({ elapsedSeconds, decibels }) => {
          decibelHistory.push(decibels);
          updateState({
            status: 'recording',
            elapsedSeconds,
            decibelHistory: [...decibelHistory],
          });
        },
      );
      if (isDiscarded()) {
        await adapters.files.deleteFile(uri);
        return;
      }
      const file = { uri, name: 'Voice recording' };
      updateState({
        status: 'recorded',
        media: await media.importFile(file, 'audio'),
      });
    } catch (error) {
      updateState({ status: 'idle', error });
    }
  }, [discardRecording, services]);

  useEffect(() => {
    void startRecording();
    return discardRecording;
  }, [discardRecording, startRecording]);

  return {
    state,
    startRecording,
    stopRecording: () => currentController.current?.abort(),
    resetRecorder(nextState) {
      discardRecording();
      setState(nextState);
    },
  };
}
