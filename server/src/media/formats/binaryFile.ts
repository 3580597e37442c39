import type { FileHandle } from 'node:fs/promises';

const ZERO_BLOCK = Buffer.alloc(64 * 1024);

/** Random access to a file that can be too large to hold in memory. */
export interface BinaryFile {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Buffer>;
  writeText(offset: number, text: string): Promise<void>;
  writeZeros(startOffset: number, endOffset: number): Promise<void>;
}

export async function editFile(
  handle: FileHandle,
  edit: (file: BinaryFile) => Promise<void>,
): Promise<void> {
  const { size: byteCount } = await handle.stat();
  await edit({
    byteCount,
    async readBytes(offset, length) {
      const buffer = Buffer.alloc(length);
      const { bytesRead } = await handle.read(buffer, 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    async writeText(offset, text) {
      await handle.write(text, offset);
    },
    async writeZeros(startOffset, endOffset) {
      assertWithin('metadata', endOffset, byteCount);
      for (
        let offset = startOffset;
        offset < endOffset;
        offset += ZERO_BLOCK.length
      ) {
        const length = Math.min(ZERO_BLOCK.length, endOffset - offset);
        await handle.write(ZERO_BLOCK, 0, length, offset);
      }
    },
  });
}

export function assertWithin(
  partName: string,
  endOffset: number,
  maxOffset: number,
): void {
  if (endOffset > maxOffset) {
    throw new Error(
      `file is truncated: ${partName} ends at byte ${endOffset} of ${maxOffset}`,
    );
  }
}
