import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useMotion } from '../../context/MotionContext';
import { useContentLayout } from '../../hooks/useContentLayout';
import { ChipBarContext } from '../Chip/useChipBar';
import { useStyles } from './ChipBar.styles';

// Leaves part of the next chip in view.
const MAX_CHIP_WIDTH_RATIO = 0.7;

/** One line of chips that scrolls sideways into the page margins. It centers a chip when that is selected. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(useContentLayout().width);
  const { isReduced } = useMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  const bar = useMemo(
    () => ({
      maxChipWidth: width * MAX_CHIP_WIDTH_RATIO,
      scrollToChip(chip: LayoutRectangle) {
        const sideMargin = SPACING.page + (width - chip.width) / 2;
        scrollViewRef.current?.scrollTo({
          x: Math.max(chip.x - sideMargin, 0),
          animated: !isReduced,
        });
      },
    }),
    [isReduced, width],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event =>
        setWidth(event.nativeEvent.layout.width - 2 * SPACING.page)
      }
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipBarContext value={bar}>{children}</ChipBarContext>
    </ScrollView>
  );
}
