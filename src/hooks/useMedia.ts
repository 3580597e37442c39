import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { isCatalogRef } from '../domain/tasks';
import type { MediaSource } from '../platform/adapters';
import { selectPendingUploads } from '../redux/selectors/media';
import type { RootState } from '../redux/store';
import { ERROR_MESSAGES } from '../services/api/errorMessages';
import { findMediaSource } from '../services/media/mediaSources';

type OptionalRef = string | null | undefined;

export interface MediaStatus {
  /** The transfer that is queued, running or waiting for a retry. */
  transfer: 'upload' | 'download' | null;
  /** From 0 to 100. */
  percent: number;
  /** Why the last attempt failed, as a sentence for a caregiver. */
  errorMessage: string | null;
  /** Known once a recording or a video is on this phone. */
  durationSeconds: number | null;
}

// Reads the real store, because the copy under SandboxProvider receives no downloads.
function useMediaState<Value>(selectValue: (state: RootState) => Value): Value {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () =>
    selectValue(store.getState()),
  );
}

/** Returns the local source of a ref, or undefined until the download that it starts has finished. */
export function useMediaSource(ref: OptionalRef): MediaSource | undefined {
  const services = useServices();
  useEffect(
    () =>
      ref && !isCatalogRef(ref) ? services.media.requestFile(ref) : undefined,
    [ref, services],
  );
  return useMediaState(() =>
    ref ? findMediaSource(services, ref) : undefined,
  );
}

/** Observes a ref without starting a download. */
export function useMediaStatus(ref: OptionalRef): MediaStatus {
  const file = useMediaState(state => state.mediaFiles[ref ?? '']);
  const progress = useMediaState(state => state.runtime.transfers[ref ?? '']);
  const isUploadPending = useMediaState(state =>
    selectPendingUploads(state).some(upload => upload.ref === ref),
  );
  const download = progress && !file ? 'download' : null;
  return {
    transfer: isUploadPending ? 'upload' : download,
    percent: progress?.percent ?? 0,
    errorMessage: progress?.errorCode
      ? ERROR_MESSAGES[progress.errorCode]
      : null,
    durationSeconds: file?.durationSeconds ?? null,
  };
}
