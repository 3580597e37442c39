import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { AlertTimeField } from '../../components/AlertTimeField/AlertTimeField';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { PassedTimeBanner } from '../../components/PassedTimeBanner/PassedTimeBanner';
import { RecurrenceField } from '../../components/RecurrenceField/RecurrenceField';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { ConsumerContext } from '../../context/ConsumerContext';
import { hasTimePassed } from '../../domain/dayList';
import { getNextHour } from '../../domain/time';
import type { AddedItems } from '../../hooks/useAddToLists';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import {
  DEFAULT_SCHEDULE,
  type ItemSchedule,
  positionItemsByTime,
  skipPassedOccurrence,
  updateListItem,
} from '../../redux/thunks/listItems';

/** Sets one schedule for a task that was just added to one or more lists. */
export function ScheduleSheet({
  addedItems,
  onClose,
}: {
  addedItems: AddedItems;
  onClose(): void;
}): ReactNode {
  const store = useAppStore();
  const [{ task, consumer: firstConsumer, workdays }] = addedItems;
  const now = useAppSelector(
    state => selectLocalDateTime(state, firstConsumer.timezone),
    shallowEqual,
  );
  const [schedule, setSchedule] = useState<ItemSchedule>({
    ...DEFAULT_SCHEDULE,
    weekdays: workdays,
    daily_time: getNextHour(now.time),
  });
  const [skipsToday, setSkipsToday] = useState(false);

  function saveSchedule(): void {
    for (const { id, consumer } of addedItems) {
      const item = selectRow(store.getState(), 'list_items', id);
      if (item) {
        if (skipsToday) {
          store.dispatch(skipPassedOccurrence(id, consumer, schedule));
        }
        store.dispatch(updateListItem(item, schedule));
        store.dispatch(positionItemsByTime(consumer.id, [id]));
      }
    }
    onClose();
  }

  return (
    <ConsumerContext value={firstConsumer}>
      <BottomSheet
        title={task.title}
        leading={<TaskPicture task={task} size={56} />}
        footer={<Button label="Save" onPress={saveSchedule} />}
        onClose={onClose}
      >
        <AlertTimeField
          value={schedule.daily_time}
          onChange={daily_time => setSchedule({ ...schedule, daily_time })}
        />
        {hasTimePassed(schedule, now) && (
          <PassedTimeBanner skipsToday={skipsToday} onChange={setSkipsToday} />
        )}
        <RecurrenceField
          value={schedule}
          today={now.date}
          onChange={fields => setSchedule({ ...schedule, ...fields })}
        />
      </BottomSheet>
    </ConsumerContext>
  );
}
