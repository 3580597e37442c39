import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { formatNames } from '../../domain/formatting';
import type { Task } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import { selectCanEdit } from '../../redux/selectors/session';
import {
  selectTaskConsumers,
  selectWritableTask,
} from '../../redux/selectors/tasks';

/** Explains a save that makes a copy or affects several people. */
export function SaveNotice({
  original,
  itemId,
}: {
  original: Task | null;
  itemId?: string;
}): ReactNode {
  const taskId = original?.id ?? '';
  const canEdit = useAppSelector(selectCanEdit);
  const row = useAppSelector(state => selectRow(state, 'tasks', taskId));
  const writableRow = useAppSelector(state =>
    selectWritableTask(state, taskId),
  );
  const consumers = useAppSelector(state => selectTaskConsumers(state, taskId));
  const item = useAppSelector(state => selectRow(state, 'list_items', itemId));
  const itemOwner = consumers.find(({ id }) => id === item?.consumer_id);

  if (!canEdit) {
    return (
      <Banner
        tone="warning"
        icon={Eye}
        message="You're now a viewer in this team, so you can't save changes."
      />
    );
  }
  if (original?.source === 'custom' && !row) {
    return (
      <Banner
        tone="warning"
        icon={Trash2}
        message="This task was removed. Saving makes a new one."
      />
    );
  }
  if (original && !writableRow) {
    return (
      <Banner
        icon={Copy}
        message={
          itemOwner
            ? `Saving makes your own copy for ${itemOwner.display_name}'s list.`
            : 'Saving makes your own copy of this task.'
        }
      />
    );
  }
  return (
    consumers.length > 1 && (
      <Banner
        icon={Users}
        message={`Saving changes this task for ${formatNames(consumers)}.`}
      />
    )
  );
}
