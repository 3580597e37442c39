import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import { SelectChip } from '../../components/SelectChip/SelectChip';
import { useAppSelector } from '../../redux/hooks';
import {
  selectIsPairedDevice,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import { DateRangeSheet, formatDateRange } from './DateRangeSheet';
import type { HistoryFilter } from './historyEntries';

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const personOptions = [
    { value: null, label: 'Everyone' },
    ...consumers.map(consumer => ({
      value: consumer.id,
      label: consumer.display_name,
    })),
  ];

  return (
    <ChipBar>
      {!isPairedDevice && (
        <SelectChip
          title="Whose history?"
          options={personOptions}
          value={filter.consumer_id ?? null}
          onChange={id => onChange({ ...filter, consumer_id: id ?? undefined })}
        />
      )}
      <Chip
        role="button"
        label={formatDateRange(filter, today)}
        isSelected={filter.from !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={filter}
          today={today}
          onClose={() => setIsSheetOpen(false)}
          onChange={range => {
            setIsSheetOpen(false);
            onChange({ ...filter, ...range });
          }}
        />
      )}
    </ChipBar>
  );
}
