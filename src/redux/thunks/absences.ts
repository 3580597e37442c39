import { buildCreate, buildDelete, type RowKey } from '../../domain/changes';
import { deriveAbsenceId } from '../../domain/ids';
import type { Consumer } from '../../domain/types';
import type { AppThunk } from '../store';
import { enqueueChanges } from './changes';

function getAbsenceKey(consumer: Consumer, date: string): RowKey {
  return { id: deriveAbsenceId(consumer.id, date), team_id: consumer.team_id };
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
