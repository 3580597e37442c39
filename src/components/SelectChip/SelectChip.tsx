import { type ReactNode, useState } from 'react';
import { getOptionLabel, type Option } from '../../constants/options';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Chip } from '../Chip/Chip';
import { SelectableRow } from '../SelectableRow/SelectableRow';

interface SelectChipProps<Value> {
  title: string;
  options: Option<Value>[];
  /** The chip is highlighted unless this is null. */
  value: Value;
  onChange(value: Value): void;
}

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value>({
  title,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Chip
        role="button"
        label={getOptionLabel(options, value)}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {options.map(option => (
            <SelectableRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
