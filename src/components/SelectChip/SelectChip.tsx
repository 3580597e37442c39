import { type ReactNode, useState } from 'react';
import { getOptionLabel, type Option } from '../../constants/options';
import { Chip } from '../Chip/Chip';
import { OptionSheet } from '../OptionSheet/OptionSheet';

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

  return (
    <>
      <Chip
        role="button"
        label={getOptionLabel(options, value)}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
