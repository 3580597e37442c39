import { MAX_PICTURE_SIDE_PIXELS } from '../../constants/limits';
import type { BinaryFile } from '../../domain/media/binaryFile';
import { detectFormat, type FileFormat } from '../../domain/media/formats';
import {
  findDurationViolation,
  findSizeViolation,
  MEDIA_KIND_NAMES,
} from '../../domain/media/limits';
import type { MediaKind } from '../../domain/types';
import type { PlatformAdapters } from '../../platform/adapters';
import type { FileAdapter, PickedFile } from '../../platform/media';
import { UserError } from '../api/errorMessages';
import { assertFreeSpace } from './freeSpace';

const FORMAT_HINTS: Record<MediaKind, string> = {
  picture: 'Choose a JPEG, PNG or HEIC file.',
  audio: 'Choose an M4A, MP3 or WAV file.',
  video: 'Choose an MP4 or MOV file.',
  document: 'Choose another file.',
};

/** A temporary file that is within the limits and in a format that the server accepts. */
export interface PreparedFile {
  uri: string;
  kind: MediaKind;
  extension: string;
  byteCount: number;
  durationSeconds: number | null;
}

function assertNoViolation(message: string | null): void {
  if (message) {
    throw new UserError(message);
  }
}

function throwUnsupportedError(kind: MediaKind): never {
  throw new UserError(
    `This file isn't a ${MEDIA_KIND_NAMES[kind]} that Steplark can open. ${FORMAT_HINTS[kind]}`,
  );
}

async function openFile(files: FileAdapter, uri: string): Promise<BinaryFile> {
  const byteCount = await files.getByteCount(uri);
  return {
    byteCount,
    readBytes: async (offset, length) =>
      offset < byteCount
        ? files.readBinaryString(
            uri,
            offset,
            Math.min(length, byteCount - offset),
          )
        : '',
  };
}

async function validateFormat(
  file: BinaryFile,
  name: string,
  kind: MediaKind,
): Promise<FileFormat> {
  if (file.byteCount === 0) {
    throw new UserError('This file is empty. Choose another file.');
  }
  const format = await detectFormat(file);
  if (format?.isComplete === false) {
    throw new UserError(
      `This ${MEDIA_KIND_NAMES[kind]} is damaged or incomplete. Choose another file.`,
    );
  }
  if (kind !== 'document') {
    return format?.kind === kind ? format : throwUnsupportedError(kind);
  }
  // A photo stays a picture, because its conversion removes the location.
  if (format?.kind === 'picture') {
    return format;
  }
  const namedExtension = /\.([a-z0-9]{1,8})$/.exec(name.toLowerCase())?.[1];
  if (!format && namedExtension === 'pdf') {
    throwUnsupportedError(kind);
  }
  return {
    kind,
    extension: format?.extension ?? namedExtension ?? 'bin',
    isComplete: true,
  };
}

/** Validates and converts a picked file. Rejects with a UserError that names the cause or the limit. */
export async function prepareFile(
  { audio, files, resizer }: PlatformAdapters,
  { uri, name }: PickedFile,
  requestedKind: MediaKind,
): Promise<PreparedFile> {
  const file = await openFile(files, uri);
  const format = await validateFormat(file, name, requestedKind);
  const { kind, extension } = format;

  let durationSeconds = null;
  if (kind === 'audio' || kind === 'video') {
    durationSeconds =
      format.durationSeconds ??
      (await audio.readDuration(uri).catch(() => throwUnsupportedError(kind)));
    assertNoViolation(findDurationViolation(kind, durationSeconds));
  }
  assertNoViolation(findSizeViolation(kind, file.byteCount));
  // The file occupies its space already.
  await assertFreeSpace(files, 0);
  if (kind !== 'picture') {
    return { uri, kind, extension, byteCount: file.byteCount, durationSeconds };
  }

  // PNG keeps the transparent background of a drawing or a symbol.
  const outputFormat =
    extension === 'jpg' || extension === 'heic' ? 'jpg' : 'png';
  const resizedUri = await resizer
    .resizePicture(uri, {
      maxSidePixels: MAX_PICTURE_SIDE_PIXELS,
      format: outputFormat,
    })
    .catch(() => throwUnsupportedError(kind));
  return {
    uri: resizedUri,
    kind,
    extension: outputFormat,
    byteCount: await files.getByteCount(resizedUri),
    durationSeconds,
  };
}
