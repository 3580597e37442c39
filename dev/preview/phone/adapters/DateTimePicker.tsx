import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../../src/platform/adapters';

export function DateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      className="date-time-picker"
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      type={mode}
      aria-label={label}
      required
      defaultValue={value}
      min={minimumDate ?? '2000-01-01'}
      max={maximumDate ?? '2999-12-31'}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
