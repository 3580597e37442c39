import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { describeAttachment } from '../../domain/media/attachments';
import type { Attachment } from '../../domain/types';
import { useMediaStatus } from '../../hooks/useMedia';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { useStyles } from './AttachmentView.styles';
import { usePictureSource } from './usePictureSource';

const KIND_ICONS = {
  picture: ImageIcon,
  audio: Play,
  video: Play,
  document: FileText,
};
const TRANSFER_LABELS = { upload: 'Uploading', download: 'Downloading' };

interface AttachmentSummaryProps {
  attachment: Attachment;
  trailing?: ReactNode;
}

/** A file's name and size, or the progress of its transfer. */
export function AttachmentSummary({
  attachment,
  trailing,
}: AttachmentSummaryProps): ReactNode {
  const styles = useStyles();
  const pictureSource = usePictureSource(attachment);
  const { transfer, percent, errorMessage } = useMediaStatus(attachment.ref);
  const activeTransfer = errorMessage ? null : transfer;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.tile}>
        {pictureSource ? (
          <Image source={pictureSource} style={styles.image} />
        ) : (
          <Icon icon={KIND_ICONS[attachment.kind]} color="onAction" size={24} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="smallLabel" numberOfLines={2}>
          {attachment.name}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {activeTransfer
            ? `${TRANSFER_LABELS[activeTransfer]} · ${percent}%`
            : describeAttachment(attachment)}
        </AppText>
      </View>
      {trailing}
      {activeTransfer && (
        <View style={[styles.progress, { width: `${percent}%` }]} />
      )}
    </View>
  );
}
