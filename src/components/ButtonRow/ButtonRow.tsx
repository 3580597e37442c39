import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ButtonRow.styles';

/** True inside a ButtonRow. */
export const ButtonRowContext = createContext(false);

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ButtonRowContext value>
      <View style={styles.row}>{children}</View>
    </ButtonRowContext>
  );
}
