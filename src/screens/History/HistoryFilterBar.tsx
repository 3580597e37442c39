import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import { DateRow } from '../../components/DateRow/DateRow';
import { SelectChip } from '../../components/SelectChip/SelectChip';
import { formatDate } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import {
  selectIsPairedDevice,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import type { HistoryFilter } from './useHistory';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  today: string;
  onChange(filter: HistoryFilter): void;
}

export function HistoryFilterBar({
  filter,
  today,
  onChange,
}: HistoryFilterBarProps): ReactNode {
  const consumers = useAppSelector(selectTeamConsumers);
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  // null while the sheet is closed.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const personOptions = [
    { value: null, label: 'Everyone' },
    ...consumers.map(consumer => ({
      value: consumer.id,
      label: consumer.display_name,
    })),
  ];

  function applyDate(date: string | null): void {
    setPickedDate(null);
    onChange({ ...filter, date });
  }

  return (
    <ChipBar>
      {!isPairedDevice && (
        <SelectChip
          title="Whose history?"
          options={personOptions}
          value={filter.consumerId}
          onChange={consumerId => onChange({ ...filter, consumerId })}
        />
      )}
      <Chip
        role="button"
        label={filter.date ? formatDate(filter.date, today) : 'All dates'}
        isSelected={filter.date !== null}
        onPress={() => setPickedDate(filter.date ?? today)}
      />
      {pickedDate && (
        <BottomSheet
          title="Which day?"
          onClose={() => setPickedDate(null)}
          footer={
            <ButtonRow>
              <Button
                variant="outline"
                label="Show all dates"
                onPress={() => applyDate(null)}
              />
              <Button
                label="Show this day"
                onPress={() => applyDate(pickedDate)}
              />
            </ButtonRow>
          }
        >
          <DateRow
            label="Date"
            value={pickedDate}
            today={today}
            maximumDate={today}
            onChange={setPickedDate}
          />
        </BottomSheet>
      )}
    </ChipBar>
  );
}
