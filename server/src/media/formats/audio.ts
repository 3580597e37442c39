import { assertWithin, type BinaryFile } from './binaryFile.js';

const ID3V2_HEADER_BYTES = 10;
const ID3V2_FLAGS_OFFSET = 5;
const ID3V1_BYTES = 128;
const XING_SEARCH_BYTES = 64;
const XING_FRAME_AND_BYTE_COUNT_FLAGS = 0b11;

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_CHUNK_COUNT = 100;
const AUDIO_CHUNK_TYPES = ['fmt ', 'fact', 'data'];

/** Turns the content of a leading ID3v2 tag into padding. Returns the offset of the audio. */
async function eraseId3v2Tag(file: BinaryFile): Promise<number> {
  const header = await file.readBytes(0, ID3V2_HEADER_BYTES);
  if (header.toString('latin1', 0, 3) !== 'ID3') {
    return 0;
  }
  // The size has 7 bits in each of its 4 bytes.
  const size = header.subarray(-4).reduce((sum, byte) => sum * 128 + byte, 0);
  await file.writeZeros(ID3V2_FLAGS_OFFSET, ID3V2_FLAGS_OFFSET + 1);
  await file.writeZeros(ID3V2_HEADER_BYTES, ID3V2_HEADER_BYTES + size);
  return ID3V2_HEADER_BYTES + size;
}

export async function sanitizeMp3(file: BinaryFile): Promise<void> {
  const audioOffset = await eraseId3v2Tag(file);

  // Only the optional Xing header states the length of the stream.
  const frame = await file.readBytes(audioOffset, XING_SEARCH_BYTES);
  const xingIndex = frame.toString('latin1').search(/Xing|Info/);
  const flags = xingIndex < 0 ? 0 : frame.readUInt32BE(xingIndex + 4);
  if (
    (flags & XING_FRAME_AND_BYTE_COUNT_FLAGS) ===
    XING_FRAME_AND_BYTE_COUNT_FLAGS
  ) {
    assertWithin('audio', frame.readUInt32BE(xingIndex + 12), file.byteCount);
  }

  const tagOffset = Math.max(file.byteCount - ID3V1_BYTES, 0);
  if ((await file.readBytes(tagOffset, 3)).toString('latin1') === 'TAG') {
    await file.writeZeros(tagOffset + 3, file.byteCount);
  }
}

/** Turns every chunk that is not audio into padding. */
export async function sanitizeWav(file: BinaryFile): Promise<void> {
  let offset = RIFF_HEADER_BYTES;
  for (let index = 0; offset + CHUNK_HEADER_BYTES <= file.byteCount; index++) {
    if (index === MAX_CHUNK_COUNT) {
      throw new Error(`chunk count exceeds the limit of ${MAX_CHUNK_COUNT}`);
    }
    const header = await file.readBytes(offset, CHUNK_HEADER_BYTES);
    const endOffset = offset + CHUNK_HEADER_BYTES + header.readUInt32LE(4);
    assertWithin('chunk', endOffset, file.byteCount);
    if (!AUDIO_CHUNK_TYPES.includes(header.toString('latin1', 0, 4))) {
      await file.writeText(offset, 'JUNK');
      await file.writeZeros(offset + CHUNK_HEADER_BYTES, endOffset);
    }
    // Chunks start at even offsets.
    offset = endOffset + (endOffset % 2);
  }
}
