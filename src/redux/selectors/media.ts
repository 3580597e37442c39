import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { listUploadRefs, MEDIA_TABLES } from '../../domain/media/references';
import { filterSendableEntries } from '../../domain/media/uploadDependencies';
import type { OutboxEntry } from '../../domain/types';
import type { MediaFile } from '../slices/mediaFilesSlice';
import type { RootState } from '../store';
import { selectPersonRows } from './day';
import { selectUnsentEntries } from './outbox';
import { selectRow } from './rows';
import { selectPhoneUsers } from './session';

export interface PendingUpload extends MediaFile {
  teamId: string;
}

const listCachedRefs = weakMapMemoize(listUploadRefs);

export function listEntryRefs(entry: OutboxEntry): string[] {
  return MEDIA_TABLES.includes(entry.table)
    ? listCachedRefs(entry.payload)
    : [];
}

/** The upload queue: the files of unsent entries that the server does not have. */
export const selectPendingUploads = createSelector(
  [selectUnsentEntries, (state: RootState) => state.mediaFiles],
  (entries, files): PendingUpload[] => {
    const uploadsByRef = new Map<string, PendingUpload>();
    for (const entry of entries) {
      for (const ref of listEntryRefs(entry)) {
        const file = files[ref];
        if (file && !file.isOnServer) {
          uploadsByRef.set(ref, { ...file, teamId: entry.team_id });
        }
      }
    }
    return [...uploadsByRef.values()];
  },
);

export const selectSendableEntries = createSelector(
  [selectUnsentEntries, selectPendingUploads],
  (entries, uploads) =>
    filterSendableEntries(
      entries,
      uploads.map(upload => upload.ref),
    ),
);

/** Returns the refs in the lists of the people who use this phone. */
export function selectRequiredRefs(state: RootState): string[] {
  return selectPhoneUsers(state)
    .flatMap(consumer => selectPersonRows(state, consumer).items)
    .flatMap(item => listCachedRefs(selectRow(state, 'tasks', item.task_id)));
}

/** Returns the refs in rows, drafts, Outbox entries and failed entries. */
export function selectReferencedRefs({
  localCopy,
  drafts,
  outbox,
}: RootState): string[] {
  const rows = MEDIA_TABLES.flatMap(table => Object.values(localCopy[table]));
  const entries = [
    ...Object.values(outbox.queue),
    ...Object.values(outbox.failures),
  ];
  return [
    ...[...rows, ...Object.values(drafts)].flatMap(record =>
      listCachedRefs(record),
    ),
    ...entries.flatMap(({ entry }) => listEntryRefs(entry)),
  ];
}

export function selectIsStorageFull(state: RootState): boolean {
  return Object.values(state.runtime.transfers).some(
    transfer => transfer.errorCode === 'storage_full',
  );
}

/** Returns the share of the bytes of `uploads` that has been sent, from 0 to 100. */
export function selectUploadPercent(
  state: RootState,
  uploads = selectPendingUploads(state),
): number {
  let totalBytes = 0;
  let weightedPercent = 0;
  for (const { ref, byteCount } of uploads) {
    totalBytes += byteCount;
    weightedPercent += byteCount * (state.runtime.transfers[ref]?.percent ?? 0);
  }
  return Math.floor(weightedPercent / Math.max(totalBytes, 1));
}
