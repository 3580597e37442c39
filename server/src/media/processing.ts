import type { FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromTokenizer } from 'file-type';
import { parseFromTokenizer } from 'music-metadata';
import { ApiError } from '../http/errors.js';
import { MAX_MEDIA_SECONDS } from '../limits.js';
import { sanitizeMp3, sanitizeWav } from './formats/audio.js';
import { editFile } from './formats/binaryFile.js';
import { sanitizeMp4 } from './formats/mp4.js';
import { sanitizePicture } from './formats/picture.js';
import { createTokenizer } from './formats/tokenizer.js';
import type { UploadQuery } from './schemas.js';

const ENCODER_PADDING_SECONDS = 0.5;

/** The formats that both iOS and Android can show or play. */
const EXTENSIONS = {
  picture: ['jpg', 'png'],
  audio: ['m4a', 'mp3', 'wav'],
  video: ['mp4', 'mov'],
};
const MP4_EXTENSIONS = ['mp4', 'mov', 'm4a', 'm4b', 'm4v', '3gp', '3g2'];

/** Each removes metadata in place, and throws when the file is truncated. */
const SANITIZERS: Record<string, (handle: FileHandle) => Promise<void>> = {
  jpg: sanitizePicture,
  png: sanitizePicture,
  mp3: handle => editFile(handle, sanitizeMp3),
  mp4: handle => editFile(handle, sanitizeMp4),
  wav: handle => editFile(handle, sanitizeWav),
};

function getContainer(extension: string): string {
  return MP4_EXTENSIONS.includes(extension) ? 'mp4' : extension;
}

function assertFormat(
  extension: string,
  container: string,
  kind: keyof typeof EXTENSIONS,
): void {
  if (!EXTENSIONS[kind].includes(extension)) {
    throw new Error(
      `${kind} extension is ${extension}, expected one of: ${EXTENSIONS[kind].join(', ')}`,
    );
  }
  if (container !== getContainer(extension)) {
    throw new Error(`content is ${container}, expected ${extension}`);
  }
}

async function readDuration(
  handle: FileHandle,
  ref: string,
  kind: 'audio' | 'video',
): Promise<number> {
  const { format } = await parseFromTokenizer(
    await createTokenizer(handle, ref),
    { duration: true },
  );
  if (Boolean(format.hasVideo) !== (kind === 'video')) {
    throw new Error(`${kind} has ${format.hasVideo ? 'a' : 'no'} video track`);
  }
  // `duration` is that of the audio track, which can be shorter than the video.
  const seconds = Math.max(format.duration ?? 0, format.containerDuration ?? 0);
  if (!(seconds > 0)) {
    throw new Error(`${kind} has no duration`);
  }
  if (seconds > MAX_MEDIA_SECONDS[kind] + ENCODER_PADDING_SECONDS) {
    throw new ApiError(
      `${kind}_too_long`,
      `duration_seconds ${Math.round(seconds)} exceeds the limit of ${MAX_MEDIA_SECONDS[kind]}`,
    );
  }
  return seconds;
}

/** Checks the bytes of an upload against its extension and kind, and removes its metadata. */
export async function processFile(
  handle: FileHandle,
  { ref, kind }: UploadQuery,
): Promise<{ durationSeconds: number | null }> {
  try {
    const fileType = await fileTypeFromTokenizer(
      await createTokenizer(handle, ref),
    );
    const container = getContainer(fileType?.ext ?? 'unknown');
    const extension = path.extname(ref).slice(1);
    if (kind !== 'document') {
      assertFormat(extension, container, kind);
    }
    // file-type reports any file that starts with "ID3" as MP3, which a text document can.
    if (container !== 'mp3' || extension === 'mp3') {
      await SANITIZERS[container]?.(handle);
    }
    const hasDuration = kind === 'audio' || kind === 'video';
    return {
      durationSeconds: hasDuration
        ? await readDuration(handle, ref, kind)
        : null,
    };
  } catch (error) {
    // A failed system call is the server's fault, and the phone retries it. Any other error is the file's.
    if (
      error instanceof ApiError ||
      !(error instanceof Error) ||
      'syscall' in error
    ) {
      throw error;
    }
    throw new ApiError('media_invalid', error.message);
  }
}
