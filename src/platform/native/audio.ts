import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';
import { SECOND_MS } from '../../domain/time';
import type { AudioAdapter, MediaSource, PlaybackOptions } from '../adapters';

const TIMEOUT_MARGIN_MS = 2000;

function loadSound(source: MediaSource): Promise<Sound> {
  const uri =
    typeof source === 'string' ? source : Image.resolveAssetSource(source).uri;
  return new Promise((resolve, reject) => {
    // The library prepends any truthy second argument to a local path, even a callback.
    const sound: Sound = new Sound(uri, '', error => {
      if (error) {
        reject(new Error('audio source failed to load'));
      } else {
        resolve(sound);
      }
    });
  });
}

function playSound(
  sound: Sound,
  { rate, signal }: PlaybackOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // iOS pauses when headphones are disconnected, and then never calls the end callback.
    const durationMs = (sound.getDuration() * SECOND_MS) / rate;
    const timer = setTimeout(finishPlayback, durationMs + TIMEOUT_MARGIN_MS);
    signal.addEventListener('abort', finishPlayback);

    function removeHandlers(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishPlayback);
    }

    function finishPlayback(): void {
      removeHandlers();
      resolve();
    }

    function failPlayback(): void {
      removeHandlers();
      reject(new Error('audio source failed to decode'));
    }

    sound.play(hasSucceeded =>
      hasSucceeded ? finishPlayback() : failPlayback(),
    );
    // On Android, setSpeed starts the player, and a later play() would discard its callback.
    if (rate !== 1) {
      sound.setSpeed(rate);
    }
  });
}

export const audio: AudioAdapter = {
  async playAudio(source, options) {
    // Playback ignores the iOS silent switch; other libraries change the category between clips.
    // Without mixWithOthers, Android loses the end callback when a notification takes audio focus.
    const mixWithOthers = Platform.OS === 'android';
    Sound.setCategory('Playback', mixWithOthers);

    const sound = await loadSound(source);
    try {
      if (!options.signal.aborted) {
        await playSound(sound, options);
      }
    } finally {
      // release() also stops the player.
      sound.release();
    }
  },

  async readDuration(uri) {
    const sound = await loadSound(uri);
    const seconds = sound.getDuration();
    sound.release();
    return seconds;
  },
};
