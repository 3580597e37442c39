import { showToast } from '../../components/ToastHost/showToast';
import { MAX_ITEMS_PER_LIST } from '../../constants/limits';
import type { Consumer, Task } from '../../domain/types';
import { useAppStore } from '../../redux/hooks';
import { selectOwnItems } from '../../redux/selectors/listItems';
import { addListItem, removeListItem } from '../../redux/thunks/listItems';
import { ERROR_MESSAGES } from '../../services/api/errorMessages';

/** Returns a function that appends each task to each person's list and offers Undo. */
export function useAddToLists(): (
  tasks: Task[],
  consumers: Consumer[],
) => void {
  const store = useAppStore();
  return (tasks, consumers) => {
    if (
      consumers.some(
        consumer =>
          selectOwnItems(store.getState(), consumer.id).length + tasks.length >
          MAX_ITEMS_PER_LIST,
      )
    ) {
      showToast(ERROR_MESSAGES.too_many_items);
      return;
    }
    const addedItems = consumers.flatMap(consumer =>
      tasks.map(task => ({
        id: store.dispatch(addListItem(consumer.id, task)),
        team_id: task.team_id,
      })),
    );
    const subject =
      tasks.length === 1 ? tasks[0]?.title : `${tasks.length} tasks`;
    const destination =
      consumers.length === 1
        ? `${consumers[0]?.display_name}'s list`
        : `${consumers.length} lists`;
    showToast(`${subject} added to ${destination}`, {
      label: 'Undo',
      onPress: () =>
        addedItems.forEach(item => store.dispatch(removeListItem(item))),
    });
  };
}
