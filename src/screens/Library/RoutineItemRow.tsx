import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { SelectableRow } from '../../components/SelectableRow/SelectableRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { formatList, formatTime } from '../../domain/formatting';
import { getCatalogEntry } from '../../domain/library';
import type { SelectableRoutineItem } from './useRoutineItems';

interface RoutineItemRowProps {
  item: SelectableRoutineItem;
  usesSuggestedTime: boolean;
  /** Without it the row is read-only. */
  onToggle?(): void;
}

export function RoutineItemRow({
  item,
  usesSuggestedTime,
  onToggle,
}: RoutineItemRowProps): ReactNode {
  const { taskKey, suggestedTime, existingConsumerNames, isSelected } = item;
  const entry = getCatalogEntry(taskKey);
  const notes = [
    suggestedTime &&
      `${usesSuggestedTime ? 'Alert at' : 'Suggested:'} ${formatTime(suggestedTime)}`,
    existingConsumerNames.length > 0 &&
      `Already on the list for ${formatList(existingConsumerNames)}`,
  ];
  const rowProps = {
    leading: <TaskPicture task={entry} size={56} />,
    title: entry.title,
    description: notes.filter(Boolean).join('\n'),
  };
  return onToggle ? (
    <SelectableRow
      role="checkbox"
      isSelected={isSelected}
      onPress={onToggle}
      {...rowProps}
    />
  ) : (
    <ListRow {...rowProps} />
  );
}
