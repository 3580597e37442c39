import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from './ChipBar.styles';

/** One line of chips that scrolls sideways into the page margins. */
export function ChipBar({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
