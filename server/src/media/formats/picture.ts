import type { FileHandle } from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_PICTURE_SIDE_PIXELS } from '../../limits.js';

/** Rewrites the picture upright and within the size limit. sharp writes no metadata. */
export async function sanitizePicture(handle: FileHandle): Promise<void> {
  const bytes = Buffer.alloc((await handle.stat()).size);
  // A read at an offset leaves the file position at 0, where writeFile starts.
  await handle.read(bytes, 0, bytes.length, 0);
  const picture = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_PICTURE_SIDE_PIXELS, MAX_PICTURE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  await handle.truncate(0);
  await handle.writeFile(picture);
}
