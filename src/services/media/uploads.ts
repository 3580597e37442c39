import type { ApiSchemas, OutboxEntry } from '../../domain/types';
import {
  listEntryRefs,
  selectPendingUploads,
} from '../../redux/selectors/media';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { setIsOnServer } from '../../redux/slices/mediaFilesSlice';
import { rejectEntries } from '../../redux/slices/outboxSlice';
import { RequestError } from '../api/requestError';
import type { CoreServices } from '../coreServices';
import { sendTransferRequest } from './transferRequest';

type UploadResponse = Partial<
  ApiSchemas['MediaMetadata'] & ApiSchemas['ErrorResponse']
>;

/** The errors that a retry cannot end. */
const REFUSAL_CODES: ApiSchemas['ErrorCode'][] = [
  'audio_too_large',
  'audio_too_long',
  'document_too_large',
  'forbidden',
  'media_invalid',
  'media_quota_exceeded',
  'picture_too_large',
  'video_too_large',
  'video_too_long',
];

function parseResponse(body: string): UploadResponse {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    // A proxy or a captive portal answers without JSON.
    return {};
  }
}

/** Sends a file of the upload queue. A refusal fails the entries that refer to the file. */
export async function uploadFile(
  services: CoreServices,
  ref: string,
  signal: AbortSignal,
): Promise<void> {
  const { store } = services;
  const { files, transfer } = services.adapters;
  const upload = selectPendingUploads(store.getState()).find(
    file => file.ref === ref,
  );
  if (!upload) {
    return;
  }
  const path = `/media?ref=${ref}&team_id=${upload.teamId}&kind=${upload.kind}`;
  const { status, body } = await sendTransferRequest(
    services,
    { ref, path, byteCount: upload.byteCount, signal },
    request => transfer.uploadFile(files.getStoredUri(ref), request),
  );

  const { ref: storedRef, error } = parseResponse(body);
  if (storedRef === ref) {
    store.dispatch(setIsOnServer({ refs: [ref], isOnServer: true }));
  } else if (error && REFUSAL_CODES.includes(error.code)) {
    const entries = selectUnsentEntries(store.getState()).filter(entry =>
      listEntryRefs(entry).includes(ref),
    );
    store.dispatch(rejectEntries({ entries, cause: error.code }));
  } else {
    throw new RequestError(
      error?.code ?? 'unexpected_response',
      `POST /media returned ${status}`,
    );
  }
}

/** Makes the server keep the files of `entries`, and queues those that it has deleted for upload. */
export async function reserveFiles(
  { api, store }: CoreServices,
  entries: OutboxEntry[],
  signal?: AbortSignal,
): Promise<void> {
  const refs = [...new Set(entries.flatMap(listEntryRefs))];
  if (refs.length > 0) {
    const { missing_refs } = await api.sendRequest(
      'post',
      '/media/reservations',
      {
        body: { refs },
        signal,
      },
    );
    store.dispatch(setIsOnServer({ refs: missing_refs, isOnServer: false }));
  }
}
