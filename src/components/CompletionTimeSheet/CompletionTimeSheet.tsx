import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDate, formatTime } from '../../domain/formatting';
import type { Consumer, Task } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectLocalDateTime,
  selectZoneSuffix,
} from '../../redux/selectors/day';
import {
  type CompletableItem,
  markItemDone,
} from '../../redux/thunks/completions';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { Chip } from '../Chip/Chip';
import { ErrorText } from '../ErrorText/ErrorText';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { TaskPicture } from '../TaskPicture/TaskPicture';
import { showToast } from '../ToastHost/showToast';

const DEFAULT_PAST_TIME = '12:00';

interface CompletionTimeSheetProps {
  consumer: Consumer;
  item: CompletableItem;
  task: Pick<Task, 'title' | 'image_ref' | 'category'>;
  date: string;
  onSave(): void;
  onClose(): void;
}

/** Asks a caregiver when an item was done, and records it for the person. */
export function CompletionTimeSheet({
  consumer,
  item,
  task,
  date,
  onSave,
  onClose,
}: CompletionTimeSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { DateTimePicker } = useServices().adapters;
  const { isDark } = useTheme();
  const now = useAppSelector(state =>
    selectLocalDateTime(state, consumer.timezone),
  );
  const zoneSuffix = useAppSelector(state => selectZoneSuffix(state, consumer));
  const isToday = date === now.date;
  const [time, setTime] = useState(
    isToday ? now.time : (item.daily_time ?? DEFAULT_PAST_TIME),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFutureTime = isToday && time > now.time;

  function saveCompletion(): void {
    dispatch(markItemDone(item, consumer, { date, time }));
    onSave();
    showToast(`${task.title} is marked done for ${consumer.display_name}`);
  }

  return (
    <BottomSheet
      title={task.title}
      leading={<TaskPicture task={task} size={56} />}
      onClose={onClose}
      footer={
        <Button
          label={`Mark done for ${consumer.display_name}`}
          disabled={isFutureTime}
          onPress={saveCompletion}
        />
      }
    >
      <ListRow
        leading={<Icon icon={Clock} />}
        title="Done at"
        description={formatDate(date, now.date) + zoneSuffix}
        trailing={
          <Chip
            role="button"
            label={formatTime(time)}
            isSelected={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        }
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          label="Done at"
          value={time}
          isDark={isDark}
          onChange={setTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {isFutureTime ? (
        <ErrorText
          message={`That time hasn't come yet. Choose ${formatTime(now.time)} or earlier.`}
        />
      ) : (
        <AppText variant="caption" color="mutedText">
          {item.daily_time &&
            `Due at ${formatTime(item.daily_time)}, so it counts as ${time > item.daily_time ? 'late' : 'on time'}. `}
          History will show who marked it.
        </AppText>
      )}
    </BottomSheet>
  );
}
