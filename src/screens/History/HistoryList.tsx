import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../domain/formatting';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { buildGridRows } from './gridRows';
import type { HistoryEntry } from './historyEntries';
import { HistoryRow } from './HistoryRow';
import { useStyles } from './HistoryScreen.styles';

const MIN_CARD_WIDTH = 310;

interface HistoryListProps {
  entries: HistoryEntry[];
  today: string;
  isLoading: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached(): void;
  /** Absent for a viewer. */
  onRemove?(entry: HistoryEntry): void;
}

export function HistoryList({
  entries,
  today,
  isLoading,
  header,
  emptyState,
  onEndReached,
  onRemove,
}: HistoryListProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { columnCount, columnWidth } = useColumnLayout(
    MIN_CARD_WIDTH * textScale,
  );

  return (
    <ScreenList
      // A keyboard must be able to scroll a read-only list.
      tabIndex={0}
      data={buildGridRows(entries, columnCount)}
      keyExtractor={row => row.key}
      onEndReached={onEndReached}
      windowSize={7}
      renderItem={({ item: row }) => (
        <>
          {row.startsDate && (
            <AppText role="heading" variant="largeLabel" style={styles.date}>
              {formatDate(row.date, today)}
            </AppText>
          )}
          <View style={styles.gridRow}>
            {row.entries.map(entry => (
              <View key={entry.id} style={{ width: columnWidth }}>
                <HistoryRow entry={entry} onRemove={onRemove} />
              </View>
            ))}
          </View>
        </>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        isLoading && entries.length > 0 ? (
          <LoadingState label="Loading more…" />
        ) : null
      }
    />
  );
}
