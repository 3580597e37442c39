import {
  buildCreate,
  buildDelete,
  buildUpdates,
  type UpdateFields,
} from '../../domain/changes';
import { generateId } from '../../domain/ids';
import type { Consumer, Fields } from '../../domain/types';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

/** Returns the id of the new consumer. */
export function createConsumer(
  teamId: string,
  fields: Fields<'consumers'>,
  id: string = generateId(),
): AppThunk<string> {
  return dispatch => {
    dispatch(
      enqueueChanges([
        buildCreate('consumers', { id, team_id: teamId }, fields),
      ]),
    );
    return id;
  };
}

export function deleteConsumer(consumer: Consumer): AppThunk {
  return enqueueChanges([buildDelete('consumers', consumer)]);
}

export function updateConsumer(
  consumer: Consumer,
  fields: UpdateFields<'consumers'>,
): AppThunk {
  return enqueueChanges(buildUpdates('consumers', consumer, fields));
}
