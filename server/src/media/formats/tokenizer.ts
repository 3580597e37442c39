import type { FileHandle } from 'node:fs/promises';
import { FileTokenizer } from 'strtok3';

/** file-type closes its tokenizer. This one leaves the handle open for its owner. */
class SharedHandleTokenizer extends FileTokenizer {
  constructor(handle: FileHandle, fileInfo: { path: string; size: number }) {
    super(handle, { fileInfo });
  }

  override async close(): Promise<void> {}
}

/** Returns the reader that file-type and music-metadata take. The extension of `ref` selects a parser. */
export async function createTokenizer(
  handle: FileHandle,
  ref: string,
): Promise<FileTokenizer> {
  const { size } = await handle.stat();
  return new SharedHandleTokenizer(handle, { path: ref, size });
}
