import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill/Pill';
import type { MediaKind } from '../../domain/types';
import type { UploadStatus } from '../../hooks/useUploadStatus';

const SUBJECTS: Record<MediaKind, string> = {
  picture: 'Picture',
  audio: 'Voice',
  video: 'Video',
  document: 'File',
};

export function UploadPill({
  upload: { kind, percent, isWaiting },
}: {
  upload: UploadStatus;
}): ReactNode {
  const progress = isWaiting ? 'waiting to upload' : `uploading · ${percent}%`;
  return (
    <Pill
      tone="warning"
      icon={CloudUpload}
      label={`${SUBJECTS[kind]} ${progress}`}
    />
  );
}
