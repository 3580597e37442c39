import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  formatCount,
  formatDate,
  formatDatePhrase,
} from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import {
  selectUncoveredItems,
  selectUnfinishedItems,
} from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';
import { IconButton } from '../IconButton/IconButton';
import { ListRow } from '../ListRow/ListRow';

interface PlannedDayRowProps {
  consumer: Consumer;
  date: string;
  /** Absent when the team has no other person. */
  onHandOver?(): void;
  onCancel(): void;
}

export function PlannedDayRow({
  consumer,
  date,
  onHandOver,
  onCancel,
}: PlannedDayRowProps): ReactNode {
  const today = useAppSelector(state => selectToday(state, consumer));
  const itemCount = useAppSelector(
    state => selectUnfinishedItems(state, consumer, date).length,
  );
  const uncoveredCount = useAppSelector(
    state => selectUncoveredItems(state, consumer, date).length,
  );
  const canHandOver = onHandOver !== undefined && itemCount > 0;
  const datePhrase = formatDatePhrase(date, today);
  return (
    <ListRow
      icon={CalendarOff}
      title={formatDate(date, today)}
      description={
        canHandOver && uncoveredCount > 0
          ? `${formatCount(uncoveredCount, 'item')} not covered`
          : undefined
      }
      trailing={
        <>
          {canHandOver && (
            <IconButton
              variant="tinted"
              icon={ArrowRightLeft}
              label={`Hand over items ${datePhrase}`}
              onPress={onHandOver}
            />
          )}
          <IconButton
            variant="plain"
            icon={X}
            label={`Cancel day off ${datePhrase}`}
            onPress={onCancel}
          />
        </>
      }
    />
  );
}
