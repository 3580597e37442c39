import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { PICTURE_COLORS } from '../../constants/tokens';
import type { Task } from '../../domain/types';
import { useIsPlaying } from '../../hooks/useIsPlaying';
import { TaskPicture } from '../TaskPicture/TaskPicture';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './SpeakingPicture.styles';

interface SpeakingPictureProps {
  task: Pick<Task, 'image_ref' | 'category'>;
  label: string;
  /** Read by a screen reader after the label. */
  valueText?: string;
  /** The badge shows when this clip is playing. */
  clipId: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function SpeakingPicture({
  task,
  label,
  valueText,
  clipId,
  style,
  onPress,
  children,
}: SpeakingPictureProps): ReactNode {
  const styles = useStyles();
  const isPlaying = useIsPlaying(clipId);
  return (
    <Touchable
      aria-label={`Listen: ${label}`}
      accessibilityValue={{ text: valueText }}
      changesLayout={false}
      onPress={onPress}
      style={style}
    >
      <TaskPicture task={task} style={styles.picture} />
      {children}
      <View
        aria-hidden
        style={[styles.badge, isPlaying && styles.playingBadge]}
      >
        {isPlaying ? (
          <AudioLines color={PICTURE_COLORS.onAction} size={26} />
        ) : (
          <Volume2 color={PICTURE_COLORS.action} size={26} />
        )}
      </View>
    </Touchable>
  );
}
