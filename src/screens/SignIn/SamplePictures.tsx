import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card/Card';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { useTheme } from '../../context/ThemeContext';
import { getCatalogEntry } from '../../domain/library';
import { useContentLayout, useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useStyles } from './SamplePictures.styles';

const MAX_TEXT_SCALE = 1.5;
const COMPACT_WIDTH = 190;
const PANE_WIDTH_RATIO = 0.4;

function SamplePicture({
  taskKey,
  size,
  style,
}: {
  taskKey: string;
  size: number;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.frame, style]}>
      <TaskPicture
        task={getCatalogEntry(taskKey)}
        style={{ width: size, height: size }}
      />
    </Card>
  );
}

export function SamplePictures(): ReactNode {
  const styles = useStyles();
  const { isLandscapePhone, isWide } = useScreenShape();
  const { textScale } = useTheme();
  const isCompact = useIsCompact();
  const availableWidth =
    useContentLayout().width * (isWide ? PANE_WIDTH_RATIO : 1);
  const width = isCompact ? COMPACT_WIDTH : availableWidth;
  // The form needs the whole height.
  if ((isLandscapePhone && !isWide) || textScale > MAX_TEXT_SCALE) {
    return null;
  }
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <SamplePicture
        taskKey="make-cereal"
        size={width * 0.28}
        style={styles.left}
      />
      <SamplePicture
        taskKey="brush-teeth"
        size={width * 0.4}
        style={styles.center}
      />
      <SamplePicture
        taskKey="catch-the-bus"
        size={width * 0.28}
        style={styles.right}
      />
    </View>
  );
}
