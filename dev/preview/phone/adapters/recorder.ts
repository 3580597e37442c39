import type { RecorderAdapter } from '../../../../src/platform/media';
import { createFileUri } from './files';

const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const PROGRESS_INTERVAL_MS = 100;

/** Returns mono 16-bit PCM. */
function encodeWav(audio: AudioBuffer): Blob {
  const samples = Int16Array.from(
    audio.getChannelData(0),
    sample => Math.max(-1, Math.min(sample, 1)) * 0x7fff,
  );
  const formatFields = [
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
  ];
  const content = new Blob([
    'WAVEfmt ',
    Uint32Array.of(16),
    ...formatFields,
    'data',
    Uint32Array.of(samples.byteLength),
    samples,
  ]);
  return new Blob(['RIFF', Uint32Array.of(content.size), content], {
    type: 'audio/wav',
  });
}

/** MediaRecorder writes WebM, which an iPhone cannot play, so the recording is converted to WAV. */
export const recorderAdapter: RecorderAdapter = {
  async startRecording(onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recordedData = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();

    const startTime = Date.now();
    const samples = new Float32Array(analyser.fftSize);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      onProgress({
        elapsedSeconds: (Date.now() - startTime) / 1000,
        decibels: 20 * Math.log10(Math.max(...samples.map(Math.abs))),
      });
    }, PROGRESS_INTERVAL_MS);

    return {
      async stopRecording() {
        clearInterval(timer);
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        try {
          const buffer = await (await recordedData).arrayBuffer();
          return createFileUri(
            encodeWav(await context.decodeAudioData(buffer)),
          );
        } finally {
          await context.close();
        }
      },
    };
  },
};
