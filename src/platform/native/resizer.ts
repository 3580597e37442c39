import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { ResizerAdapter } from '../media';

const JPEG_QUALITY = 90;
// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export const resizer: ResizerAdapter = {
  async resizePicture(uri, { maxSidePixels, format }) {
    const picture = await ImageResizer.createResizedImage(
      uri,
      maxSidePixels,
      maxSidePixels,
      format === 'png' ? 'PNG' : 'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      null,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return picture.uri;
  },
};
