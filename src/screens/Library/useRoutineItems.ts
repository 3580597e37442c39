import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Routine, RoutineItem } from '../../catalog/types';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectItemCountsByEntryKey } from '../../redux/selectors/tasks';

export interface SelectableRoutineItem extends RoutineItem {
  isSelected: boolean;
  /** The chosen people who already have the task on their list. */
  existingConsumerNames: string[];
}

/** A task that a chosen person already has starts unselected, so that medicine is not listed twice by default. */
export function useRoutineItems(
  routine: Routine,
  consumers: Consumer[],
): {
  items: SelectableRoutineItem[];
  toggleItem(item: SelectableRoutineItem): void;
} {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  const itemCounts = useAppSelector(
    state => consumers.map(({ id }) => selectItemCountsByEntryKey(state, id)),
    shallowEqual,
  );
  return {
    items: routine.items.map(item => {
      const existingConsumerNames = consumers
        .filter((_, index) => itemCounts[index]?.has(item.taskKey))
        .map(consumer => consumer.display_name);
      return {
        ...item,
        existingConsumerNames,
        isSelected:
          overrides[item.taskKey] ?? existingConsumerNames.length === 0,
      };
    }),
    toggleItem: item =>
      setOverrides({ ...overrides, [item.taskKey]: !item.isSelected }),
  };
}
