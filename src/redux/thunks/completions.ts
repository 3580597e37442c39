import { buildCreate } from '../../domain/changes';
import { deriveOccurrenceId, type Occurrence } from '../../domain/ids';
import { getTimestamp } from '../../domain/time';
import type { Completion, ListItem } from '../../domain/types';
import { selectRow } from '../selectors/rows';
import { getProgressKey } from '../slices/progressSlice';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

/** Records Done with the occurrence's prompts. A second Done records nothing. */
export function completeOccurrence(
  item: ListItem,
  occurrence: Occurrence,
  source: Completion['source'],
): AppThunk {
  return (dispatch, getState, clock) => {
    const state = getState();
    const id = deriveOccurrenceId(occurrence);
    const consumer = selectRow(state, 'consumers', occurrence.consumer_id);
    if (!consumer || selectRow(state, 'completions', id)) {
      return;
    }
    const now = clock.getTime();
    const progress = state.progress[getProgressKey(occurrence)];
    const change = buildCreate(
      'completions',
      { id, team_id: item.team_id },
      {
        ...occurrence,
        task_id: item.task_id,
        completed_at: new Date(now).toISOString(),
        prompts: progress?.prompts ?? 0,
        step_prompts: progress?.stepPrompts ?? {},
        overdue:
          item.daily_time !== null &&
          now >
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

export function removeCompletion(completion: Completion): AppThunk {
  return enqueueChanges([
    {
      table: 'completions',
      operation: 'delete',
      team_id: completion.team_id,
      row_id: completion.id,
      payload: { device_id: completion.device_id },
    },
  ]);
}
