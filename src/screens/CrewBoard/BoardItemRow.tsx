import { memo, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { SelectableRow } from '../../components/SelectableRow/SelectableRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { formatTime, formatTimestamp } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { type DayItem, selectZoneSuffix } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import type { RootState } from '../../redux/store';

interface BoardItemRowProps {
  consumer: Consumer;
  dayItem: DayItem;
  isSelected: boolean;
  /** Absent when the item cannot be moved or copied. */
  onSelect?(dayItems: DayItem[], isSelected: boolean): void;
}

function describeTime(
  state: RootState,
  consumer: Consumer,
  { item, completion, isOverdue }: DayItem,
): string | null {
  const zoneSuffix = selectZoneSuffix(state, consumer);
  if (completion) {
    return `Done at ${formatTimestamp(completion.completed_at, consumer.timezone)}${zoneSuffix}`;
  }
  return (
    item.daily_time &&
    `${isOverdue ? 'Was due at ' : ''}${formatTime(item.daily_time)}${zoneSuffix}`
  );
}

function describeItem(
  state: RootState,
  consumer: Consumer,
  dayItem: DayItem,
): string {
  const owner = selectRow(state, 'consumers', dayItem.item.consumer_id);
  return [
    describeTime(state, consumer, dayItem),
    owner && owner.id !== consumer.id && `From ${owner.display_name}'s list`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const BoardItemRow = memo(function BoardItemRow({
  consumer,
  dayItem,
  isSelected,
  onSelect,
}: BoardItemRowProps): ReactNode {
  const description = useAppSelector(state =>
    describeItem(state, consumer, dayItem),
  );
  const rowProps = {
    leading: <TaskPicture task={dayItem.task} size={44} />,
    title: dayItem.task.title,
    description,
  };
  return onSelect ? (
    <SelectableRow
      role="checkbox"
      isSelected={isSelected}
      onPress={() => onSelect([dayItem], !isSelected)}
      {...rowProps}
    />
  ) : (
    <ListRow {...rowProps} />
  );
});
