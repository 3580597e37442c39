import type { Readable } from 'node:stream';
import type { Caller } from '../auth/callers.js';
import { ApiError } from '../http/errors.js';
import { MAX_MEDIA_BYTES, MAX_MEDIA_BYTES_PER_TEAM } from '../limits.js';
import type { Services } from '../services.js';
import { getUploaderId } from './access.js';
import { processFile } from './processing.js';
import { type MediaRow, sumTeamMediaBytes } from './queries.js';
import type { MediaKind, UploadQuery } from './schemas.js';
import { storeMedia } from './storage.js';
import { runWithTemporaryFile, writeChunks } from './temporaryFile.js';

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
  return runWithTemporaryFile(services.config, async handle => {
    await writeChunks(handle, readLimitedBody(body, query.kind));
    const { durationSeconds } = await processFile(handle, query);
    const upload = {
      ...query,
      uploader_id: getUploaderId(caller),
      byte_count: (await handle.stat()).size,
      duration_seconds: durationSeconds,
    };
    return storeMedia(services, upload, handle);
  });
}
