import type { DateTimePickerProps } from '../adapters';

type PickerValues = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
>;

interface PickerOptions {
  mode: 'date' | 'time';
  timeZoneName: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The picker runs in UTC, where every wall-clock value exists exactly once. */
export function buildPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: PickerValues): PickerOptions {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(
      mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
    ),
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00Z`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59Z`) : undefined,
  };
}

/** Returns YYYY-MM-DD or HH:mm, according to `mode`. */
export function formatSelection(
  selection: Date,
  { mode, minimumDate, maximumDate }: PickerValues,
): string {
  const [date = '', time = ''] = selection.toISOString().split('T');
  if (mode === 'time') {
    return time.slice(0, 'HH:mm'.length);
  }
  // Android's calendar applies the limits in the device zone, so it can offer one more day.
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}
