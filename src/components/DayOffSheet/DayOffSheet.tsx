import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { useTeam } from '../../context/TeamContext';
import { formatDatePhrase } from '../../domain/formatting';
import { addDays } from '../../domain/time';
import type { Consumer } from '../../domain/types';
import { useDayOffCancellation } from '../../hooks/useDayOffCancellation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectAbsenceDates,
  selectUnfinishedItems,
} from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { addAbsence, removeAbsence } from '../../redux/thunks/absences';
import { AppText } from '../AppText/AppText';
import { Avatar } from '../Avatar/Avatar';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { DateRow } from '../DateRow/DateRow';
import { showToast } from '../ToastHost/showToast';
import { HandOverSheet } from './HandOverSheet';
import { PlannedDayRow } from './PlannedDayRow';

interface DayOffSheetProps {
  consumer: Consumer;
  /** Receives the ids of the people whose lists changed. */
  onChange(consumerIds: string[]): void;
  onClose(): void;
}

function findFirstPresentDate(today: string, absenceDates: string[]): string {
  let date = today;
  while (absenceDates.includes(date)) {
    date = addDays(date, 1);
  }
  return date;
}

export function DayOffSheet({
  consumer,
  onChange,
  onClose,
}: DayOffSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const team = useTeam();
  const cancelDayOff = useDayOffCancellation(consumer);
  const today = useAppSelector(state => selectToday(state, consumer));
  const absenceDates = useAppSelector(state =>
    selectAbsenceDates(state, consumer),
  );
  const hasOtherPeople = useAppSelector(
    state => selectTeamConsumers(state).length > 1,
  );
  const [chosenDate, setChosenDate] = useState(() =>
    findFirstPresentDate(today, absenceDates),
  );
  const [handOverDate, setHandOverDate] = useState<string | null>(null);
  // The chosen date becomes a past date when the sheet is open at midnight.
  const date = chosenDate < today ? today : chosenDate;
  const hasItems = useAppSelector(
    state => selectUnfinishedItems(state, consumer, date).length > 0,
  );
  const isPlanned = absenceDates.includes(date);

  function saveDayOff(): void {
    dispatch(addAbsence(consumer, date));
    onChange([consumer.id]);
    // Outside a work crew, most items are personal, such as medicine.
    if (team.kind === 'work' && hasItems && hasOtherPeople) {
      setHandOverDate(date);
      return;
    }
    showToast(
      `${consumer.display_name} is off ${formatDatePhrase(date, today)}`,
      {
        label: 'Undo',
        onPress: () => dispatch(removeAbsence(consumer, date)),
      },
    );
    onClose();
  }

  function handleCancel(absenceDate: string): void {
    cancelDayOff(absenceDate);
    onChange([consumer.id]);
    onClose();
  }

  return (
    <BottomSheet
      title={`Day off for ${consumer.display_name}`}
      leading={<Avatar name={consumer.display_name} />}
      onClose={onClose}
      footer={
        <Button
          icon={CalendarOff}
          label={isPlanned ? 'Already a day off' : 'Give the day off'}
          disabled={isPlanned}
          onPress={saveDayOff}
        />
      }
    >
      <AppText color="mutedText">
        No cards and no alerts that day. It doesn't lower the completion rate.
      </AppText>
      <DateRow
        label="Date"
        value={date}
        today={today}
        minimumDate={today}
        onChange={setChosenDate}
      />
      {absenceDates.length > 0 && (
        <AppText role="heading" variant="largeLabel">
          Planned days off
        </AppText>
      )}
      {absenceDates.map(absenceDate => (
        <PlannedDayRow
          key={absenceDate}
          consumer={consumer}
          date={absenceDate}
          onHandOver={
            hasOtherPeople ? () => setHandOverDate(absenceDate) : undefined
          }
          onCancel={() => handleCancel(absenceDate)}
        />
      ))}
      {handOverDate && (
        <HandOverSheet
          consumer={consumer}
          date={handOverDate}
          onMove={onChange}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}
