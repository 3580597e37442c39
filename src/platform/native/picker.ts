import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import sanitizeFileName from 'sanitize-filename';
import {
  MAX_MEDIA_SECONDS,
  MAX_PICTURE_SIDE_PIXELS,
} from '../../constants/limits';
import type { MediaKind } from '../../domain/types';
import { UserError } from '../../services/api/errorMessages';
import type { PickedFile, PickerAdapter } from '../media';

const FILE_TYPES = {
  picture: types.images,
  audio: types.audio,
  video: types.video,
  document: types.allFiles,
};
const MEDIA_TYPES = { picture: 'photo', video: 'video' } as const;
const DEFAULT_FILE_NAME = 'File';
const UNREADABLE_FILE_MESSAGE =
  "Steplark couldn't get that file. Check that it is on this phone and that there is free storage space.";

function convertResponse({
  didCancel,
  errorCode,
  assets,
}: ImagePickerResponse): PickedFile | null {
  if (didCancel) {
    return null;
  }
  if (errorCode === 'camera_unavailable') {
    throw new UserError(
      "This phone's camera isn't available. Choose a file instead.",
    );
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new UserError(UNREADABLE_FILE_MESSAGE);
  }
  return { uri: asset.uri, name: asset.fileName ?? DEFAULT_FILE_NAME };
}

function openCamera(kind: 'picture' | 'video'): Promise<ImagePickerResponse> {
  return launchCamera({
    mediaType: MEDIA_TYPES[kind],
    // A full-resolution photo can exceed the size limit.
    maxWidth: MAX_PICTURE_SIDE_PIXELS * 2,
    maxHeight: MAX_PICTURE_SIDE_PIXELS * 2,
    durationLimit: MAX_MEDIA_SECONDS.video,
    // Two minutes at `high` can exceed the size limit, but Android's only other level is for MMS.
    videoQuality: Platform.OS === 'ios' ? 'medium' : 'high',
  });
}

async function pickDocument(kind: MediaKind): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: FILE_TYPES[kind] });
    const name = file.name ?? DEFAULT_FILE_NAME;
    // Android returns a content URI, which the app cannot move.
    const [copy] = await keepLocalCopy({
      files: [
        {
          uri: file.uri,
          fileName: sanitizeFileName(name) || DEFAULT_FILE_NAME,
        },
      ],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new UserError(UNREADABLE_FILE_MESSAGE);
    }
    return { uri: copy.localUri, name };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const picker: PickerAdapter = {
  async pickFile({ source, kind }) {
    switch (source) {
      case 'files':
        return pickDocument(kind);
      case 'camera':
        return convertResponse(await openCamera(kind));
      case 'library':
        return convertResponse(
          await launchImageLibrary({
            mediaType: MEDIA_TYPES[kind],
            // iOS converts HEVC to H.264, which every Android phone can play.
            assetRepresentationMode: 'compatible',
          }),
        );
    }
  },
};
