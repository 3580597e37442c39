import { shallowEqual } from 'react-redux';
import { listUploadRefs } from '../domain/media/references';
import type { MediaKind } from '../domain/types';
import { useAppSelector } from '../redux/hooks';
import {
  selectPendingUploads,
  selectUploadPercent,
} from '../redux/selectors/media';

export interface UploadStatus {
  /** The kind of the largest file. */
  kind: MediaKind;
  percent: number;
  /** True while a failed upload waits for its retry. */
  isWaiting: boolean;
}

/** Returns the progress of the queued files that `record` refers to, or null when there are none. */
export function useUploadStatus(record: unknown): UploadStatus | null {
  const refs = listUploadRefs(record);
  return useAppSelector(state => {
    const uploads = selectPendingUploads(state)
      .filter(({ ref }) => refs.includes(ref))
      .sort((first, second) => second.byteCount - first.byteCount);
    const [largestUpload] = uploads;
    return largestUpload
      ? {
          kind: largestUpload.kind,
          percent: selectUploadPercent(state, uploads),
          isWaiting: uploads.some(
            ({ ref }) => state.runtime.transfers[ref]?.errorCode,
          ),
        }
      : null;
  }, shallowEqual);
}
