import type { TransferRequest } from '../../platform/media';
import { setTransfer } from '../../redux/slices/runtimeSlice';
import { RequestError } from '../api/requestError';
import type { CoreServices } from '../coreServices';

const STALL_TIMEOUT_MS = 60_000;

interface TransferOptions {
  ref: string;
  /** The path and query of the URL. */
  path: string;
  byteCount: number;
  signal: AbortSignal;
}

/** Calls `send` with an authenticated request that reports progress and aborts when it stalls. */
export async function sendTransferRequest<Response>(
  { adapters, store, tokenStore }: CoreServices,
  { ref, path, byteCount, signal }: TransferOptions,
  send: (request: TransferRequest) => Promise<Response>,
): Promise<Response> {
  const token = await tokenStore.readToken();
  if (signal.aborted) {
    throw new RequestError('transfer_failed', 'transfer was canceled');
  }
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function handleProgress(transferredByteCount: number): void {
    clearTimeout(stallTimer);
    if (!controller.signal.aborted) {
      stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      const percent = Math.floor(
        Math.min(transferredByteCount / byteCount, 1) * 100,
      );
      store.dispatch(setTransfer({ ref, percent, errorCode: null }));
    }
  }

  signal.addEventListener('abort', abortRequest);
  handleProgress(0);
  try {
    return await send({
      url: adapters.server.url + path,
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (error) {
    throw new RequestError(
      controller.signal.aborted ? 'timeout' : 'unreachable',
      String(error),
    );
  } finally {
    clearTimeout(stallTimer);
  }
}
