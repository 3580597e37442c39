import Bell from 'lucide-react-native/icons/bell';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactNode, useState } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatTime } from '../../domain/formatting';
import { getNextHour } from '../../domain/time';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useAppSelector } from '../../redux/hooks';
import {
  selectLocalDateTime,
  selectZoneSuffix,
} from '../../redux/selectors/day';
import { AppText } from '../AppText/AppText';
import { Chip } from '../Chip/Chip';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { ListRow } from '../ListRow/ListRow';

export function AlertTimeField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(time: string | null): void;
}): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  const { isDark } = useTheme();
  const isCompact = useIsCompact();
  const consumer = useConsumer();
  const localTime = useAppSelector(
    state => selectLocalDateTime(state, consumer.timezone).time,
  );
  const zoneSuffix = useAppSelector(state => selectZoneSuffix(state, consumer));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    onChange(value ?? getNextHour(localTime));
    setIsPickerOpen(!isPickerOpen);
  }

  function clearTime(): void {
    onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        leading={!isCompact && <Icon icon={Bell} />}
        title="Alert time"
        trailing={
          <>
            <Chip
              role="button"
              label={value ? formatTime(value) : 'Set a time'}
              isSelected={isPickerOpen}
              onPress={togglePicker}
            />
            {value && (
              <IconButton
                variant="plain"
                icon={CircleX}
                label="Remove the alert time"
                onPress={clearTime}
              />
            )}
          </>
        }
      />
      {zoneSuffix !== '' && (
        <AppText variant="caption" color="mutedText">
          {consumer.display_name}'s time{zoneSuffix}
        </AppText>
      )}
      {isPickerOpen && value && (
        <DateTimePicker
          mode="time"
          label="Alert time"
          value={value}
          isDark={isDark}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
