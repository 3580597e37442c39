import type { ReactNode } from 'react';
import type { Option } from '../../constants/options';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { SelectableRow } from '../SelectableRow/SelectableRow';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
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
  );
}
