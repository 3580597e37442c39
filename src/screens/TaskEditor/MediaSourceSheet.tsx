import type { LucideIcon } from 'lucide-react-native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { CaptureFeedback } from '../../components/CaptureFeedback/CaptureFeedback';
import { ListRow } from '../../components/ListRow/ListRow';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { MEDIA_KIND_NAMES } from '../../domain/media/limits';
import { useMediaCapture } from '../../hooks/useMediaCapture';
import type { PickRequest } from '../../platform/media';

const PICK_REQUESTS: PickRequest[] = [
  { kind: 'picture', source: 'library' },
  { kind: 'picture', source: 'files' },
  { kind: 'audio', source: 'files' },
  { kind: 'video', source: 'camera' },
  { kind: 'video', source: 'library' },
  { kind: 'video', source: 'files' },
];

const SOURCE_ROWS: Record<
  PickRequest['source'],
  { icon: LucideIcon; title: string }
> = {
  camera: { icon: Video, title: 'Record a video' },
  library: { icon: Images, title: 'Photo library' },
  files: { icon: FolderOpen, title: 'Files' },
};

interface MediaSourceSheetProps {
  title: string;
  kind: 'picture' | 'audio' | 'video';
  onChange(ref: string): void;
  /** Absent when there is nothing to remove. */
  onRemove?(): void;
  onClose(): void;
  /** Shown above the system pickers. */
  children?: ReactNode;
}

/** Stays open under a system picker and after a refused file, and closes on a valid one. */
export function MediaSourceSheet({
  title,
  kind,
  onChange,
  onRemove,
  onClose,
  children,
}: MediaSourceSheetProps): ReactNode {
  const capture = useMediaCapture(media => {
    onChange(media.ref);
    onClose();
  });
  return (
    <BottomSheet title={title} onClose={onClose}>
      <CaptureFeedback capture={capture} />
      {capture.isPending ? (
        <LoadingState label={`Getting the ${MEDIA_KIND_NAMES[kind]}…`} />
      ) : (
        <>
          {children}
          {PICK_REQUESTS.filter(request => request.kind === kind).map(
            request => (
              <ListRow
                key={request.source}
                {...SOURCE_ROWS[request.source]}
                onPress={() => capture.captureMedia(request)}
              />
            ),
          )}
          {onRemove && (
            <ListRow
              isDestructive
              icon={Trash2}
              title={`Remove ${MEDIA_KIND_NAMES[kind]}`}
              trailing={false}
              onPress={() => {
                onRemove();
                onClose();
              }}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
