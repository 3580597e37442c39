import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import sanitizeFileName from 'sanitize-filename';
import type { SharedFile, SharingAdapter } from '../sharing';
import { convertToPath, convertToUri } from './fileUris';

// On Android, react-native-share can expose no private directory other than the cache.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

async function deleteSharedCopy(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

/** Returns the URL of a copy that has the file's name. */
async function createSharedCopy({
  fileName,
  source,
}: SharedFile): Promise<string> {
  // An Android app reads the copy after the dialog closes, so it stays until the next share.
  await deleteSharedCopy();
  await mkdir(SHARE_DIRECTORY);

  const safeName = sanitizeFileName(fileName, { replacement: '_' });
  const path = `${SHARE_DIRECTORY}/${safeName}`;
  if ('bytes' in source) {
    await writeFile(path, fromByteArray(source.bytes), 'base64');
  } else {
    await copyFile(convertToPath(source.uri), path);
  }
  return convertToUri(path);
}

async function openShareDialog(
  content: { message: string } | { url: string; type: string },
): Promise<void> {
  await Share.open({ ...content, failOnCancel: false });
}

async function shareFile(file: SharedFile): Promise<void> {
  await openShareDialog({
    url: await createSharedCopy(file),
    type: file.mimeType,
  });
}

async function openFile(file: SharedFile): Promise<void> {
  const uri = await createSharedCopy(file);
  try {
    await viewDocument({ uri, mimeType: file.mimeType });
  } catch (error) {
    if (
      !isErrorWithCode(error) ||
      error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE
    ) {
      throw error;
    }
    await openShareDialog({ url: uri, type: file.mimeType });
  }
}

export const sharing: SharingAdapter = {
  shareFile,
  shareText: message => openShareDialog({ message }),
  openFile,
  deleteSharedCopy,
};
