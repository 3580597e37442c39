import { assertWithin, type BinaryFile } from './binaryFile.js';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 20_000;
const MAX_CONTENT_BYTES = 1024 * 1024;

export interface Box {
  type: string;
  startOffset: number;
  contentOffset: number;
  endOffset: number;
}

/** Lists the children of `parent`, or the top-level boxes. */
export async function listBoxes(
  file: BinaryFile,
  parent?: Box,
): Promise<Box[]> {
  const boxes: Box[] = [];
  const maxOffset = parent?.endOffset ?? file.byteCount;
  let startOffset = parent?.contentOffset ?? 0;
  while (startOffset + HEADER_BYTES <= maxOffset) {
    const header = await file.readBytes(startOffset, LARGE_HEADER_BYTES);
    // A size of 1 means that a 64-bit size follows, and 0 that the box extends to the end.
    const isLarge = header.readUInt32BE(0) === 1;
    const size = isLarge
      ? Number(header.readBigUInt64BE(HEADER_BYTES))
      : header.readUInt32BE(0) || maxOffset - startOffset;
    const box = {
      type: header.toString('latin1', 4, HEADER_BYTES),
      startOffset,
      contentOffset:
        startOffset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES),
      endOffset: startOffset + size,
    };
    assertWithin('box header', box.contentOffset, box.endOffset);
    assertWithin('box', box.endOffset, maxOffset);
    boxes.push(box);
    if (boxes.length > MAX_BOX_COUNT) {
      throw new Error(`box count exceeds the limit of ${MAX_BOX_COUNT}`);
    }
    startOffset = box.endOffset;
  }
  return boxes;
}

/** Follows `types` down from `parent`. */
export async function findBox(
  file: BinaryFile,
  parent: Box,
  types: string[],
): Promise<Box | undefined> {
  let box: Box | undefined = parent;
  for (const type of types) {
    const children: Box[] = box ? await listBoxes(file, box) : [];
    box = children.find(child => child.type === type);
  }
  return box;
}

/** Returns the content of the descendant of `parent` at the path `types`. */
export async function readBox(
  file: BinaryFile,
  parent: Box,
  types: string[],
): Promise<Buffer> {
  const box = await findBox(file, parent, types);
  if (!box || box.endOffset - box.contentOffset > MAX_CONTENT_BYTES) {
    throw new Error(
      `box ${types.join('/')} is missing or exceeds ${MAX_CONTENT_BYTES} bytes`,
    );
  }
  return file.readBytes(box.contentOffset, box.endOffset - box.contentOffset);
}

/** Turns the box into padding of the same size, so that every offset in the file stays valid. */
export async function eraseBox(file: BinaryFile, box: Box): Promise<void> {
  await file.writeText(box.startOffset + 4, 'free');
  await file.writeZeros(box.contentOffset, box.endOffset);
}
