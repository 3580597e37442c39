import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';
import { splitIntoChunks } from '../../domain/arrays';
import {
  useColumnLayout,
  useContentLayout,
} from '../../hooks/useContentLayout';
import { useStyles } from './ScreenList.styles';

interface ScreenListProps<Item> extends Omit<
  FlatListProps<Item[]>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  /** The list's indexes and counts refer to rows. */
  ref?: Ref<FlatList<Item[]>>;
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(info: { item: Item }): ReactNode;
  /** Makes the list a grid. */
  minColumnWidth?: number;
  /** An item for which this returns true spans all columns of the grid. */
  isFullWidth?(item: Item): boolean;
}

/** The virtualized body of a Screen with custom scrolling. */
export function ScreenList<Item>({
  data,
  keyExtractor,
  renderItem,
  minColumnWidth = Infinity,
  isFullWidth = () => false,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const styles = useStyles();
  const { padding, width } = useContentLayout();
  const { columnCount, columnWidth } = useColumnLayout(minColumnWidth);
  // FlatList's numColumns cannot change on rotation without a remount of the whole list.
  const rows = useMemo(
    () => splitIntoChunks(data, columnCount),
    [columnCount, data],
  );

  function renderRow({ item: items }: { item: Item[] }): ReactElement {
    // A full-width item wraps its row, whose other items then fill their own line.
    const isWrapping = items.some(isFullWidth);
    return (
      <View style={[styles.row, isWrapping && styles.wrappingRow]}>
        {items.map(item => (
          <View
            key={keyExtractor(item)}
            style={{
              width: isFullWidth(item) ? width : columnWidth,
              flexGrow: isWrapping ? 1 : 0,
            }}
          >
            {renderItem({ item })}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={items => items.map(keyExtractor).join(':')}
      renderItem={renderRow}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
