import axios, {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import type {
  TransferAdapter,
  TransferRequest,
} from '../../../../src/platform/media';
import { readSwitches, subscribeToSwitches } from '../../phoneSwitches';
import { createFileUri, getBlob } from './files';

export function createTransferAdapter(
  phoneName: string,
  transport: AxiosAdapter,
): TransferAdapter {
  /** The offline switch also ends a request that is in progress. */
  async function sendRequest(
    { url, headers, signal }: TransferRequest,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    signal.addEventListener('abort', () => controller.abort());
    const unsubscribe = subscribeToSwitches(
      phoneName,
      () => readSwitches(phoneName).isOffline && controller.abort(),
    );
    try {
      return await axios.request({
        ...config,
        url,
        headers,
        adapter: transport,
        signal: controller.signal,
      });
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        return error.response;
      }
      throw error;
    } finally {
      unsubscribe();
    }
  }

  return {
    async uploadFile(uri, request) {
      const { status, data } = await sendRequest(request, {
        method: 'post',
        data: getBlob(uri),
        responseType: 'text',
        onUploadProgress: ({ loaded }) => request.onProgress(loaded),
      });
      return { status, body: data };
    },
    async downloadFile(_name, request) {
      const { status, data } = await sendRequest(request, {
        responseType: 'blob',
        onDownloadProgress: ({ loaded }) => request.onProgress(loaded),
      });
      return {
        status,
        uri: createFileUri(new Blob([data], { type: data.type })),
      };
    },
  };
}
