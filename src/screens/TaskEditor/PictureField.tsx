import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { CaptureFeedback } from '../../components/CaptureFeedback/CaptureFeedback';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import type { Task } from '../../domain/types';
import { useMediaCapture } from '../../hooks/useMediaCapture';
import { useStyles } from './TaskEditorScreen.styles';

interface PictureFieldProps {
  picture: Pick<Task, 'image_ref' | 'category'>;
  error?: string;
  onChange(ref: string): void;
  onOpenSheet(): void;
}

export function PictureField({
  picture,
  error,
  onChange,
  onOpenSheet,
}: PictureFieldProps): ReactNode {
  const styles = useStyles();
  const capture = useMediaCapture(media => onChange(media.ref));

  return (
    <>
      <View style={styles.pictureRow}>
        <TaskPicture task={picture} style={styles.picture} />
        <View style={styles.pictureButtons}>
          <Button
            variant="secondary"
            icon={Camera}
            label="Take photo"
            isLoading={capture.isPending}
            onPress={() =>
              capture.captureMedia({ source: 'camera', kind: 'picture' })
            }
          />
          <Button
            variant="outline"
            icon={ImageIcon}
            label="Choose picture"
            onPress={onOpenSheet}
          />
        </View>
      </View>
      {error && <ErrorText message={error} />}
      <CaptureFeedback capture={capture} />
    </>
  );
}
