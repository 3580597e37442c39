import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { generateId } from '../../domain/ids';
import type { FileAdapter } from '../media';
import { convertToPath, convertToUri } from './fileUris';

// The system can purge the caches directory at any time.
const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

export function createTemporaryPath(extension: string): string {
  return `${CachesDirectoryPath}/${generateId()}.${extension}`;
}

function getStoredUri(name: string): string {
  return convertToUri(`${MEDIA_DIRECTORY}/${name}`);
}

async function deleteFile(uri: string): Promise<void> {
  if (await exists(convertToPath(uri))) {
    await unlink(convertToPath(uri));
  }
}

export const files: FileAdapter = {
  getStoredUri,
  deleteFile,
  listStoredNames: async () =>
    (await exists(MEDIA_DIRECTORY)) ? readdir(MEDIA_DIRECTORY) : [],
  async storeFile(uri, name) {
    await mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    // On iOS, moveFile fails when the destination exists.
    await deleteFile(getStoredUri(name));
    await moveFile(convertToPath(uri), `${MEDIA_DIRECTORY}/${name}`);
  },
  getByteCount: async uri => (await stat(convertToPath(uri))).size,
  // The library's `ascii` encoding is Latin-1, which keeps all 8 bits.
  readBinaryString: (uri, offset, length) =>
    read(convertToPath(uri), length, offset, 'ascii'),
  calculateSha256: uri => hash(convertToPath(uri), 'sha256'),
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
};
