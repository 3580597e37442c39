import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, del, entries, set } from 'idb-keyval';
import type { FileAdapter } from '../../../../src/platform/media';
import { readSwitches } from '../../phoneSwitches';

// A file's URI is an object URL. Durable storage is IndexedDB.
const blobsByUri = new Map<string, Blob>();

export function createFileUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`file ${uri} does not exist`);
  }
  return blob;
}

export interface BrowserFileAdapter extends FileAdapter {
  /** Must resolve before the app starts, because getStoredUri is synchronous. */
  loadStoredFiles(): Promise<void>;
}

export function createFileAdapter(phoneName: string): BrowserFileAdapter {
  const database = createStore(`steplark-${phoneName}-files`, 'files');
  const storedUris = new Map<string, string>();
  return {
    async loadStoredFiles() {
      for (const [name, blob] of await entries<string, Blob>(database)) {
        storedUris.set(name, createFileUri(blob));
      }
    },
    getStoredUri: name => storedUris.get(name) ?? 'about:blank',
    listStoredNames: async () => [...storedUris.keys()],
    async storeFile(uri, name) {
      await set(name, getBlob(uri), database);
      storedUris.set(name, createFileUri(getBlob(uri)));
    },
    async deleteFile(uri) {
      URL.revokeObjectURL(uri);
      blobsByUri.delete(uri);
      for (const [name, storedUri] of storedUris) {
        if (storedUri === uri) {
          storedUris.delete(name);
          await del(name, database);
        }
      }
    },
    getByteCount: async uri => getBlob(uri).size,
    async readBinaryString(uri, offset, length) {
      const buffer = await getBlob(uri)
        .slice(offset, offset + length)
        .arrayBuffer();
      return Array.from(new Uint8Array(buffer), byte =>
        String.fromCharCode(byte),
      ).join('');
    },
    calculateSha256: async uri =>
      bytesToHex(sha256(new Uint8Array(await getBlob(uri).arrayBuffer()))),
    getFreeByteCount: async () =>
      readSwitches(phoneName).isStorageFull ? 0 : Infinity,
  };
}
