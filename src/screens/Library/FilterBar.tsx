import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import {
  AGE_BAND_OPTIONS,
  getOptionLabel,
  SETTING_OPTIONS,
} from '../../constants/options';
import type { LibraryFilters } from '../../domain/library';

export const AGE_FILTER_OPTIONS = [
  { value: null, label: 'All ages' },
  ...AGE_BAND_OPTIONS,
];

export function FilterBar({
  filters,
  onChange,
  onOpenAgeSheet,
}: {
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
  onOpenAgeSheet(): void;
}): ReactNode {
  return (
    <ChipBar>
      <Chip
        role="button"
        label={getOptionLabel(AGE_FILTER_OPTIONS, filters.ageBand)}
        isSelected={filters.ageBand !== null}
        onPress={onOpenAgeSheet}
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
