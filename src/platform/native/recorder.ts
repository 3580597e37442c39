import { createSound } from 'react-native-nitro-sound';
import { SECOND_MS } from '../../domain/time';
import type { RecorderAdapter } from '../media';
import { createTemporaryPath } from './files';
import { convertToUri } from './fileUris';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const IS_METERING_ENABLED = true;

export const recorder: RecorderAdapter = {
  async startRecording(onProgress) {
    const sound = createSound();
    const path = createTemporaryPath('m4a');
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
    sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        elapsedSeconds: currentPosition / SECOND_MS,
        decibels: currentMetering ?? -Infinity,
      }),
    );
    return {
      async stopRecording() {
        sound.removeRecordBackListener();
        await sound.stopRecorder();
        return convertToUri(path);
      },
    };
  },
};
