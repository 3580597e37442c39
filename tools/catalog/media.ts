import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { MANIFEST_PATH, MEDIA_DIRECTORY } from './paths';
import { writePicture } from './pictures';
import type { MediaSource } from './records';
import { writeClip } from './voice';

const PROGRESS_INTERVAL = 100;

/** Maps a media file name to the hash of the input that produced it. */
type Manifest = Record<string, string>;

function hashInput(input: string): string {
  return createHash('sha256').update(input).digest('hex').slice(0, 16);
}

async function writeMediaFiles(sources: MediaSource[]): Promise<void> {
  let writtenCount = 0;
  await pLimit(availableParallelism()).map(
    sources,
    async ({ fileName, input }) => {
      const writeMediaFile = fileName.endsWith('.png')
        ? writePicture
        : writeClip;
      await writeMediaFile(input, path.join(MEDIA_DIRECTORY, fileName));
      writtenCount += 1;
      if (writtenCount % PROGRESS_INTERVAL === 0) {
        console.log(`${writtenCount} of ${sources.length} files written`);
      }
    },
  );
}

/** Writes the files whose input changed and deletes the files that have no source. */
export async function updateMedia(sources: MediaSource[]): Promise<void> {
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  const existingFiles = new Set(await readdir(MEDIA_DIRECTORY));
  const previousManifest: Manifest = JSON.parse(
    await readFile(MANIFEST_PATH, 'utf8'),
  );
  const manifest: Manifest = Object.fromEntries(
    sources.map(source => [source.fileName, hashInput(source.input)]),
  );

  const changedSources = sources.filter(
    ({ fileName }) =>
      !existingFiles.has(fileName) ||
      previousManifest[fileName] !== manifest[fileName],
  );
  console.log(`${changedSources.length} of ${sources.length} files to write`);
  await writeMediaFiles(changedSources);

  for (const fileName of existingFiles) {
    if (!(fileName in manifest)) {
      await rm(path.join(MEDIA_DIRECTORY, fileName));
    }
  }
  await writeFile(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
}
