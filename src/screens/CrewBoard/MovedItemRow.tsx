import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import type { Occurrence } from '../../domain/ids';
import { useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import { selectTask } from '../../redux/selectors/tasks';
import { describeMovedItem } from './itemDescriptions';

/** One of a person's own items that is on another list today. */
export function MovedItemRow({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactNode {
  const description = useAppSelector(state =>
    describeMovedItem(state, occurrence),
  );
  const task = useAppSelector(state => {
    const item = selectRow(state, 'list_items', occurrence.list_item_id);
    return item && selectTask(state, item.task_id);
  });
  return (
    task && (
      <ListRow
        leading={<TaskPicture task={task} size={44} />}
        title={task.title}
        description={description}
      />
    )
  );
}
