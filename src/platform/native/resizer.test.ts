import ImageResizer from '@bam.tech/react-native-image-resizer';
import { resizer } from './resizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///resized.jpg' })),
}));

test('HEIC becomes a JPEG without metadata that is never enlarged', async () => {
  await resizer.resizePicture('file:///a.heic', {
    maxSidePixels: 1080,
    format: 'jpg',
  });

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    1080,
    1080,
    'JPEG',
    90,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});
