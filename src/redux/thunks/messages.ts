import { buildCreate, buildDelete } from '../../domain/changes';
import { generateId } from '../../domain/ids';
import type { Fields, Message, OutboxEntry } from '../../domain/types';
import { dismissFailures, removeRowEntries } from '../slices/outboxSlice';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

export function sendMessage(
  teamId: string,
  { body, attachment }: Fields<'messages'>,
): AppThunk {
  return enqueueChanges([
    buildCreate(
      'messages',
      { id: generateId(), team_id: teamId },
      { body: body.trim(), attachment },
    ),
  ]);
}

/** The retry gets a new entry id, because the server repeats its answer to a known one. */
export function retryMessage(failedEntry: OutboxEntry): AppThunk {
  return dispatch => {
    dispatch(enqueueChanges([failedEntry]));
    dispatch(dismissFailures([failedEntry.id]));
  };
}

/** Also cancels a waiting message and its upload. The delete is sent anyway, since the create can be in flight. */
export function deleteMessage(key: Pick<Message, 'id' | 'team_id'>): AppThunk {
  return dispatch => {
    dispatch(removeRowEntries(key.id));
    dispatch(enqueueChanges([buildDelete('messages', key)]));
  };
}
