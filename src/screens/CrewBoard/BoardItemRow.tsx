import { memo, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { SelectableRow } from '../../components/SelectableRow/SelectableRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import { describeItem } from './itemDescriptions';

interface BoardItemRowProps {
  consumer: Consumer;
  dayItem: DayItem;
  isSelected: boolean;
  /** Absent when the item cannot be moved or copied. */
  onSelect?(dayItems: DayItem[], isSelected: boolean): void;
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
