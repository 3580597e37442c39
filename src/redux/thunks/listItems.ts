import {
  buildCreate,
  buildDelete,
  buildUpdates,
  type UpdateFields,
} from '../../domain/changes';
import { compareItemPositions, hasTimePassed } from '../../domain/dayList';
import {
  deriveOccurrenceId,
  generateId,
  type Occurrence,
} from '../../domain/ids';
import { getTaskFields } from '../../domain/tasks';
import type {
  Change,
  Consumer,
  ListItem,
  ScheduleException,
  Task,
} from '../../domain/types';
import { selectLocalDateTime } from '../selectors/day';
import {
  selectCurrentItems,
  selectNextPosition,
  selectOrderedItemIds,
} from '../selectors/listItems';
import { selectRow } from '../selectors/rows';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

export type ItemSchedule = Pick<
  ListItem,
  'daily_time' | 'weekdays' | 'on_date' | 'choosable'
>;

export const DEFAULT_SCHEDULE: ItemSchedule = {
  daily_time: null,
  weekdays: null,
  on_date: null,
  choosable: false,
};

export function getItemSchedule({
  daily_time,
  weekdays,
  on_date,
  choosable,
}: ListItem): ItemSchedule {
  return { daily_time, weekdays, on_date, choosable };
}

/** Appends `task` to a person's list and returns the id of the new item. */
export function addListItem(
  consumerId: string,
  task: Task,
  schedule: Partial<ItemSchedule> = {},
): AppThunk<string> {
  return (dispatch, getState) => {
    const changes: Change[] = [];
    if (task.source === 'builtin' && !selectRow(getState(), 'tasks', task.id)) {
      changes.push(
        buildCreate('tasks', task, { ...getTaskFields(task), steps: [] }),
      );
    }
    const id = generateId();
    const position = selectNextPosition(getState(), consumerId);
    changes.push(
      buildCreate(
        'list_items',
        { id, team_id: task.team_id },
        {
          ...DEFAULT_SCHEDULE,
          ...schedule,
          consumer_id: consumerId,
          task_id: task.id,
          position,
        },
      ),
    );
    dispatch(enqueueChanges(changes));
    return id;
  };
}

export function updateListItem(
  item: ListItem,
  fields: UpdateFields<'list_items'>,
): AppThunk {
  return enqueueChanges(buildUpdates('list_items', item, fields));
}

export function removeListItem(
  item: Pick<ListItem, 'id' | 'team_id'>,
): AppThunk {
  return enqueueChanges([buildDelete('list_items', item)]);
}

/** Revives a removed item under its own id, so that it keeps its completions. */
export function restoreListItem(item: ListItem): AppThunk {
  const { id, team_id, updated_at, deleted_at, recent_moves, ...fields } = item;
  return enqueueChanges([buildCreate('list_items', { id, team_id }, fields)]);
}

function reorderList(
  { team_id, consumer_id }: Pick<ListItem, 'team_id' | 'consumer_id'>,
  orderedIds: string[],
): AppThunk {
  return enqueueChanges([
    {
      table: 'list_items',
      operation: 'reorder',
      team_id,
      row_id: consumer_id,
      payload: { ordered_ids: orderedIds },
    },
  ]);
}

/** Moves an item by `offset` positions within its list. A negative offset moves it up. */
export function moveListItem(item: ListItem, offset: number): AppThunk {
  return (dispatch, getState) => {
    const currentIds = selectOrderedItemIds(getState(), item.consumer_id);
    const orderedIds = currentIds.filter(id => id !== item.id);
    orderedIds.splice(currentIds.indexOf(item.id) + offset, 0, item.id);
    dispatch(reorderList(item, orderedIds));
  };
}

/** Moves items that were just appended, as one block, before the first item with a later time. */
export function positionItemsByTime(
  consumerId: string,
  newItemIds: string[],
): AppThunk {
  return (dispatch, getState) => {
    const items = [...selectCurrentItems(getState(), consumerId)].sort(
      compareItemPositions,
    );
    const timedItem = items.find(
      item => item.daily_time && newItemIds.includes(item.id),
    );
    const startTime = timedItem?.daily_time;
    if (!startTime) {
      return;
    }
    const otherItems = items.filter(item => !newItemIds.includes(item.id));
    const index = otherItems.findIndex(
      item => item.daily_time && item.daily_time > startTime,
    );
    if (index >= 0) {
      const orderedIds = otherItems.map(item => item.id);
      orderedIds.splice(index, 0, ...newItemIds);
      dispatch(reorderList(timedItem, orderedIds));
    }
  };
}

/** Includes or excludes one occurrence. A `kind` of null restores the item's own schedule. */
export function setScheduleException(
  teamId: string,
  occurrence: Occurrence,
  kind: ScheduleException['kind'] | null,
): AppThunk {
  const key = { id: deriveOccurrenceId(occurrence), team_id: teamId };
  return enqueueChanges([
    kind
      ? buildCreate('schedule_exceptions', key, { ...occurrence, kind })
      : buildDelete('schedule_exceptions', key),
  ]);
}

/** Excludes the item from today's list when `schedule` would make it overdue at once. */
export function skipPassedOccurrence(
  itemId: string,
  consumer: Consumer,
  schedule: Partial<ItemSchedule> = {},
): AppThunk {
  return (dispatch, getState) => {
    const now = selectLocalDateTime(getState(), consumer.timezone);
    if (hasTimePassed({ ...DEFAULT_SCHEDULE, ...schedule }, now)) {
      dispatch(
        setScheduleException(
          consumer.team_id,
          {
            list_item_id: itemId,
            consumer_id: consumer.id,
            local_date: now.date,
          },
          'exclude',
        ),
      );
    }
  };
}
