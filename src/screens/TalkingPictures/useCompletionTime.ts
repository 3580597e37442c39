import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';

/** Returns today's completed_at of an item from the store, because a card's props change late after a Done. */
export function useCompletionTime(itemId: string): string | undefined {
  const consumer = useConsumer();
  return useAppSelector(
    state =>
      selectDayItems(state, consumer).find(({ item }) => item.id === itemId)
        ?.completion?.completed_at,
  );
}
