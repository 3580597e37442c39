import type {
  PickerAdapter,
  ResizerAdapter,
} from '../../../../src/platform/media';
import { createFileUri, getBlob } from './files';

const ACCEPTED_TYPES = {
  picture: 'image/*',
  audio: 'audio/*',
  video: 'video/*',
  document: '',
};

/** The browser's file chooser stands in for the camera, the photo library and the file picker. */
export const pickerAdapter: PickerAdapter = {
  pickFile: ({ kind }) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_TYPES[kind];
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: createFileUri(file), name: file.name } : null);
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};

/** Chromium cannot decode HEIC, which both phone platforms can. */
export const resizerAdapter: ResizerAdapter = {
  async resizePicture(uri, { maxSidePixels, format }) {
    const bitmap = await createImageBitmap(getBlob(uri));
    const scale = Math.min(
      maxSidePixels / Math.max(bitmap.width, bitmap.height),
      1,
    );
    const canvas = new OffscreenCanvas(
      Math.max(Math.round(bitmap.width * scale), 1),
      Math.max(Math.round(bitmap.height * scale), 1),
    );
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return createFileUri(
      await canvas.convertToBlob({
        type: format === 'png' ? 'image/png' : 'image/jpeg',
      }),
    );
  },
};
