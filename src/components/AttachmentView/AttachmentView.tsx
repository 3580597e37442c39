import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { MEDIA_KIND_NAMES } from '../../domain/media/limits';
import type { Attachment } from '../../domain/types';
import { useAttachmentAction } from '../../hooks/useAttachmentAction';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { Touchable } from '../Touchable/Touchable';
import { AttachmentSummary } from './AttachmentSummary';
import { useStyles } from './AttachmentView.styles';
import { usePictureSource } from './usePictureSource';

interface AttachmentViewProps {
  attachment: Attachment;
  onLongPress?(): void;
}

/** Opens a document in the system's viewer, and any other file in the app's. */
export function AttachmentView({
  attachment,
  onLongPress,
}: AttachmentViewProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const pictureSource = usePictureSource(attachment);
  const openMutation = useAttachmentAction('openFile');

  function openAttachment(): void {
    if (attachment.kind !== 'document') {
      navigation.navigate('AttachmentViewer', { attachment });
    } else if (!openMutation.isPending) {
      openMutation.mutate(attachment);
    }
  }

  return (
    <>
      <Touchable
        aria-label={`Open ${MEDIA_KIND_NAMES[attachment.kind]} ${attachment.name}`}
        aria-busy={openMutation.isPending}
        onPress={openAttachment}
        onLongPress={onLongPress}
        style={[
          styles.container,
          attachment.kind === 'picture' && styles.picture,
        ]}
      >
        {pictureSource ? (
          <Image source={pictureSource} style={styles.image} />
        ) : (
          <AttachmentSummary attachment={attachment} />
        )}
      </Touchable>
      <ErrorBanner error={openMutation.error} onRetry={openAttachment} />
    </>
  );
}
