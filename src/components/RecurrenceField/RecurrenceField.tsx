import type { ReactNode } from 'react';
import type { Option } from '../../constants/options';
import { MONDAY_TO_FRIDAY } from '../../domain/time';
import type { ListItem } from '../../domain/types';
import { ChipGroup } from '../ChipGroup/ChipGroup';
import { DateRow } from '../DateRow/DateRow';
import { WeekdayPicker } from './WeekdayPicker';

type Recurrence = Pick<ListItem, 'weekdays' | 'on_date'>;
type RecurrenceKind = 'daily' | 'weekdays' | 'date';

const KIND_OPTIONS: Option<RecurrenceKind>[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Some days' },
  { value: 'date', label: 'One date' },
];

function getRecurrenceKind({ weekdays, on_date }: Recurrence): RecurrenceKind {
  if (on_date) {
    return 'date';
  }
  return weekdays ? 'weekdays' : 'daily';
}

interface RecurrenceFieldProps {
  value: Recurrence;
  today: string;
  onChange(fields: Partial<Recurrence>): void;
}

export function RecurrenceField({
  value,
  today,
  onChange,
}: RecurrenceFieldProps): ReactNode {
  function selectKind(kind: RecurrenceKind): void {
    onChange({
      weekdays:
        kind === 'weekdays' ? (value.weekdays ?? MONDAY_TO_FRIDAY) : null,
      on_date: kind === 'date' ? (value.on_date ?? today) : null,
    });
  }

  return (
    <>
      <ChipGroup
        label="Repeat"
        options={KIND_OPTIONS}
        value={getRecurrenceKind(value)}
        onChange={selectKind}
      />
      {value.on_date ? (
        <DateRow
          label="Date"
          value={value.on_date}
          today={today}
          minimumDate={today}
          onChange={on_date => onChange({ on_date })}
        />
      ) : (
        value.weekdays && (
          <WeekdayPicker
            value={value.weekdays}
            onChange={weekdays => onChange({ weekdays })}
          />
        )
      )}
    </>
  );
}
