import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { MIN_CARD_WIDTH, useStyles } from './CrewBoard.styles';

/** Lays out the rows of an expanded card in as many columns as the board has. */
export function ItemGrid({
  children,
}: {
  children: ReactElement[];
}): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { columnCount } = useColumnLayout(MIN_CARD_WIDTH * textScale);
  if (children.length === 0) {
    return null;
  }
  return (
    <View style={styles.itemGrid}>
      {children.map(row => (
        <View
          key={row.key}
          style={[
            styles.itemCell,
            { width: `${Math.floor(100 / columnCount)}%` },
          ]}
        >
          <View style={columnCount > 1 && styles.outlinedItem}>{row}</View>
        </View>
      ))}
    </View>
  );
}
