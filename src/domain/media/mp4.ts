import { type BinaryFile, parseBigEndian } from './binaryFile';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
// The movie header and the track handlers of a file within the limits are well inside this.
const MAX_MOVIE_BYTES = 1024 * 1024;

interface Box {
  type: string;
  startOffset: number;
  endOffset: number;
}

export interface Mp4Contents {
  isComplete: boolean;
  hasVideo: boolean;
  /** Absent in a fragmented file. */
  durationSeconds?: number;
}

async function listTopLevelBoxes(file: BinaryFile): Promise<Box[]> {
  const boxes: Box[] = [];
  let startOffset = 0;
  while (startOffset + HEADER_BYTES <= file.byteCount) {
    const header = await file.readBytes(startOffset, LARGE_HEADER_BYTES);
    // A size of 1 means that a 64-bit size follows, and 0 that the box extends to the end.
    const shortSize = parseBigEndian(header.slice(0, 4));
    const size =
      shortSize === 1 ? parseBigEndian(header.slice(HEADER_BYTES)) : shortSize;
    const endOffset = size < HEADER_BYTES ? file.byteCount : startOffset + size;
    boxes.push({ type: header.slice(4, HEADER_BYTES), startOffset, endOffset });
    startOffset = endOffset;
  }
  return boxes;
}

function parseDuration(movie: string): number | undefined {
  const header = movie.slice(movie.indexOf('mvhd') + 4);
  const hasLongFields = header.charCodeAt(0) === 1;
  const timescale = hasLongFields ? header.slice(20, 24) : header.slice(12, 16);
  const duration = hasLongFields ? header.slice(24, 32) : header.slice(16, 20);
  return parseBigEndian(duration) / parseBigEndian(timescale) || undefined;
}

/** Reads an MP4, MOV, M4A or HEIC file. `indexBoxType` names the box that describes its content. */
export async function readMp4Contents(
  file: BinaryFile,
  indexBoxType: 'moov' | 'meta',
): Promise<Mp4Contents> {
  const boxes = await listTopLevelBoxes(file);
  const indexBox = boxes.find(box => box.type === indexBoxType);
  if (
    !indexBox ||
    !boxes.some(box => box.type === 'mdat') ||
    boxes.some(box => box.endOffset > file.byteCount)
  ) {
    return { isComplete: false, hasVideo: false };
  }
  const movie = await file.readBytes(
    indexBox.startOffset,
    Math.min(indexBox.endOffset - indexBox.startOffset, MAX_MOVIE_BYTES),
  );
  const isFragmented = boxes.some(box => box.type === 'moof');
  return {
    isComplete: true,
    hasVideo: /hdlr.{8}vide/s.test(movie),
    durationSeconds: isFragmented ? undefined : parseDuration(movie),
  };
}
