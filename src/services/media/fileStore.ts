import { generateId } from '../../domain/ids';
import { HOUR_MS } from '../../domain/time';
import type { MediaKind } from '../../domain/types';
import type { Unsubscribe } from '../../platform/adapters';
import type { PickedFile } from '../../platform/media';
import { selectReferencedRefs } from '../../redux/selectors/media';
import {
  addMediaFile,
  type MediaFile,
  removeMediaFiles,
} from '../../redux/slices/mediaFilesSlice';
import type { CoreServices } from '../coreServices';
import { createSerialTask } from '../serialTask';
import { prepareFile } from './prepareFile';

// A new file is kept this long without a reference, for a form that has no stored draft.
const IMPORT_GRACE_PERIOD_MS = HOUR_MS;

export interface CapturedMedia extends Pick<
  MediaFile,
  'ref' | 'kind' | 'byteCount' | 'durationSeconds'
> {
  /** The user's file name, with the extension of `ref`. */
  name: string;
}

/** Adds captured files to durable storage and deletes the files that nothing needs. */
export class FileStore {
  private readonly holders = new Set<{ ref: string }>();

  constructor(private readonly services: CoreServices) {}

  /** Protects a file from cleanup until the returned function is called. */
  holdFile(ref: string): Unsubscribe {
    const holder = { ref };
    this.holders.add(holder);
    return () => this.holders.delete(holder);
  }

  async importFile(
    pickedFile: PickedFile,
    kind: MediaKind,
  ): Promise<CapturedMedia> {
    const { adapters, store } = this.services;
    let releaseFile: Unsubscribe | undefined;
    try {
      const { uri, extension, ...details } = await prepareFile(
        adapters,
        pickedFile,
        kind,
      );
      const ref = `${generateId()}.${extension}`;
      releaseFile = this.holdFile(ref);
      await adapters.files.storeFile(uri, ref);
      store.dispatch(
        addMediaFile({
          ...details,
          ref,
          storedTime: adapters.clock.getTime(),
          isOnServer: false,
        }),
      );
      const baseName = pickedFile.name.replace(/\.[a-z0-9]{1,8}$/i, '');
      return { ...details, ref, name: `${baseName}.${extension}` };
    } finally {
      releaseFile?.();
      await adapters.files
        .deleteFile(pickedFile.uri)
        .catch(adapters.crashReporter.reportError);
    }
  }

  deleteUnusedFiles = createSerialTask(async () => {
    const { store } = this.services;
    const { files, crashReporter } = this.services.adapters;
    try {
      const records = Object.values(store.getState().mediaFiles);
      const storedNames = new Set(await files.listStoredNames());
      this.removeRecords(records, storedNames);
      for (const name of storedNames) {
        if (!store.getState().mediaFiles[name] && !this.isHeld(name)) {
          await files.deleteFile(files.getStoredUri(name));
        }
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  });

  private isHeld(ref: string): boolean {
    return (
      this.services.store.getState().session.identity !== null &&
      [...this.holders].some(holder => holder.ref === ref)
    );
  }

  /** Also removes a record whose file is missing, as after a restore from backup, so that it downloads again. */
  private removeRecords(records: MediaFile[], storedNames: Set<string>): void {
    const { adapters, store } = this.services;
    const referencedRefs = new Set(selectReferencedRefs(store.getState()));
    const cutoffTime = adapters.clock.getTime() - IMPORT_GRACE_PERIOD_MS;
    const isNeeded = ({ ref, isOnServer, storedTime }: MediaFile): boolean =>
      referencedRefs.has(ref) ||
      this.isHeld(ref) ||
      (!isOnServer && storedTime > cutoffTime);
    const refs = records
      .filter(record => !storedNames.has(record.ref) || !isNeeded(record))
      .map(record => record.ref);
    if (refs.length > 0) {
      store.dispatch(removeMediaFiles(refs));
    }
  }
}
