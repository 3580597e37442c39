import { buildCreate, buildDelete } from '../../domain/changes';
import { deriveId } from '../../domain/ids';
import type { Consumer } from '../../domain/types';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

function getAbsenceKey(
  consumer: Consumer,
  date: string,
): { id: string; team_id: string } {
  return { id: deriveId(consumer.id, date), team_id: consumer.team_id };
}

export function addAbsence(consumer: Consumer, date: string): AppThunk {
  return enqueueChanges([
    buildCreate('absences', getAbsenceKey(consumer, date), {
      consumer_id: consumer.id,
      local_date: date,
    }),
  ]);
}

export function removeAbsence(consumer: Consumer, date: string): AppThunk {
  return enqueueChanges([
    buildDelete('absences', getAbsenceKey(consumer, date)),
  ]);
}
