import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useTeam } from '../../context/TeamContext';
import { formatDatesPhrase } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useDayOffCancellation } from '../../hooks/useDayOffCancellation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectAbsenceDates,
  selectUncoveredItems,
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
import { useDateRange } from './useDateRange';

interface DayOffSheetProps {
  consumer: Consumer;
  /** Receives the ids of the people whose lists changed. */
  onChange(consumerIds: string[]): void;
  onClose(): void;
}

function getSaveLabel(dayCount: number): string {
  if (dayCount === 0) {
    return 'Already a day off';
  }
  return dayCount === 1 ? 'Give the day off' : `Give ${dayCount} days off`;
}

export function DayOffSheet({
  consumer,
  onChange,
  onClose,
}: DayOffSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const team = useTeam();
  const cancelDaysOff = useDayOffCancellation(consumer);
  const today = useAppSelector(state => selectToday(state, consumer));
  const absenceDates = useAppSelector(state =>
    selectAbsenceDates(state, consumer),
  );
  const hasOtherPeople = useAppSelector(
    state => selectTeamConsumers(state).length > 1,
  );
  const range = useDateRange(today, absenceDates);
  const { newDates } = range;
  const uncoveredDates = useAppSelector(
    state =>
      newDates.filter(
        date => selectUncoveredItems(state, consumer, date).length > 0,
      ),
    shallowEqual,
  );
  const [handOverDates, setHandOverDates] = useState<string[]>([]);
  const [handOverDate, ...laterDates] = handOverDates;

  function saveDaysOff(): void {
    newDates.forEach(date => dispatch(addAbsence(consumer, date)));
    onChange([consumer.id]);
    // Outside a work crew, most items are personal, such as medicine.
    if (team.kind === 'work' && uncoveredDates.length > 0 && hasOtherPeople) {
      setHandOverDates(uncoveredDates);
      return;
    }
    showToast(
      `${consumer.display_name} is off ${formatDatesPhrase(newDates, today)}`,
      {
        label: 'Undo',
        onPress: () =>
          newDates.forEach(date => dispatch(removeAbsence(consumer, date))),
      },
    );
    onClose();
  }

  function handleCancel(dates: string[]): void {
    cancelDaysOff(dates);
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
          label={getSaveLabel(newDates.length)}
          disabled={newDates.length === 0}
          onPress={saveDaysOff}
        />
      }
    >
      <AppText color="mutedText">
        No cards and no alerts on a day off. It doesn't lower the completion
        rate.
      </AppText>
      <DateRow
        label="First day"
        value={range.firstDate}
        today={today}
        minimumDate={today}
        onChange={range.setFirstDate}
      />
      <DateRow
        label="Last day"
        value={range.lastDate}
        today={today}
        minimumDate={range.firstDate}
        maximumDate={range.maximumDate}
        onChange={range.setLastDate}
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
            hasOtherPeople ? () => setHandOverDates([absenceDate]) : undefined
          }
          onCancel={() => handleCancel([absenceDate])}
        />
      ))}
      {absenceDates.length > 1 && (
        <Button
          variant="text"
          label="Cancel all days off"
          onPress={() => handleCancel(absenceDates)}
        />
      )}
      {handOverDate && (
        <HandOverSheet
          consumer={consumer}
          date={handOverDate}
          laterDates={laterDates}
          onMove={onChange}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}
