import { shallowEqual } from 'react-redux';
import { TABLE_NAMES } from '../../domain/localCopy';
import type { RootState } from '../../redux/store';

const FORMAT_VERSION = 1;

/**
 * Stored records by collection and id: synced rows, Outbox entries, failed entries, drafts, media
 * files' details, reports, and the small slices.
 */
export type Collections = Record<string, Record<string, unknown> | undefined>;

export function convertToCollections(state: RootState): Collections {
  const { localCopy, outbox, drafts, mediaFiles, reports, runtime, ...slices } =
    state;
  return {
    ...localCopy,
    outbox: outbox.queue,
    outbox_failures: outbox.failures,
    outbox_applied_moves: outbox.appliedMoves,
    drafts,
    media_files: mediaFiles,
    reports,
    slices,
    format: { version: FORMAT_VERSION },
  };
}

/** A complete `storedSlice` keeps its identity, so that it is not written again. */
function applyDefaults(storedSlice: object, defaults: object): object {
  const slice = { ...defaults, ...storedSlice };
  return shallowEqual(slice, storedSlice) ? storedSlice : slice;
}

/** Returns `initialState` with the stored records in it. A field that was not stored keeps its default. */
export function convertToState(
  collections: Collections,
  initialState: RootState,
): RootState {
  const version = collections.format?.version ?? FORMAT_VERSION;
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `stored format version ${version} is not the supported version ${FORMAT_VERSION}`,
    );
  }
  const slices = Object.entries(initialState).map(([name, defaults]) => [
    name,
    applyDefaults(collections.slices?.[name] ?? {}, defaults),
  ]);
  return {
    ...Object.fromEntries(slices),
    localCopy: Object.fromEntries(
      TABLE_NAMES.map(table => [table, collections[table] ?? {}]),
    ),
    outbox: {
      queue: collections.outbox ?? {},
      failures: collections.outbox_failures ?? {},
      appliedMoves: collections.outbox_applied_moves ?? {},
    },
    drafts: collections.drafts ?? {},
    mediaFiles: collections.media_files ?? {},
    reports: collections.reports ?? {},
  };
}
