import type { ImageSourcePropType } from 'react-native';
import { findCatalogAsset } from '../../catalog/assets.generated';
import { CATALOG_REF_PREFIX, isCatalogRef } from '../../domain/tasks';
import type { MediaSource } from '../../platform/adapters';
import type { CoreServices } from '../coreServices';

/** Returns undefined when the file is not on this phone. */
export function findMediaSource(
  { store, adapters }: CoreServices,
  ref: string,
): MediaSource | undefined {
  if (isCatalogRef(ref)) {
    return findCatalogAsset(ref.slice(CATALOG_REF_PREFIX.length));
  }
  return store.getState().mediaFiles[ref] && adapters.files.getStoredUri(ref);
}

export function convertToImageSource(source: MediaSource): ImageSourcePropType {
  return typeof source === 'string' ? { uri: source } : source;
}
