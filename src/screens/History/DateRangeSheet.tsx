import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { DateRow } from '../../components/DateRow/DateRow';
import { formatDate } from '../../domain/formatting';
import type { HistoryFilter } from './historyEntries';

type DateRange = Pick<HistoryFilter, 'from' | 'to'>;

export const ALL_DATES: DateRange = { from: undefined, to: undefined };

export function formatDateRange(
  { from, to }: DateRange,
  today: string,
): string {
  if (!from || !to) {
    return 'All dates';
  }
  return from === to
    ? formatDate(from, today)
    : `${formatDate(from, today)} – ${formatDate(to, today)}`;
}

interface DateRangeSheetProps {
  range: DateRange;
  today: string;
  onChange(range: DateRange): void;
  onClose(): void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function DateRangeSheet({
  range,
  today,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactNode {
  const [{ from, to }, setDates] = useState({
    from: range.from ?? today,
    to: range.to ?? today,
  });
  return (
    <BottomSheet
      title="Which days?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label="All dates"
            onPress={() => onChange(ALL_DATES)}
          />
          <Button label="Show" onPress={() => onChange({ from, to })} />
        </ButtonRow>
      }
    >
      <DateRow
        label="From"
        value={from}
        today={today}
        maximumDate={today}
        onChange={date => setDates({ from: date, to: date > to ? date : to })}
      />
      <DateRow
        label="To"
        value={to}
        today={today}
        maximumDate={today}
        onChange={date =>
          setDates({ from: date < from ? date : from, to: date })
        }
      />
    </BottomSheet>
  );
}
