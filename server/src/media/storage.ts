import { createHash } from 'node:crypto';
import { type FileHandle, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runTransactionOnce } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { getMediaPath } from './paths.js';
import { type MediaRow, reserveMedia, upsertMedia } from './queries.js';

const CHUNK_BYTES = 1024 * 1024;

/** Reads the file from its start. Each chunk overwrites the previous one, which keeps memory constant. */
async function* readChunks(handle: FileHandle): AsyncGenerator<Buffer> {
  const buffer = Buffer.alloc(CHUNK_BYTES);
  let offset = 0;
  while (true) {
    const { bytesRead } = await handle.read(buffer, 0, CHUNK_BYTES, offset);
    if (bytesRead === 0) {
      return;
    }
    yield buffer.subarray(0, bytesRead);
    offset += bytesRead;
  }
}

async function calculateSha256(handle: FileHandle): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of readChunks(handle)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

async function copyFile(handle: FileHandle, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, readChunks(handle), { flush: true });
}

/** The first upload of a ref wins. Its uploader may repeat it, which changes nothing. */
export async function storeMedia(
  { pool, config }: Services,
  upload: Omit<MediaRow, 'sha256'>,
  handle: FileHandle,
): Promise<MediaRow> {
  // The cleanup deletes the file of an unlocked row without a team, and so any interrupted copy.
  const pendingRow = { ...upload, team_id: null, sha256: '' };
  await upsertMedia(pool, pendingRow);
  return runTransactionOnce(pool, async database => {
    // The second upsert locks the row, also when the cleanup has deleted it since the first.
    if (await upsertMedia(database, pendingRow)) {
      const [sha256] = await Promise.all([
        calculateSha256(handle),
        copyFile(handle, getMediaPath(config, upload.ref)),
      ]);
      const row = { ...upload, sha256 };
      await upsertMedia(database, row);
      return row;
    }
    const [storedRow] = await reserveMedia(
      database,
      [upload.team_id],
      [upload.ref],
    );
    if (storedRow?.uploader_id !== upload.uploader_id) {
      throw new ApiError(
        'forbidden',
        `ref ${upload.ref} belongs to another upload`,
      );
    }
    return storedRow;
  });
}
