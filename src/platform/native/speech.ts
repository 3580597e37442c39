import Speech from '@mhpdev/react-native-speech';
import { type EventSubscription, Platform } from 'react-native';
import type { PlaybackOptions, SpeechAdapter } from '../adapters';

// AVSpeechUtteranceDefaultSpeechRate. The normal rate on Android is 1.
const IOS_NORMAL_RATE = 0.5;
const STOP_POLL_INTERVAL_MS = 25;
const STOP_TIMEOUT_MS = 1000;

// On Android, an utterance that is queued while the engine is still stopping never starts.
async function stopPreviousUtterance(signal: AbortSignal): Promise<void> {
  const deadline = Date.now() + STOP_TIMEOUT_MS;
  while (
    (await Speech.isSpeaking()) &&
    !signal.aborted &&
    Date.now() < deadline
  ) {
    await Speech.stop();
    await new Promise<void>(resolve =>
      setTimeout(resolve, STOP_POLL_INTERVAL_MS),
    );
  }
}

async function speakUtterance(
  text: string,
  { rate, signal }: PlaybackOptions,
): Promise<void> {
  const subscriptions: Pick<EventSubscription, 'remove'>[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      // speak() resolves when the utterance is queued. An event can arrive before that.
      const utteranceId = Speech.speak(text, {
        rate: Platform.OS === 'ios' ? rate * IOS_NORMAL_RATE : rate,
        silentMode: 'ignore',
      }).catch(reject);

      async function handleEnd({ id }: { id: string }): Promise<void> {
        if (id === (await utteranceId)) {
          resolve();
        }
      }

      async function handleError({ id }: { id: string }): Promise<void> {
        if (id === (await utteranceId)) {
          reject(new Error(`speech synthesis failed for utterance ${id}`));
        }
      }

      function handleAbort(): void {
        Speech.stop().then(resolve, reject);
      }

      signal.addEventListener('abort', handleAbort);
      subscriptions.push(
        Speech.onFinish(handleEnd),
        Speech.onStopped(handleEnd),
        Speech.onError(handleError),
        { remove: () => signal.removeEventListener('abort', handleAbort) },
      );
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export const speech: SpeechAdapter = {
  async speakText(text, options) {
    await stopPreviousUtterance(options.signal);
    if (!options.signal.aborted) {
      await speakUtterance(text, options);
    }
  },
};
