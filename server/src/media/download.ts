import { access } from 'node:fs/promises';
import type { Response } from 'express';
import type { Config } from '../config.js';
import { ApiError } from '../http/errors.js';
import { getMediaPath } from './paths.js';
import type { MediaMetadata } from './schemas.js';

const UNSATISFIABLE_RANGE = -1;

export async function sendMediaFile(
  config: Config,
  { ref, kind, byte_count }: MediaMetadata,
  response: Response,
): Promise<void> {
  if (response.req.range(byte_count) === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${byte_count}`);
    throw new ApiError(
      'range_not_satisfiable',
      `Range is outside the ${byte_count} bytes of the file`,
    );
  }
  const filePath = getMediaPath(config, ref);
  // A row without its file is a server fault. sendFile would report it as the client's, with the path.
  await access(filePath);

  // Other kinds get the type of their extension, which the upload checked against the bytes.
  if (kind === 'document') {
    response.attachment(ref).type('application/octet-stream');
  }
  // no-transform turns compression off, which keeps Content-Length and byte ranges valid.
  response.set('Cache-Control', 'no-store, no-transform');
  response.sendFile(filePath, { dotfiles: 'allow' });
}
