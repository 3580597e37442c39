import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { CompletionTimeSheet } from '../../components/CompletionTimeSheet/CompletionTimeSheet';
import { DateRow } from '../../components/DateRow/DateRow';
import { ListRow } from '../../components/ListRow/ListRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { MAX_BACKDATED_DAYS } from '../../constants/limits';
import { filterByDay, getItemsForDate } from '../../domain/dayList';
import { formatTime } from '../../domain/formatting';
import { addDays } from '../../domain/time';
import type { Consumer, ListItem, Task } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectPersonRows, selectToday } from '../../redux/selectors/day';
import { selectTeamConsumers } from '../../redux/selectors/session';
import { selectTasksById } from '../../redux/selectors/tasks';

function UnfinishedItems({
  consumer,
  onSave,
}: {
  consumer: Consumer;
  onSave(): void;
}): ReactNode {
  const today = useAppSelector(state => selectToday(state, consumer));
  const rows = useAppSelector(state => selectPersonRows(state, consumer));
  const tasksById = useAppSelector(selectTasksById);
  const [date, setDate] = useState(today);
  const [selection, setSelection] = useState<{ item: ListItem; task: Task }>();
  const completedIds = filterByDay(rows.completions, consumer.id, date).map(
    row => row.list_item_id,
  );
  const unfinishedItems = getItemsForDate(rows, consumer.id, date).flatMap(
    item => {
      const task = tasksById[item.task_id];
      return task && !completedIds.includes(item.id) ? { item, task } : [];
    },
  );

  return (
    <>
      <DateRow
        label="Day"
        value={date}
        today={today}
        minimumDate={addDays(today, -MAX_BACKDATED_DAYS)}
        maximumDate={today}
        onChange={setDate}
      />
      {unfinishedItems.map(({ item, task }) => (
        <ListRow
          key={item.id}
          leading={<TaskPicture task={task} size={48} />}
          title={task.title}
          description={
            item.daily_time ? `Due ${formatTime(item.daily_time)}` : undefined
          }
          onPress={() => setSelection({ item, task })}
        />
      ))}
      {unfinishedItems.length === 0 && (
        <AppText color="mutedText">Nothing is left to do on this day.</AppText>
      )}
      {selection && (
        <CompletionTimeSheet
          {...selection}
          consumer={consumer}
          date={date}
          onSave={onSave}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}

interface MarkDoneSheetProps {
  /** Without it, the sheet first asks for the person. */
  consumerId: string | undefined;
  onClose(): void;
}

export function MarkDoneSheet({
  consumerId,
  onClose,
}: MarkDoneSheetProps): ReactNode {
  const consumers = useAppSelector(selectTeamConsumers);
  const [selectedId, setSelectedId] = useState(consumerId);
  const consumer =
    consumers.length === 1
      ? consumers[0]
      : consumers.find(({ id }) => id === selectedId);
  return (
    <BottomSheet
      title={
        consumer
          ? `What did ${consumer.display_name} finish?`
          : 'Who finished something?'
      }
      onClose={onClose}
    >
      {consumer ? (
        <UnfinishedItems consumer={consumer} onSave={onClose} />
      ) : (
        consumers.map(({ id, display_name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={display_name} />}
            title={display_name}
            onPress={() => setSelectedId(id)}
          />
        ))
      )}
    </BottomSheet>
  );
}
