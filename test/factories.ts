import { findCatalogTask } from '../src/catalog/catalogTasks';
import {
  deriveAbsenceId,
  deriveId,
  deriveOccurrenceId,
  generateId,
} from '../src/domain/ids';
import { hashPin } from '../src/domain/pin';
import { buildBuiltinTask } from '../src/domain/tasks';

/** Tuesday, 09:00 in America/Chicago. */
export const START_TIME = '2027-01-12T15:00:00.000Z';
export const TODAY = '2027-01-12';
export const PIN = '1234';
export const TEAM_ID = deriveId('team');
export const CONSUMER_ID = deriveId('consumer');
export const PROFILE = {
  id: deriveId('sam@example.com'),
  email: 'sam@example.com',
  display_name: 'Sam',
};

function buildRow(fields) {
  return {
    id: generateId(),
    team_id: TEAM_ID,
    updated_at: '2027-01-01T00:00:00.000Z',
    deleted_at: null,
    ...fields,
  };
}

function buildOccurrenceRow(fields) {
  const row = { consumer_id: CONSUMER_ID, local_date: TODAY, ...fields };
  return buildRow({ id: deriveOccurrenceId(row), ...row });
}

export function buildTeam(fields = {}) {
  return {
    id: TEAM_ID,
    name: 'Test team',
    kind: 'family',
    owner_id: PROFILE.id,
    ...fields,
  };
}

export function buildMembership(fields = {}) {
  return buildRow({
    profile_id: PROFILE.id,
    email: PROFILE.email,
    display_name: PROFILE.display_name,
    role: 'owner',
    ...fields,
  });
}

export function buildConsumer(fields = {}) {
  return buildRow({
    id: CONSUMER_ID,
    display_name: 'Maya',
    age_band: 'adult',
    pin_hash: hashPin(PIN, 'salt'),
    timezone: 'America/Chicago',
    list_layout: 'whole_list',
    voice: 'builtin',
    speech_rate: 1,
    list_version: 0,
    ...fields,
  });
}

export function buildDevice(fields = {}) {
  return buildRow({
    consumer_id: CONSUMER_ID,
    installation_id: generateId(),
    profile_id: null,
    name: 'iPhone',
    notifications_enabled: true,
    exact_alarms_enabled: true,
    alerts_end_date: null,
    storage_full: false,
    list_version: 0,
    last_sync_at: START_TIME,
    ...fields,
  });
}

export function buildTask(taskKey = 'brush-teeth', fields = {}) {
  return { ...buildBuiltinTask(findCatalogTask(taskKey), TEAM_ID), ...fields };
}

/** `taskKey` names a catalog task. */
export function buildListItem({ taskKey = 'brush-teeth', ...fields } = {}) {
  return buildRow({
    consumer_id: CONSUMER_ID,
    task_id: deriveId(TEAM_ID, taskKey),
    position: 0,
    daily_time: null,
    weekdays: null,
    on_date: null,
    choosable: false,
    recent_moves: [],
    ...fields,
  });
}

export function buildException(item, fields) {
  return buildOccurrenceRow({
    list_item_id: item.id,
    move_id: null,
    ...fields,
  });
}

export function buildAbsence(fields = {}) {
  const row = { consumer_id: CONSUMER_ID, local_date: TODAY, ...fields };
  return buildRow({
    id: deriveAbsenceId(row.consumer_id, row.local_date),
    ...row,
  });
}

export function buildCompletion(item, fields = {}) {
  return buildOccurrenceRow({
    list_item_id: item.id,
    task_id: item.task_id,
    completed_at: START_TIME,
    prompts: 0,
    step_prompts: {},
    overdue: false,
    device_id: deriveId('device'),
    source: 'consumer',
    ...fields,
  });
}

export function buildPersonRows(fields = {}) {
  return {
    consumer: buildConsumer(),
    items: [],
    exceptions: [],
    absences: [],
    completions: [],
    ...fields,
  };
}

export function buildMessage(sequence, fields = {}) {
  return buildRow({
    sequence,
    author_id: deriveId('priya@example.com'),
    author_name: 'Priya',
    body: `Message ${sequence}`,
    attachment: null,
    sent_at: START_TIME,
    ...fields,
  });
}

/** Newest first. */
export function buildMessages(firstSequence, lastSequence) {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    buildMessage(lastSequence - index),
  );
}

export function buildResource(fields = {}) {
  return buildRow({ title: 'Pharmacy', note: '', file: null, ...fields });
}
