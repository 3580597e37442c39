import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import { SelectChip } from '../../components/SelectChip/SelectChip';
import { AGE_BAND_OPTIONS, SETTING_OPTIONS } from '../../constants/options';
import type { LibraryFilters } from '../../domain/library';

const AGE_FILTER_OPTIONS = [
  { value: null, label: 'All ages' },
  ...AGE_BAND_OPTIONS,
];

export function FilterBar({
  filters,
  onChange,
}: {
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
}): ReactNode {
  return (
    <ChipBar>
      <SelectChip
        title="Age"
        options={AGE_FILTER_OPTIONS}
        value={filters.ageBand}
        onChange={ageBand => onChange({ ...filters, ageBand })}
      />
      {SETTING_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          isSelected={filters.setting === value}
          onPress={() =>
            onChange({
              ...filters,
              setting: filters.setting === value ? null : value,
            })
          }
        />
      ))}
    </ChipBar>
  );
}
