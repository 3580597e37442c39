import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type { TransferAdapter } from '../media';
import { convertToPath, convertToUri } from './fileUris';

const PROGRESS_OPTIONS = { interval: 250 };

async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const transfer: TransferAdapter = {
  async uploadFile(uri, { url, headers, signal, onProgress }) {
    const task = BlobUtil.fetch(
      'POST',
      url,
      {
        ...headers,
        'Content-Type': 'application/octet-stream',
        // Without this header, iOS reads the whole file into memory.
        'Transfer-Encoding': 'chunked',
      },
      BlobUtil.wrap(convertToPath(uri)),
    ).uploadProgress(PROGRESS_OPTIONS, onProgress);
    const response = await waitForResponse(task, signal);
    return { status: response.info().status, body: await response.text() };
  },

  async downloadFile(name, { url, headers, signal, onProgress }) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${name}.part`;
    const task = BlobUtil.config({ path })
      .fetch('GET', url, headers)
      .progress(PROGRESS_OPTIONS, onProgress);
    try {
      const response = await waitForResponse(task, signal);
      return { status: response.info().status, uri: convertToUri(path) };
    } catch (error) {
      await Promise.allSettled([BlobUtil.fs.unlink(path)]);
      throw error;
    }
  },
};
