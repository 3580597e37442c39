import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from './ChipBar.styles';

/** One line of chips that scrolls sideways into the page margins. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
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
