import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { useConsumer } from '../../context/ConsumerContext';
import { formatAbsences } from '../../domain/formatting';
import { useDayOffCancellation } from '../../hooks/useDayOffCancellation';
import { useAppSelector } from '../../redux/hooks';
import { selectAbsenceDates } from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';

interface DayOffStatusProps {
  /** Absent for a viewer and on a paired device, which cannot change absences. */
  onOpenDayOff?(): void;
}

export function DayOffStatus({ onOpenDayOff }: DayOffStatusProps): ReactNode {
  const consumer = useConsumer();
  const cancelDaysOff = useDayOffCancellation(consumer);
  const today = useAppSelector(state => selectToday(state, consumer));
  const dates = useAppSelector(state => selectAbsenceDates(state, consumer));
  const [firstDate] = dates;
  if (!firstDate) {
    return null;
  }
  const action =
    onOpenDayOff &&
    (dates.length === 1
      ? { label: 'Cancel', onPress: () => cancelDaysOff([firstDate]) }
      : { label: 'Change', onPress: onOpenDayOff });
  return (
    <Banner
      tone="warning"
      icon={CalendarOff}
      message={formatAbsences(firstDate, dates.length, today)}
      action={action}
    />
  );
}
