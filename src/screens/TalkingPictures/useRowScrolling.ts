import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useMotion } from '../../context/MotionContext';

const RETRY_DELAY_MS = 100;

interface RowScrolling<Row> {
  scrollToRow(rowIndex: number): void;
  listProps: { ref: RefObject<FlatList<Row> | null> } & Pick<
    FlatListProps<Row>,
    'onScrollToIndexFailed' | 'onScrollBeginDrag'
  >;
}

/** A list cannot scroll past its last measured row, so it approaches a distant row in steps. */
export function useRowScrolling<Row>(): RowScrolling<Row> {
  const listRef = useRef<FlatList<Row>>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { isReduced } = useMotion();

  function cancelRetry(): void {
    clearTimeout(retryTimerRef.current);
  }
  useEffect(() => cancelRetry, []);

  function scrollToRow(rowIndex: number): void {
    cancelRetry();
    // A sync can shorten the list between two steps.
    if (rowIndex < (listRef.current?.props.data?.length ?? 0)) {
      listRef.current?.scrollToIndex({
        index: rowIndex,
        viewOffset: SPACING.card,
        animated: !isReduced,
      });
    }
  }

  return {
    scrollToRow,
    listProps: {
      ref: listRef,
      onScrollBeginDrag: cancelRetry,
      onScrollToIndexFailed({ index, averageItemLength }) {
        listRef.current?.scrollToOffset({
          offset: index * (averageItemLength + SPACING.card),
          animated: !isReduced,
        });
        retryTimerRef.current = setTimeout(
          () => scrollToRow(index),
          RETRY_DELAY_MS,
        );
      },
    },
  };
}
