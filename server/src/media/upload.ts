import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Caller } from '../auth/callers.js';
import { runTransactionOnce } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { MAX_MEDIA_BYTES, MAX_MEDIA_BYTES_PER_TEAM } from '../limits.js';
import type { Services } from '../services.js';
import { getUploaderId } from './access.js';
import { getIncomingDirectory, getMediaPath } from './paths.js';
import { processFile } from './processing.js';
import {
  insertMedia,
  type MediaRow,
  reserveMedia,
  sumTeamMediaBytes,
} from './queries.js';
import type { MediaKind, UploadQuery } from './schemas.js';

/** A chunked request has no Content-Length, so the bytes are counted as they arrive. */
async function* readLimitedBody(
  body: Readable,
  kind: MediaKind,
): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    // Destroying the request would close the socket before the error response is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      byteCount += chunk.length;
      if (byteCount > MAX_MEDIA_BYTES[kind]) {
        break;
      }
      yield chunk;
    }
  } catch {
    throw new ApiError(
      'invalid_request',
      `body was aborted after ${byteCount} bytes`,
    );
  }
  if (byteCount > MAX_MEDIA_BYTES[kind]) {
    body.resume();
    throw new ApiError(
      `${kind}_too_large`,
      `body exceeds the ${kind} limit of ${MAX_MEDIA_BYTES[kind]} bytes`,
    );
  }
  if (byteCount === 0) {
    throw new ApiError('media_invalid', 'body is empty');
  }
}

async function calculateSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** The first upload of a ref wins. Its uploader may repeat it, which changes nothing. */
function commitUpload(
  { pool, config }: Services,
  row: MediaRow,
  incomingPath: string,
): Promise<MediaRow> {
  return runTransactionOnce(pool, async database => {
    if (await insertMedia(database, row)) {
      const mediaPath = getMediaPath(config, row.ref);
      await mkdir(path.dirname(mediaPath), { recursive: true });
      await rename(incomingPath, mediaPath);
      return row;
    }
    const [storedRow] = await reserveMedia(database, [row.team_id], [row.ref]);
    if (storedRow?.uploader_id !== row.uploader_id) {
      throw new ApiError(
        'forbidden',
        `ref ${row.ref} belongs to another upload`,
      );
    }
    return storedRow;
  });
}

async function assertMediaQuota(
  { pool }: Services,
  { team_id, ref }: UploadQuery,
): Promise<void> {
  if (
    (await sumTeamMediaBytes(pool, team_id, ref)) >= MAX_MEDIA_BYTES_PER_TEAM
  ) {
    throw new ApiError(
      'media_quota_exceeded',
      `team has reached the limit of ${MAX_MEDIA_BYTES_PER_TEAM} bytes of media`,
    );
  }
}

export async function receiveUpload(
  services: Services,
  caller: Caller,
  query: UploadQuery,
  body: Readable,
): Promise<MediaRow> {
  await assertMediaQuota(services, query);
  const directory = getIncomingDirectory(services.config);
  const filePath = path.join(directory, randomUUID() + path.extname(query.ref));
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(filePath, readLimitedBody(body, query.kind), {
      flush: true,
    });
    const { durationSeconds } = await processFile(filePath, query.kind);
    const row = {
      ...query,
      uploader_id: getUploaderId(caller),
      byte_count: (await stat(filePath)).size,
      sha256: await calculateSha256(filePath),
      duration_seconds: durationSeconds,
    };
    return await commitUpload(services, row, filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
