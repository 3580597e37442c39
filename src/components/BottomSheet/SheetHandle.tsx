import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { useStyles } from './BottomSheet.styles';

const DISMISS_DISTANCE = 60;

interface SheetHandleProps {
  /** Receives the downward distance of the drag, and 0 when it ends. */
  onDrag(distance: number): void;
  onDismiss(): void;
}

export function SheetHandle({
  onDrag,
  onDismiss,
}: SheetHandleProps): ReactNode {
  const styles = useStyles();
  const startY = useRef(0);

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(event.nativeEvent.pageY - startY.current, 0);
  }

  function handleRelease(event: GestureResponderEvent): void {
    onDrag(0);
    if (getDistance(event) >= DISMISS_DISTANCE) {
      onDismiss();
    }
  }

  return (
    <View
      testID="sheet-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={event => {
        startY.current = event.nativeEvent.pageY;
      }}
      onResponderMove={event => onDrag(getDistance(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => onDrag(0)}
      style={styles.handleArea}
    >
      <View style={styles.handle} />
    </View>
  );
}
