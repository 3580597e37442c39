import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import sanitizeFileName from 'sanitize-filename';
import type { SharedFile, SharingAdapter } from '../sharing';

// On Android, react-native-share can expose no private directory other than the cache.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

async function deleteSharedCopy(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

async function shareFile({
  fileName,
  mimeType,
  source,
}: SharedFile): Promise<void> {
  // An Android app reads the copy after the dialog closes, so it stays until the next share.
  await deleteSharedCopy();
  await mkdir(SHARE_DIRECTORY);

  const safeName = sanitizeFileName(fileName, { replacement: '_' });
  const path = `${SHARE_DIRECTORY}/${safeName}`;
  if ('bytes' in source) {
    await writeFile(path, fromByteArray(source.bytes), 'base64');
  } else {
    // react-native-fs removes the file scheme but does not decode the path.
    await copyFile(decodeURIComponent(source.uri), path);
  }
  await Share.open({
    url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(safeName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const sharing: SharingAdapter = { shareFile, deleteSharedCopy };
