import { useCallback } from 'react';
import { showToast, type ToastAction } from '../components/ToastHost/showToast';
import type { Consumer, Task } from '../domain/types';
import { useAppStore } from '../redux/hooks';
import {
  selectCanAddItems,
  selectDefaultWeekdays,
} from '../redux/selectors/listItems';
import { selectPossessive } from '../redux/selectors/self';
import { selectEntryTask } from '../redux/selectors/tasks';
import {
  addListItem,
  type ItemSchedule,
  positionItemsByTime,
  removeListItem,
  skipPassedOccurrence,
} from '../redux/thunks/listItems';
import { ERROR_MESSAGES } from '../services/api/errorMessages';

interface NewItem {
  entryKey: string;
  schedule?: Partial<ItemSchedule>;
  skipsPassedTime?: boolean;
}

interface AddedItem {
  id: string;
  team_id: string;
  task: Task;
  consumer: Consumer;
  /** The weekdays to which the item was limited by default. */
  workdays: number[] | null;
}

export type AddedItems = [AddedItem, ...AddedItem[]];

/**
 * Returns a function that adds each item to each person's list and offers Undo.
 * With `onSetTime`, it also offers "Set time".
 */
export function useAddToLists(
  onSetTime?: (addedItems: AddedItems) => void,
): (newItems: NewItem[], consumers: Consumer[]) => void {
  const store = useAppStore();
  return useCallback(
    (newItems, consumers) => {
      const state = store.getState();
      const items = newItems.flatMap(({ entryKey, ...options }) => {
        const task = selectEntryTask(state, entryKey);
        return task ? { task, ...options } : [];
      });
      if (
        consumers.some(
          consumer => !selectCanAddItems(state, consumer.id, items.length),
        )
      ) {
        showToast(ERROR_MESSAGES.too_many_items);
        return;
      }
      const addedItems = consumers.flatMap(consumer => {
        const consumerItems = items.map(
          ({ task, schedule, skipsPassedTime }) => {
            const workdays = schedule
              ? null
              : selectDefaultWeekdays(state, consumer, task);
            const id = store.dispatch(
              addListItem(
                consumer.id,
                task,
                schedule ?? { weekdays: workdays },
              ),
            );
            if (skipsPassedTime) {
              store.dispatch(skipPassedOccurrence(id, consumer, schedule));
            }
            return { id, team_id: task.team_id, task, consumer, workdays };
          },
        );
        store.dispatch(
          positionItemsByTime(
            consumer.id,
            consumerItems.map(({ id }) => id),
          ),
        );
        return consumerItems;
      });
      const subject =
        items.length === 1 ? items[0]?.task.title : `${items.length} tasks`;
      const destination =
        consumers[0] && consumers.length === 1
          ? `${selectPossessive(state, consumers[0])} list`
          : `${consumers.length} lists`;
      const actions: ToastAction[] = [
        {
          label: 'Undo',
          onPress: () =>
            addedItems.forEach(item => store.dispatch(removeListItem(item))),
        },
      ];
      const [firstItem, ...otherItems] = addedItems;
      if (onSetTime && firstItem) {
        actions.unshift({
          label: 'Set time',
          onPress: () => onSetTime([firstItem, ...otherItems]),
        });
      }
      const dayNote = addedItems.some(item => item.workdays)
        ? ', on workdays'
        : '';
      showToast(`${subject} added to ${destination}${dayNote}`, ...actions);
    },
    [onSetTime, store],
  );
}
