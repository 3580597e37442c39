import { MEGABYTE } from '../../constants/limits';
import type { FileAdapter } from '../../platform/media';
import { RequestError } from '../api/requestError';

// Media leaves this much free, so that completions can still be stored.
const RESERVED_BYTES = 20 * MEGABYTE;

export async function assertFreeSpace(
  files: FileAdapter,
  byteCount: number,
): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount < byteCount + RESERVED_BYTES) {
    throw new RequestError(
      'storage_full',
      `${freeByteCount} bytes are free, expected ${byteCount + RESERVED_BYTES}`,
    );
  }
}
