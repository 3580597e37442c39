import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';
import {
  useColumnLayout,
  useContentLayout,
} from '../../hooks/useContentLayout';
import { useStyles } from './ScreenList.styles';

interface ScreenListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  /** Makes the list a grid. */
  minColumnWidth?: number;
}

/** The virtualized body of a Screen with custom scrolling. */
export function ScreenList<Item>({
  minColumnWidth = Infinity,
  renderItem,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const styles = useStyles();
  const { padding } = useContentLayout();
  const { columnCount, columnWidth } = useColumnLayout(minColumnWidth);
  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={info => (
        <View style={{ width: columnWidth }}>{renderItem?.(info)}</View>
      )}
      {...listProps}
    />
  );
}
