import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';
import { findCatalogCategory } from '../../catalog/catalogTasks';
import { PICTURE_COLORS, TILE_COLORS } from '../../constants/tokens';
import { isCatalogRef } from '../../domain/tasks';
import type { Task } from '../../domain/types';
import { useMediaSource } from '../../hooks/useMedia';
import { convertToImageSource } from '../../services/media/mediaSources';
import { useStyles } from './TaskPicture.styles';

interface TaskPictureProps {
  task: Pick<Task, 'image_ref' | 'category'>;
  /** The side of a square thumbnail. Without it, `style` gives the dimensions. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A picture on the tile color of its category. Its words are always next to it, so it has no label. */
export function TaskPicture({
  task,
  size,
  style,
}: TaskPictureProps): ReactNode {
  const styles = useStyles();
  const source = useMediaSource(task.image_ref);
  const backgroundColor =
    TILE_COLORS[findCatalogCategory(task.category ?? '')?.tile ?? 'green'];
  const isThumbnail = size !== undefined;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor },
        isThumbnail && { width: size, height: size, borderRadius: size / 4 },
        style,
      ]}
    >
      {source === undefined ? (
        <ImageIcon color={PICTURE_COLORS.action} size={28} />
      ) : (
        <Image
          source={convertToImageSource(source)}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          style={isCatalogRef(task.image_ref) ? styles.drawing : styles.photo}
        />
      )}
    </View>
  );
}
