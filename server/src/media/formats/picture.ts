import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_PICTURE_SIDE_PIXELS } from '../../limits.js';

/** Rewrites the picture upright and within the size limit. sharp writes no metadata. */
export async function sanitizePicture(filePath: string): Promise<void> {
  const picture = await sharp(await readFile(filePath), { failOn: 'error' })
    .autoOrient()
    .resize(MAX_PICTURE_SIDE_PIXELS, MAX_PICTURE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toBuffer();
  await writeFile(filePath, picture, { flush: true });
}
