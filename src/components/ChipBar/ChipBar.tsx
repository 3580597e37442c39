import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useContentLayout } from '../../hooks/useContentLayout';
import { ChipMaxWidthContext } from '../Chip/Chip';
import { useStyles } from './ChipBar.styles';

// Leaves part of the next chip in view.
const MAX_CHIP_WIDTH_RATIO = 0.7;

/** One line of chips that scrolls sideways into the page margins. */
export function ChipBar({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { width } = useContentLayout();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipMaxWidthContext value={width * MAX_CHIP_WIDTH_RATIO}>
        {children}
      </ChipMaxWidthContext>
    </ScrollView>
  );
}
