import type { MediaKind } from '../types';
import {
  type BinaryFile,
  parseBigEndian,
  parseLittleEndian,
} from './binaryFile';
import { readMp4Contents } from './mp4';

const HEADER_BYTES = 64;
const SEARCH_BLOCK_BYTES = 256 * 1024;
const ID3_HEADER_BYTES = 10;
const XING_FRAME_AND_BYTE_COUNT_FLAGS = 0b11;
const JPEG_START_OF_SCAN = '\xff\xda';
const JPEG_END_OF_IMAGE = '\xff\xd9';

export interface FileFormat {
  kind: MediaKind;
  extension: string;
  /** False when the file is truncated. */
  isComplete: boolean;
  /** Present when the container states it. */
  durationSeconds?: number;
}

/** Searches from the end of the file back to `minOffset`, because other data can follow the marker. */
async function hasEndMarker(
  file: BinaryFile,
  marker: string,
  minOffset = 0,
): Promise<boolean> {
  for (
    let endOffset = file.byteCount;
    endOffset > minOffset;
    endOffset -= SEARCH_BLOCK_BYTES
  ) {
    const offset = Math.max(endOffset - SEARCH_BLOCK_BYTES, minOffset);
    const block = await file.readBytes(
      offset,
      SEARCH_BLOCK_BYTES + marker.length,
    );
    if (block.includes(marker)) {
      return true;
    }
  }
  return false;
}

/** Skips the segments before the scan, since an embedded thumbnail has its own end marker. */
async function isJpegComplete(file: BinaryFile): Promise<boolean> {
  let offset = 2;
  let segment = await file.readBytes(offset, 4);
  while (
    segment.startsWith('\xff') &&
    !segment.startsWith(JPEG_START_OF_SCAN)
  ) {
    offset += 2 + parseBigEndian(segment.slice(2));
    segment = await file.readBytes(offset, 4);
  }
  return hasEndMarker(file, JPEG_END_OF_IMAGE, offset);
}

async function detectMp3(
  file: BinaryFile,
  header: string,
): Promise<FileFormat | undefined> {
  // The size of an ID3 tag has 7 bits in each of its 4 bytes.
  const tagSize = [...header.slice(6, ID3_HEADER_BYTES)].reduce(
    (size, byte) => size * 128 + byte.charCodeAt(0),
    0,
  );
  const frame = header.startsWith('ID3')
    ? await file.readBytes(ID3_HEADER_BYTES + tagSize, HEADER_BYTES)
    : header;
  if (!/^\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/.test(frame)) {
    return undefined;
  }
  // Only the optional Xing header states the length of the stream.
  const [, flags = '', length = ''] =
    /(?:Xing|Info)(.{4}).{4}(.{4})/s.exec(frame) ?? [];
  const hasLength =
    (parseBigEndian(flags) & XING_FRAME_AND_BYTE_COUNT_FLAGS) ===
    XING_FRAME_AND_BYTE_COUNT_FLAGS;
  const isComplete = !hasLength || parseBigEndian(length) <= file.byteCount;
  return { kind: 'audio', extension: 'mp3', isComplete };
}

async function detectMp4(file: BinaryFile, brand: string): Promise<FileFormat> {
  if (/^(hei.|mif1|avif)/.test(brand)) {
    const { isComplete } = await readMp4Contents(file, 'meta');
    return { kind: 'picture', extension: 'heic', isComplete };
  }
  const { hasVideo, ...contents } = await readMp4Contents(file, 'moov');
  return hasVideo
    ? {
        ...contents,
        kind: 'video',
        extension: brand === 'qt  ' ? 'mov' : 'mp4',
      }
    : { ...contents, kind: 'audio', extension: 'm4a' };
}

/** Identifies a file by its bytes, whatever its name. Returns undefined for an unknown format. */
export async function detectFormat(
  file: BinaryFile,
): Promise<FileFormat | undefined> {
  const header = await file.readBytes(0, HEADER_BYTES);
  const brand = header.slice(8, 12);
  if (header.slice(4, 8) === 'ftyp') {
    return detectMp4(file, brand);
  }
  if (header.startsWith('\xff\xd8\xff')) {
    return {
      kind: 'picture',
      extension: 'jpg',
      isComplete: await isJpegComplete(file),
    };
  }
  if (header.startsWith('\x89PNG')) {
    const isComplete = await hasEndMarker(file, 'IEND\xaeB`\x82');
    return { kind: 'picture', extension: 'png', isComplete };
  }
  if (header.startsWith('GIF8')) {
    const isComplete = (await file.readBytes(file.byteCount - 1, 1)) === ';';
    return { kind: 'picture', extension: 'gif', isComplete };
  }
  if (header.startsWith('RIFF') && (brand === 'WEBP' || brand === 'WAVE')) {
    const isComplete = parseLittleEndian(header.slice(4, 8)) <= file.byteCount;
    return brand === 'WEBP'
      ? { kind: 'picture', extension: 'webp', isComplete }
      : { kind: 'audio', extension: 'wav', isComplete };
  }
  if (header.includes('%PDF-')) {
    return {
      kind: 'document',
      extension: 'pdf',
      isComplete: await hasEndMarker(file, '%%EOF'),
    };
  }
  return detectMp3(file, header);
}
