import { execFileSync } from 'node:child_process';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');

interface Chime {
  fileNames: string[];
  frequenciesHz: number[];
  noteIntervalSeconds: number;
  durationSeconds: number;
  amplitude: number;
}

// The operating system plays the WAV file for a notification; the app plays the M4A files.
const CHIMES: Chime[] = [
  {
    fileNames: ['alert.m4a', 'steplark_alert.wav'],
    frequenciesHz: [659, 784, 1047, 784, 1047],
    noteIntervalSeconds: 0.24,
    durationSeconds: 2,
    amplitude: 0.5,
  },
  {
    fileNames: ['done.m4a'],
    frequenciesHz: [523, 784],
    noteIntervalSeconds: 0.11,
    durationSeconds: 0.7,
    amplitude: 0.3,
  },
  {
    fileNames: ['gate.m4a'],
    frequenciesHz: [880],
    noteIntervalSeconds: 0,
    durationSeconds: 0.5,
    amplitude: 0.35,
  },
];

/** Returns an ffmpeg expression: sine notes with a 5 ms attack and exponential decay. */
function buildWaveform(chime: Chime): string {
  const decayRate = 9 / chime.durationSeconds;
  return chime.frequenciesHz
    .map((frequency, noteIndex) => {
      const time = `max(t-${noteIndex * chime.noteIntervalSeconds},0)`;
      return `${chime.amplitude}*min(${time}/0.005,1)*exp(-${decayRate}*${time})*sin(2*PI*${frequency}*${time})`;
    })
    .join('+');
}

for (const chime of CHIMES) {
  for (const fileName of chime.fileNames) {
    execFileSync('ffmpeg', [
      ...'-loglevel error -y -f lavfi -i'.split(' '),
      `aevalsrc='${buildWaveform(chime)}':s=22050:d=${chime.durationSeconds}`,
      ...'-fflags +bitexact -flags:a +bitexact'.split(' '),
      path.join(OUTPUT_DIRECTORY, fileName),
    ]);
  }
}
