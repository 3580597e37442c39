import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Attachment } from '../../domain/types';
import { IconButton } from '../IconButton/IconButton';
import { AttachmentSummary } from './AttachmentSummary';
import { useStyles } from './AttachmentView.styles';

interface DraftAttachmentProps {
  attachment: Attachment;
  onRemove(): void;
}

export function DraftAttachment({
  attachment,
  onRemove,
}: DraftAttachmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AttachmentSummary
        attachment={attachment}
        trailing={
          <IconButton
            variant="plain"
            icon={X}
            label={`Remove ${attachment.name}`}
            onPress={onRemove}
          />
        }
      />
    </View>
  );
}
