import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../domain/formatting';
import type { DateTimePickerProps } from '../../platform/adapters';
import { Chip } from '../Chip/Chip';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';

interface DateRowProps extends Pick<
  DateTimePickerProps,
  'label' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  today: string;
}

export function DateRow({ today, ...pickerProps }: DateRowProps): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  const { isDark } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon icon={Calendar} />}
        title={pickerProps.label}
        trailing={
          <Chip
            role="button"
            label={formatDate(pickerProps.value, today)}
            isSelected={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        }
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          isDark={isDark}
          onClose={() => setIsPickerOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
