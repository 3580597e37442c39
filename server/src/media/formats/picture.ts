import type { FileHandle } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { MAX_PICTURE_SIDE_PIXELS } from '../../limits.js';

/** Rewrites the picture upright and within the size limit. sharp writes no metadata. */
export async function sanitizePicture(handle: FileHandle): Promise<void> {
  const stream = handle.createReadStream({ start: 0, autoClose: false });
  const picture = await sharp(await buffer(stream), { failOn: 'error' })
    .autoOrient()
    .resize(MAX_PICTURE_SIDE_PIXELS, MAX_PICTURE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  await handle.truncate(0);
  await handle.write(picture, 0, picture.length, 0);
}
