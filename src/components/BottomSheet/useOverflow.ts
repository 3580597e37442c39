import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Reports whether the content of the ScrollView that receives `scrollViewProps` is taller than it. */
export function useOverflow(): {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
} {
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function setHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = height;
    // The two heights are rounded separately.
    setIsOverflowing(heights.current.content > heights.current.viewport + 1);
  }

  return {
    isOverflowing,
    scrollViewProps: {
      onLayout: event => setHeight('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setHeight('content', height),
    },
  };
}
