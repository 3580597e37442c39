import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
} from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import finishedIllustration from '../../../assets/illustrations/finished.png';
import restIllustration from '../../../assets/illustrations/rest.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { useConsumer } from '../../context/ConsumerContext';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { DayItem } from '../../redux/selectors/day';
import { AnimatedCell } from './AnimatedCell';
import { DueAnnouncer } from './DueAnnouncer';
import { FinishedSection } from './FinishedSection';
import { PictureCard } from './PictureCard';
import { TaskSummary } from './TaskSummary';
import { useStyles } from './CardList.styles';
import { useRowScrolling } from './useRowScrolling';

const MIN_CARD_WIDTH = 320;
// Two rows of cards fill a screen of up to this height.
const MAX_TWO_ROW_HEIGHT = 900;

/** `children` go between the cards and the Finished section. */
export const CardList = memo(function CardList({
  dayItems,
  children,
}: {
  dayItems: DayItem[];
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const consumer = useConsumer();
  // Done removes the card first. Its row under Finished renders in a later frame.
  const deferredDayItems = useDeferredValue(dayItems);
  const { listProps, scrollToRow } = useRowScrolling<DayItem[]>();
  const frame = useSafeAreaFrame();
  const minCardWidth = useScreenShape().isLandscapePhone
    ? Infinity
    : MIN_CARD_WIDTH;
  const { columnCount } = useColumnLayout(minCardWidth);
  const isOneAtATime = consumer.list_layout === 'one_at_a_time';

  const unfinishedItems = useMemo(() => {
    const items = dayItems.filter(dayItem => !dayItem.completion);
    // A single card must not hide an item that is due.
    return isOneAtATime
      ? items.sort(
          (first, second) => Number(second.isOverdue) - Number(first.isOverdue),
        )
      : items;
  }, [dayItems, isOneAtATime]);
  const visibleItems = isOneAtATime
    ? unfinishedItems.slice(0, 1)
    : unfinishedItems;
  const nextItem = isOneAtATime ? unfinishedItems[1] : undefined;

  const renderCard = useCallback(
    ({ item }: { item: DayItem }) => (
      <PictureCard dayItem={item} isLarge={isOneAtATime} />
    ),
    [isOneAtATime],
  );

  return (
    <LayoutAnimationConfig skipEntering>
      <DueAnnouncer
        dayItems={visibleItems}
        scrollToItem={itemIndex =>
          scrollToRow(Math.floor(itemIndex / columnCount))
        }
      />
      <ScreenList
        {...listProps}
        data={visibleItems}
        keyExtractor={dayItem => dayItem.item.id}
        renderItem={renderCard}
        CellRendererComponent={AnimatedCell}
        minColumnWidth={minCardWidth}
        initialNumToRender={frame.height > MAX_TWO_ROW_HEIGHT ? 3 : 2}
        // A larger batch delays the first tap after launch.
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          dayItems.length === 0 ? (
            <EmptyState
              illustration={restIllustration}
              title={'Nothing to do right\u00A0now'}
            />
          ) : (
            <EmptyState
              illustration={finishedIllustration}
              title={'All done for\u00A0today'}
            />
          )
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <>
            {nextItem && <TaskSummary task={nextItem.task} overline="Then" />}
            {children}
            <FinishedSection dayItems={deferredDayItems} />
          </>
        }
      />
    </LayoutAnimationConfig>
  );
});
