import { type ReactNode, useState } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';
import { CardList } from './CardList';
import { useRecentCompletion } from './useRecentCompletion';

// This and the slide that follows end before the tap guard accepts another tap.
export const DONE_CARD_DURATION_MS = 300;

/** After a Done, keeps the previous cards for DONE_CARD_DURATION_MS while that card shows its done state. */
export function DayList({ children }: { children: ReactNode }): ReactNode {
  const consumer = useConsumer();
  const dayItems = useAppSelector(state => selectDayItems(state, consumer));
  const recentCompletion = useRecentCompletion(dayItems, DONE_CARD_DURATION_MS);
  const [displayedItems, setDisplayedItems] = useState(dayItems);
  if (!recentCompletion && displayedItems !== dayItems) {
    setDisplayedItems(dayItems);
  }
  return <CardList dayItems={displayedItems}>{children}</CardList>;
}
