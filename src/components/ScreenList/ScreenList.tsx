import type { ReactNode, Ref } from 'react';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItemInfo,
  View,
  type ViewStyle,
} from 'react-native';
import {
  useColumnLayout,
  useContentLayout,
} from '../../hooks/useContentLayout';
import { useStyles } from './ScreenList.styles';

interface ScreenListProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  /** Makes the list a grid. */
  minColumnWidth?: number;
  /** An item for which this returns true spans all columns of the grid. */
  isFullWidth?(item: Item): boolean;
}

/** The virtualized body of a Screen with custom scrolling. */
export function ScreenList<Item>({
  minColumnWidth = Infinity,
  isFullWidth,
  renderItem,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const styles = useStyles();
  const { padding, width } = useContentLayout();
  const { columnCount, columnWidth } = useColumnLayout(minColumnWidth);
  const getRowIndex = (index: number): number =>
    Math.floor(index / columnCount);
  const wrappedRowIndexes = isFullWidth
    ? Array.from(listProps.data ?? []).flatMap((item, index) =>
        isFullWidth(item) ? getRowIndex(index) : [],
      )
    : [];

  function getCellStyle({ item, index }: ListRenderItemInfo<Item>): ViewStyle {
    return {
      width: isFullWidth?.(item) ? width : columnWidth,
      // A full-width item wraps its row, whose other items then fill their own line.
      flexGrow: wrappedRowIndexes.includes(getRowIndex(index)) ? 1 : 0,
    };
  }

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={
        columnCount > 1
          ? [styles.row, isFullWidth && styles.wrappingRow]
          : undefined
      }
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderItem={info => (
        <View style={getCellStyle(info)}>{renderItem?.(info)}</View>
      )}
      {...listProps}
    />
  );
}
