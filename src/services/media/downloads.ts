import { addMediaFile } from '../../redux/slices/mediaFilesSlice';
import type { AppStore } from '../../redux/store';
import { watchState } from '../../redux/watchState';
import { RequestError } from '../api/requestError';
import type { CoreServices } from '../coreServices';
import { assertFreeSpace } from './freeSpace';
import { sendTransferRequest } from './transferRequest';

/** Only a file whose checksum matches the server's reaches durable storage. */
export async function downloadFile(
  services: CoreServices,
  ref: string,
  signal: AbortSignal,
): Promise<void> {
  const { clock, files, transfer } = services.adapters;
  const metadata = await services.api.sendRequest(
    'get',
    '/media/{ref}/metadata',
    {
      path: { ref },
      signal,
    },
  );
  await assertFreeSpace(files, metadata.byte_count);
  const { status, uri } = await sendTransferRequest(
    services,
    { ref, path: `/media/${ref}`, byteCount: metadata.byte_count, signal },
    request => transfer.downloadFile(ref, request),
  );
  try {
    if ((await files.calculateSha256(uri)) !== metadata.sha256) {
      throw new RequestError(
        'transfer_failed',
        `response with status ${status} does not have sha256 ${metadata.sha256}`,
      );
    }
    await files.storeFile(uri, ref);
  } finally {
    await files.deleteFile(uri);
  }

  if (signal.aborted) {
    await files.deleteFile(files.getStoredUri(ref));
    return;
  }
  services.store.dispatch(
    addMediaFile({
      ref,
      kind: metadata.kind,
      byteCount: metadata.byte_count,
      durationSeconds: metadata.duration_seconds,
      storedTime: clock.getTime(),
      isOnServer: true,
    }),
  );
}

/** Resolves when the file is stored, and rejects when the next attempt to download it fails. */
export function waitForDownload(store: AppStore, ref: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = watchState(
      store,
      state => ({
        file: state.mediaFiles[ref],
        transfer: state.runtime.transfers[ref],
      }),
      ({ file, transfer }) => {
        if (file) {
          unsubscribe();
          resolve();
        } else if (transfer?.errorCode) {
          unsubscribe();
          reject(
            new RequestError(transfer.errorCode, `download of ${ref} failed`),
          );
        }
      },
    );
  });
}
