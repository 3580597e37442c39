import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 10;

/** The `panGesture` of a ReorderableList. The default also takes horizontal pans, such as iOS's back swipe. */
export function useReorderGesture(): PanGesture {
  const gesture = useMemo(
    () =>
      Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
    [],
  );
  // The list calls the builder's methods, but its prop names a type that gesture-handler 3 redefined.
  return gesture as unknown as PanGesture;
}
