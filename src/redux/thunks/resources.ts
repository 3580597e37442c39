import {
  buildCreate,
  buildUpdates,
  pickChangedFields,
} from '../../domain/changes';
import type { Fields, Resource } from '../../domain/types';
import { selectRow } from '../selectors/rows';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

/** Creates or revives the resource, or updates the fields that differ from `initialValues`. */
export function saveResource(
  key: Pick<Resource, 'id' | 'team_id'>,
  initialValues: Fields<'resources'>,
  { title, note, file }: Fields<'resources'>,
): AppThunk {
  return (dispatch, getState) => {
    const resource = selectRow(getState(), 'resources', key.id);
    const fields = { title: title.trim(), note: note.trim(), file };
    dispatch(
      enqueueChanges(
        resource
          ? buildUpdates(
              'resources',
              resource,
              pickChangedFields(initialValues, fields),
            )
          : [buildCreate('resources', key, fields)],
      ),
    );
  };
}
