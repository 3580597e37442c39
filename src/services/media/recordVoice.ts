import { MAX_MEDIA_SECONDS } from '../../constants/limits';
import type { RecordingProgress } from '../../platform/media';
import { UserError } from '../api/errorMessages';
import type { AppServices } from '../appServices';
import { waitForAbort } from '../waiting';

// The recorder takes a moment to stop, and the encoder adds padding.
const AUTOMATIC_STOP_SECONDS = MAX_MEDIA_SECONDS.audio - 0.5;

/**
 * Records until `signal` aborts, the limit is reached or the app leaves the foreground.
 * Returns the URI of a temporary file.
 */
export async function recordVoice(
  { adapters, audioPlayer }: AppServices,
  signal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<string> {
  const automaticStop = new AbortController();
  audioPlayer.stopPlayback();
  const recording = await adapters.recorder
    .startRecording(progress => {
      onProgress(progress);
      if (progress.elapsedSeconds >= AUTOMATIC_STOP_SECONDS) {
        automaticStop.abort();
      }
    })
    .catch(() => {
      throw new UserError(
        "The microphone didn't start. A call or another app may be using it.",
      );
    });

  const unsubscribe = adapters.appState.subscribe(isForeground => {
    if (!isForeground) {
      automaticStop.abort();
    }
  });
  await Promise.race([signal, automaticStop.signal].map(waitForAbort));
  unsubscribe();

  return recording.stopRecording().catch(() => {
    throw new UserError('Nothing was recorded. Try again.');
  });
}
