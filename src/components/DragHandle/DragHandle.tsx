import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../Icon/Icon';
import { useStyles } from './DragHandle.styles';

/** Starts dragging a row of a ReorderableList. Screen readers skip it and use MoveButtons. */
export function DragHandle(): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="mutedText" size={22} />
    </Pressable>
  );
}
