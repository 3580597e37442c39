import { randomUUID } from 'node:crypto';
import { deriveId } from '../../src/outbox/derivedIds.js';
import { START_DATE, START_TIME } from './testServer.js';

// Builders of Outbox entries. A client's sendEntries adds team_id and updated_at.

export function buildCreate(table, payload, rowId = randomUUID()) {
  return {
    id: randomUUID(),
    table,
    operation: 'create',
    row_id: rowId,
    payload,
  };
}

export function buildUpdate(table, rowId, payload) {
  return {
    id: randomUUID(),
    table,
    operation: 'update',
    row_id: rowId,
    payload,
  };
}

export function buildDelete(table, rowId, payload = {}) {
  return {
    id: randomUUID(),
    table,
    operation: 'delete',
    row_id: rowId,
    payload,
  };
}

export function buildReorder(consumerId, orderedIds) {
  return {
    id: randomUUID(),
    table: 'list_items',
    operation: 'reorder',
    row_id: consumerId,
    payload: { ordered_ids: orderedIds },
  };
}

export function buildConsumerEntry(fields = {}) {
  return buildCreate('consumers', {
    display_name: 'Maya',
    age_band: 'adult',
    pin_hash: 'salt:hash',
    timezone: 'America/Chicago',
    list_layout: 'whole_list',
    voice: 'builtin',
    speech_rate: 1,
    ...fields,
  });
}

export function buildTaskEntry(fields = {}, rowId = randomUUID()) {
  const defaults = {
    source: 'custom',
    builtin_key: null,
    title: 'Feed the cat',
    spoken_text: '',
    category: null,
    age_bands: ['adult'],
    setting: 'home',
    image_ref: 'catalog:brush_teeth.png',
    audio_ref: null,
    video_ref: null,
    steps: [],
  };
  return buildCreate('tasks', { ...defaults, ...fields }, rowId);
}

export function buildStep(fields) {
  return {
    id: 'first',
    text: '',
    image_ref: null,
    audio_ref: null,
    video_ref: null,
    ...fields,
  };
}

export function buildItemEntry(fields) {
  return buildCreate('list_items', {
    position: 0,
    daily_time: null,
    weekdays: null,
    on_date: null,
    choosable: false,
    ...fields,
  });
}

function buildDatedEntry(table, item, fields) {
  const payload = {
    list_item_id: item.id,
    consumer_id: item.consumer_id,
    local_date: START_DATE,
    ...fields,
  };
  return buildCreate(
    table,
    payload,
    deriveId(payload.list_item_id, payload.consumer_id, payload.local_date),
  );
}

export function buildExceptionEntry(item, fields) {
  return buildDatedEntry('schedule_exceptions', item, fields);
}

export function buildCompletionEntry(item, fields = {}) {
  return buildDatedEntry('completions', item, {
    task_id: item.task_id,
    completed_at: START_TIME,
    prompts: 0,
    step_prompts: {},
    overdue: false,
    device_id: randomUUID(),
    source: 'consumer',
    ...fields,
  });
}

export function buildUndoEntry(completionEntry) {
  return buildDelete('completions', completionEntry.row_id, {
    device_id: completionEntry.payload.device_id,
    completed_at: completionEntry.payload.completed_at,
  });
}

export function buildAbsenceEntry(consumerId, localDate = START_DATE) {
  return buildCreate(
    'absences',
    { consumer_id: consumerId, local_date: localDate },
    deriveId(consumerId, localDate),
  );
}

function buildMove(item, target, fields) {
  return {
    id: randomUUID(),
    table: 'list_items',
    operation: 'move',
    row_id: item.id,
    payload: {
      consumer_id: target.id,
      known_move_ids: [],
      ignores_absence: false,
      ...fields,
    },
  };
}

export function buildDayMove(item, target, fields = {}) {
  return buildMove(item, target, {
    scope: 'day',
    day_timestamp: START_TIME,
    ...fields,
  });
}

export function buildPermanentMove(item, target, fields = {}) {
  return buildMove(item, target, {
    scope: 'permanent',
    position: 0,
    ...fields,
  });
}
