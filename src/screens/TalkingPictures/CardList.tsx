import {
  memo,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
} from 'react';
import type { FlatList } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import finishedIllustration from '../../../assets/illustrations/finished.png';
import restIllustration from '../../../assets/illustrations/rest.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { SPACING } from '../../constants/tokens';
import { useConsumer } from '../../context/ConsumerContext';
import { useMotion } from '../../context/MotionContext';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { DayItem } from '../../redux/selectors/day';
import { AnimatedCell } from './AnimatedCell';
import { DueAnnouncer } from './DueAnnouncer';
import { FinishedSection } from './FinishedSection';
import { PictureCard } from './PictureCard';
import { TaskSummary } from './TaskSummary';
import { useStyles } from './CardList.styles';

const MIN_CARD_WIDTH = 320;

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
  const listRef = useRef<FlatList<DayItem>>(null);
  const motion = useMotion();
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

  function scrollToItem(itemIndex: number): void {
    listRef.current?.scrollToIndex({
      index: Math.floor(itemIndex / columnCount),
      viewOffset: SPACING.card,
      animated: !motion.isReduced,
    });
  }

  const renderCard = useCallback(
    ({ item }: { item: DayItem }) => (
      <PictureCard dayItem={item} isLarge={isOneAtATime} />
    ),
    [isOneAtATime],
  );

  return (
    <LayoutAnimationConfig skipEntering>
      <DueAnnouncer dayItems={visibleItems} scrollToItem={scrollToItem} />
      <ScreenList
        ref={listRef}
        data={visibleItems}
        keyExtractor={dayItem => dayItem.item.id}
        renderItem={renderCard}
        CellRendererComponent={AnimatedCell}
        minColumnWidth={minCardWidth}
        initialNumToRender={3}
        contentContainerStyle={styles.content}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({
            offset: index * (averageItemLength + SPACING.card),
            animated: !motion.isReduced,
          })
        }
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
