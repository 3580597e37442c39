import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, unlink } from 'node:fs/promises';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import type { Config } from '../config.js';

const CHUNKS_PER_WRITE = 16;

/**
 * Calls `callback` with an empty file that has no name, so that the system frees it also when the
 * process is killed. It is on the media volume, because the system's temporary directory can be in memory.
 */
export async function runWithTemporaryFile<Result>(
  config: Config,
  callback: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(config.MEDIA_DIRECTORY, randomUUID());
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  const handle = await open(filePath, 'wx+');
  try {
    await unlink(filePath);
    return await callback(handle);
  } finally {
    await handle.close();
  }
}

/** Groups a socket's small chunks into fewer writes. Leaves the file position at 0. */
export async function writeChunks(
  handle: FileHandle,
  chunks: AsyncIterable<Buffer>,
): Promise<void> {
  let offset = 0;
  async function writeBatch(batch: Buffer[]): Promise<void> {
    const byteCount = sumBy(batch, chunk => chunk.length);
    const { bytesWritten } = await handle.writev(batch, offset);
    // A full disk can shorten a write without an error.
    if (bytesWritten < byteCount) {
      throw new Error(`wrote ${bytesWritten} bytes, expected ${byteCount}`);
    }
    offset += byteCount;
  }

  const pendingChunks = [];
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    if (pendingChunks.length === CHUNKS_PER_WRITE) {
      await writeBatch(pendingChunks.splice(0));
    }
  }
  await writeBatch(pendingChunks);
}
