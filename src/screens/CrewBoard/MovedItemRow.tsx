import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import type { Occurrence } from '../../domain/ids';
import { useAppSelector } from '../../redux/hooks';
import { selectDayAssignee } from '../../redux/selectors/assignments';
import { selectRow } from '../../redux/selectors/rows';
import { selectTask } from '../../redux/selectors/tasks';

/** One of a person's own items that is on another list today. */
export function MovedItemRow({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactNode {
  const assignee = useAppSelector(state =>
    selectDayAssignee(state, occurrence),
  );
  const task = useAppSelector(state => {
    const item = selectRow(state, 'list_items', occurrence.list_item_id);
    return item && selectTask(state, item.task_id);
  });
  return (
    task &&
    assignee && (
      <ListRow
        leading={<TaskPicture task={task} size={44} />}
        title={task.title}
        description={`With ${assignee.display_name} today`}
      />
    )
  );
}
