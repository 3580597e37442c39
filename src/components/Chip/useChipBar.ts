import { createContext, useContext, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

export const ChipBarContext = createContext<{
  /** Truncates long labels, since a scrolling bar has no width of its own. */
  maxChipWidth: number;
  scrollToChip(layout: LayoutRectangle): void;
} | null>(null);

/** Keeps a selected chip in view inside a ChipBar. Outside one, the result is empty. */
export function useChipBar(isSelected: boolean): {
  maxWidth?: number;
  onLayout?(event: LayoutChangeEvent): void;
} {
  const bar = useContext(ChipBarContext);
  const layoutRef = useRef<LayoutRectangle>(null);

  useEffect(() => {
    if (isSelected && layoutRef.current) {
      bar?.scrollToChip(layoutRef.current);
    }
  }, [bar, isSelected]);

  if (!bar) {
    return {};
  }
  return {
    maxWidth: bar.maxChipWidth,
    onLayout({ nativeEvent: { layout } }) {
      layoutRef.current = layout;
      if (isSelected) {
        bar.scrollToChip(layout);
      }
    },
  };
}
