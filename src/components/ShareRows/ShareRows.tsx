import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { MEDIA_KIND_NAMES } from '../../domain/media/limits';
import type { Attachment } from '../../domain/types';
import { useAttachmentAction } from '../../hooks/useAttachmentAction';
import { useMediaStatus } from '../../hooks/useMedia';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { ListRow } from '../ListRow/ListRow';

interface ShareRowsProps {
  text: string;
  attachment: Attachment | null;
  /** Called after the share dialog has closed. */
  onShared(): void;
}

/** The rows of a sheet that share a text and a file. */
export function ShareRows({
  text,
  attachment,
  onShared,
}: ShareRowsProps): ReactNode {
  const { sharing } = useServices().adapters;
  const { percent, transfer } = useMediaStatus(attachment?.ref);
  const fileMutation = useAttachmentAction('shareFile');
  const textMutation = useMutation({
    mutationFn: () => sharing.shareText(text),
    onSuccess: onShared,
  });
  const isPending = fileMutation.isPending || textMutation.isPending;
  return (
    <>
      <ErrorBanner error={fileMutation.error ?? textMutation.error} />
      {text !== '' && (
        <ListRow
          icon={Share}
          title="Share the text"
          disabled={isPending}
          onPress={() => textMutation.mutate()}
        />
      )}
      {attachment && (
        <ListRow
          icon={FileUp}
          title={`Share the ${MEDIA_KIND_NAMES[attachment.kind]}`}
          description={
            isPending && transfer === 'download'
              ? `Downloading · ${percent}%`
              : attachment.name
          }
          disabled={isPending}
          onPress={() =>
            fileMutation.mutate(attachment, { onSuccess: onShared })
          }
        />
      )}
    </>
  );
}
