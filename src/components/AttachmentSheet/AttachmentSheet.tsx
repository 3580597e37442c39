import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { truncateFileName } from '../../domain/media/attachments';
import { describeSizeLimit } from '../../domain/media/limits';
import type { Attachment } from '../../domain/types';
import { useMediaCapture } from '../../hooks/useMediaCapture';
import type { PickRequest } from '../../platform/media';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { CaptureFeedback } from '../CaptureFeedback/CaptureFeedback';
import { ListRow } from '../ListRow/ListRow';
import { LoadingState } from '../LoadingState/LoadingState';

interface SourceOption {
  title: string;
  description?: string;
  icon: LucideIcon;
  request: PickRequest;
}

const SOURCE_OPTIONS: SourceOption[] = [
  {
    title: 'Take a photo',
    icon: Camera,
    request: { source: 'camera', kind: 'picture' },
  },
  {
    title: 'Choose a photo',
    icon: Images,
    request: { source: 'library', kind: 'picture' },
  },
  {
    title: 'Record a video',
    icon: Video,
    request: { source: 'camera', kind: 'video' },
  },
  {
    title: 'Choose a video',
    icon: Film,
    request: { source: 'library', kind: 'video' },
  },
  {
    title: 'Choose a document',
    description: describeSizeLimit('document'),
    icon: FileText,
    request: { source: 'files', kind: 'document' },
  },
];

interface AttachmentSheetProps {
  onAttach(attachment: Attachment): void;
  onClose(): void;
}

export function AttachmentSheet({
  onAttach,
  onClose,
}: AttachmentSheetProps): ReactNode {
  const capture = useMediaCapture(
    ({ ref, kind, name, byteCount, durationSeconds }) => {
      onAttach({
        ref,
        kind,
        name: truncateFileName(name),
        byte_count: byteCount,
        duration_seconds: durationSeconds,
      });
      onClose();
    },
  );
  return (
    <BottomSheet title="Attach a file" onClose={onClose}>
      <CaptureFeedback capture={capture} />
      {capture.isPending ? (
        <LoadingState label="Getting the file ready…" />
      ) : (
        SOURCE_OPTIONS.map(({ request, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => capture.captureMedia(request)}
          />
        ))
      )}
    </BottomSheet>
  );
}
