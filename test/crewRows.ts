import { deriveId, generateId } from '../src/domain/ids';
import { buildConsumer, buildDevice, buildException } from './factories';

export const MAYA = buildConsumer();

export function buildWorker(name) {
  return { ...MAYA, id: deriveId(name), display_name: name };
}

export const AMIR = buildWorker('Amir');
export const ROSA = buildWorker('Rosa');
export const TOM = buildWorker('Tom');

/** Returns the server rows of a crew of four, each with a healthy phone. */
export function buildCrewRows(rows = {}) {
  const consumers = [AMIR, MAYA, ROSA, TOM];
  return {
    consumers,
    devices: consumers.map(({ id }) => buildDevice({ consumer_id: id })),
    ...rows,
  };
}

/** Returns the exceptions of one of Maya's items that `assignee` has for today. */
export function buildDayMoveExceptions(item, assignee) {
  const move_id = generateId();
  return [
    buildException(item, { kind: 'exclude', move_id }),
    buildException(item, {
      kind: 'include',
      consumer_id: assignee.id,
      move_id,
    }),
  ];
}

export function listInclusions(server) {
  return server
    .listLiveRows('schedule_exceptions')
    .filter(row => row.kind === 'include');
}
