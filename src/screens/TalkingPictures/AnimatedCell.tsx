import type { ReactNode } from 'react';
import type { CellRendererProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotion } from '../../context/MotionContext';

/** A list row that fades in, and slides when a row above it is added or removed. */
export function AnimatedCell({
  style,
  onLayout,
  children,
}: CellRendererProps<unknown>): ReactNode {
  const motion = useMotion();
  return (
    <Animated.View
      entering={motion.fadeIn}
      layout={motion.layout}
      onLayout={onLayout}
      style={style}
    >
      {children}
    </Animated.View>
  );
}
