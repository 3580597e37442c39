import { type ReactNode, useDeferredValue } from 'react';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';

export function DayProgress(): ReactNode {
  const consumer = useConsumer();
  const dayItems = useAppSelector(state => selectDayItems(state, consumer));
  // The card's own done state gets the first frame.
  const doneCount = useDeferredValue(
    dayItems.filter(dayItem => dayItem.completion).length,
  );
  return (
    dayItems.length > 0 && (
      <ProgressSegments
        label={`${doneCount} of ${dayItems.length} done`}
        doneCount={doneCount}
        totalCount={dayItems.length}
      />
    )
  );
}
