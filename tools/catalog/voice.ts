import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { z } from 'zod';
import { RESPELLINGS_PATH } from './paths';
import { readYamlFile } from './yamlFile';

const runCommand = promisify(execFile);

const respellings = new Map(
  Object.entries(
    readYamlFile(RESPELLINGS_PATH, z.record(z.string(), z.string())),
  ),
);

const FLITE_OPTIONS = '-voice rms --setf duration_stretch=1.111'.split(' ');

// The bitexact flags make a rebuild byte-identical.
const FFMPEG_OPTIONS = [
  '-loglevel error -y',
  '-af loudnorm=I=-18,adelay=100,apad=pad_dur=0.1',
  '-ac 1 -ar 16000 -c:a aac -b:a 48k',
  '-map_metadata -1 -fflags +bitexact -flags:a +bitexact -movflags +faststart',
].flatMap(options => options.split(' '));

export function respellText(text: string): string {
  return text.replace(/[A-Za-z0-9]+/g, word => respellings.get(word) ?? word);
}

/** Synthesizes `text` to an AAC file. To change the voice, replace this function. */
export async function writeClip(
  text: string,
  outputPath: string,
): Promise<void> {
  const wavePath = `${outputPath}.wav`;
  await runCommand('flite', [...FLITE_OPTIONS, '-t', text, '-o', wavePath]);
  await runCommand('ffmpeg', ['-i', wavePath, ...FFMPEG_OPTIONS, outputPath]);
  await rm(wavePath);
}
