import { assertWithin, type BinaryFile } from './binaryFile.js';
import { type Box, eraseBox, findBox, listBoxes, readBox } from './mp4Boxes.js';

// An editor can leave old metadata in the padding boxes `free` and `skip`.
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid', 'free', 'skip'];
// Action cameras and drones record their position in a metadata or subtitle track.
const METADATA_TRACK_TYPES = ['meta', 'camm', 'text', 'sbtl', 'subt'];
const SAMPLE_TABLE_PATH = ['mdia', 'minf', 'stbl'];
const MAX_TRACK_COUNT = 32;

/** Zeroes the samples of a track. Field offsets are those of ISO/IEC 14496-12. */
async function eraseSamples(file: BinaryFile, track: Box): Promise<void> {
  const readTable = (type: string): Promise<Buffer> =>
    readBox(file, track, [...SAMPLE_TABLE_PATH, type]);
  const largeOffsetBox = await findBox(file, track, [
    ...SAMPLE_TABLE_PATH,
    'co64',
  ]);
  const chunkOffsets = await readTable(largeOffsetBox ? 'co64' : 'stco');
  const sampleSizes = await readTable('stsz');
  const chunkRuns = await readTable('stsc');

  // A run gives the sample count of its first chunk and of each chunk before the next run.
  const sampleCountsByChunk = new Map<number, number>();
  for (let offset = 8; offset < chunkRuns.length; offset += 12) {
    sampleCountsByChunk.set(
      chunkRuns.readUInt32BE(offset) - 1,
      chunkRuns.readUInt32BE(offset + 4),
    );
  }

  const uniformSize = sampleSizes.readUInt32BE(4);
  let sampleIndex = 0;
  let sampleCount = 0;
  let erasedByteCount = 0;
  for (let index = 0; index < chunkOffsets.readUInt32BE(4); index++) {
    sampleCount = sampleCountsByChunk.get(index) ?? sampleCount;
    let chunkSize = uniformSize * sampleCount;
    for (let count = 0; uniformSize === 0 && count < sampleCount; count++) {
      chunkSize += sampleSizes.readUInt32BE(12 + 4 * sampleIndex);
      sampleIndex += 1;
    }
    erasedByteCount += chunkSize;
    assertWithin('track', erasedByteCount, file.byteCount);
    const offset = largeOffsetBox
      ? Number(chunkOffsets.readBigUInt64BE(8 + 8 * index))
      : chunkOffsets.readUInt32BE(8 + 4 * index);
    await file.writeZeros(offset, offset + chunkSize);
  }
}

async function eraseMetadataBoxes(
  file: BinaryFile,
  boxes: Box[],
): Promise<void> {
  for (const box of boxes) {
    if (METADATA_BOX_TYPES.includes(box.type)) {
      await eraseBox(file, box);
    }
  }
}

async function sanitizeTrack(file: BinaryFile, track: Box): Promise<void> {
  const handler = await readBox(file, track, ['mdia', 'hdlr']);
  if (METADATA_TRACK_TYPES.includes(handler.toString('latin1', 8, 12))) {
    await eraseSamples(file, track);
    await eraseBox(file, track);
  } else {
    await eraseMetadataBoxes(file, await listBoxes(file, track));
  }
}

/** Erases the metadata of an MP4, MOV or M4A file. Picture, sound and rotation are unchanged. */
export async function sanitizeMp4(file: BinaryFile): Promise<void> {
  const topBoxes = await listBoxes(file);
  const movie = topBoxes.find(box => box.type === 'moov');
  if (!movie || !topBoxes.some(box => box.type === 'mdat')) {
    throw new Error('file is truncated: box moov or mdat is missing');
  }
  const movieBoxes = await listBoxes(file, movie);
  const tracks = movieBoxes.filter(box => box.type === 'trak');
  if (tracks.length > MAX_TRACK_COUNT) {
    throw new Error(`track count exceeds the limit of ${MAX_TRACK_COUNT}`);
  }
  await eraseMetadataBoxes(file, [...topBoxes, ...movieBoxes]);
  for (const track of tracks) {
    await sanitizeTrack(file, track);
  }
}
