import type { ReactNode } from 'react';
import { ProgressSegments } from '../../components/ProgressSegments/ProgressSegments';
import { useDelayedDayItems } from './useDelayedDayItems';

export function DayProgress(): ReactNode {
  const dayItems = useDelayedDayItems();
  const doneCount = dayItems.filter(dayItem => dayItem.completion).length;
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
