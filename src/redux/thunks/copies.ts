import { buildCreate, buildDelete } from '../../domain/changes';
import { generateId } from '../../domain/ids';
import type { Consumer, ListItem } from '../../domain/types';
import { selectNextPosition } from '../selectors/listItems';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';
import { getItemSchedule } from './listItems';

/** Appends a copy of each item, with its schedule, to each target but its owner. Returns the thunk that undoes it. */
export function copyItems(
  items: ListItem[],
  targets: Consumer[],
): AppThunk<AppThunk> {
  return (dispatch, getState) => {
    const changes = targets.flatMap(target => {
      const firstPosition = selectNextPosition(getState(), target.id);
      return items
        .filter(item => item.consumer_id !== target.id)
        .map((item, index) =>
          buildCreate(
            'list_items',
            { id: generateId(), team_id: item.team_id },
            {
              ...getItemSchedule(item),
              consumer_id: target.id,
              task_id: item.task_id,
              position: firstPosition + index,
            },
          ),
        );
    });
    dispatch(enqueueChanges(changes));
    return enqueueChanges(
      changes.map(({ row_id, team_id }) =>
        buildDelete('list_items', { id: row_id, team_id }),
      ),
    );
  };
}
