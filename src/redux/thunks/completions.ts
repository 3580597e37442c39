import { buildCreate } from '../../domain/changes';
import { deriveOccurrenceId, type Occurrence } from '../../domain/ids';
import {
  getTimestamp,
  truncateToMinute,
  type LocalDateTime,
} from '../../domain/time';
import type { Completion, Consumer, ListItem } from '../../domain/types';
import { selectRow } from '../selectors/rows';
import { getProgressKey } from '../slices/progressSlice';
import type { AppThunk, RootState } from '../store';
import { enqueueChanges } from './changes';

export type CompletableItem = Pick<ListItem, 'id' | 'task_id' | 'daily_time'>;

/** The server can refuse an unsent change of the item's task, and would then refuse a Done that names the new one. */
function selectSyncedTaskId(state: RootState, item: CompletableItem): string {
  return (state.localCopy.list_items[item.id] ?? item).task_id;
}

/**
 * Records Done with the occurrence's prompts, at `completedTime` or now. A second Done records
 * nothing.
 */
export function completeOccurrence(
  item: CompletableItem,
  occurrence: Occurrence,
  source: Completion['source'],
  completedTime?: number,
): AppThunk {
  return (dispatch, getState, clock) => {
    const state = getState();
    const id = deriveOccurrenceId(occurrence);
    const consumer = selectRow(state, 'consumers', occurrence.consumer_id);
    if (!consumer || selectRow(state, 'completions', id)) {
      return;
    }
    const time = completedTime ?? clock.getTime();
    const progress = state.progress[getProgressKey(occurrence)];
    const change = buildCreate(
      'completions',
      { id, team_id: consumer.team_id },
      {
        ...occurrence,
        task_id:
          source === 'consumer'
            ? selectSyncedTaskId(state, item)
            : item.task_id,
        completed_at: new Date(time).toISOString(),
        prompts: progress?.prompts ?? 0,
        step_prompts: progress?.stepPrompts ?? {},
        overdue:
          item.daily_time !== null &&
          truncateToMinute(time) >
            getTimestamp(
              { date: occurrence.local_date, time: item.daily_time },
              consumer.timezone,
            ),
        device_id: state.installation.id,
        source,
      },
    );
    dispatch(enqueueChanges([change]));
  };
}

/** Records that a caregiver saw the person finish `item` at a time in the person's zone. */
export function markItemDone(
  item: CompletableItem,
  consumer: Consumer,
  localDateTime: LocalDateTime,
): AppThunk {
  return completeOccurrence(
    item,
    {
      list_item_id: item.id,
      consumer_id: consumer.id,
      local_date: localDateTime.date,
    },
    'caregiver',
    getTimestamp(localDateTime, consumer.timezone),
  );
}

export function removeCompletion(completion: Completion): AppThunk {
  return enqueueChanges([
    {
      table: 'completions',
      operation: 'delete',
      team_id: completion.team_id,
      row_id: completion.id,
      payload: {
        device_id: completion.device_id,
        completed_at: completion.completed_at,
      },
    },
  ]);
}
