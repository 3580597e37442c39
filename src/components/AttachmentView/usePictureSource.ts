import type { ImageSourcePropType } from 'react-native';
import type { Attachment } from '../../domain/types';
import { useMediaSource } from '../../hooks/useMedia';
import { convertToImageSource } from '../../services/media/mediaSources';

/** Downloads a picture, which is small. Other kinds download only when they are opened. */
export function usePictureSource({
  kind,
  ref,
}: Attachment): ImageSourcePropType | undefined {
  const source = useMediaSource(kind === 'picture' ? ref : null);
  return source ? convertToImageSource(source) : undefined;
}
