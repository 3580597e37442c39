import { randomUUID } from 'node:crypto';
import { type FileHandle, mkdir, open, unlink } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config.js';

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
