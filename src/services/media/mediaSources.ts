import type { ImageSourcePropType } from 'react-native';
import { CATALOG_ASSETS } from '../../catalog/assets.generated';
import { CATALOG_REF_PREFIX, isCatalogRef } from '../../domain/tasks';
import type { MediaSource } from '../../platform/adapters';

/** Returns undefined when the file is not on this phone. */
export function findMediaSource(ref: string): MediaSource | undefined {
  return isCatalogRef(ref)
    ? CATALOG_ASSETS[ref.slice(CATALOG_REF_PREFIX.length)]
    : undefined;
}

export function convertToImageSource(source: MediaSource): ImageSourcePropType {
  return typeof source === 'string' ? { uri: source } : source;
}
