import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { MEDIA_KIND_NAMES } from '../../domain/media/limits';
import { useMediaStatus } from '../../hooks/useMedia';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPendingUploads,
  selectUploadPercent,
} from '../../redux/selectors/media';
import { Banner } from '../Banner/Banner';

/** Shows the progress of the upload queue, or nothing when it is empty. */
export function UploadBanner(): ReactNode {
  const { media } = useServices();
  const uploads = useAppSelector(selectPendingUploads);
  const percent = useAppSelector(selectUploadPercent);
  const [firstUpload] = uploads;
  const { errorMessage } = useMediaStatus(firstUpload?.ref);
  if (!firstUpload) {
    return null;
  }
  const subject = formatCount(
    uploads.length,
    uploads.every(({ kind }) => kind === firstUpload.kind)
      ? MEDIA_KIND_NAMES[firstUpload.kind]
      : 'file',
  );
  return errorMessage ? (
    <Banner
      tone="warning"
      icon={CloudUpload}
      message={`${errorMessage} ${subject} left to upload.`}
      action={{ label: 'Try again', onPress: media.retryTransfers }}
    />
  ) : (
    <Banner icon={CloudUpload} message={`Uploading ${subject} · ${percent}%`} />
  );
}
