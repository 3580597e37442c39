import { deriveId } from '../../src/outbox/derivedIds.js';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildConsumerEntry,
  buildDayMove,
  buildDelete,
  buildExceptionEntry,
  buildPermanentMove,
  buildReorder,
  buildTaskEntry,
  buildUpdate,
} from '../support/entries.js';
import { CONSUMER_WRITERS, DEVICES, EDITORS, NOBODY } from './fixture.js';
import { MESSAGE_OUTBOX_RULES, RESOURCE_OUTBOX_RULES } from './messageRules.js';
import {
  buildItemCopy,
  buildMoveRules,
  buildReferenceRules,
  buildRowRules,
} from './outboxRuleBuilders.js';
import { buildTaskMediaRules } from './taskMediaRules.js';

// A rule is as in routeRules.ts, with buildEntry(fixture) in place of send.

export const OUTBOX_RULES = {
  ...MESSAGE_OUTBOX_RULES,
  ...RESOURCE_OUTBOX_RULES,

  'create consumers': [
    {
      action: 'add a consumer',
      allowed: EDITORS,
      buildEntry: () => buildConsumerEntry(),
    },
    ...buildRowRules('overwrite a consumer', EDITORS, ({ consumer }) => ({
      ...buildConsumerEntry(),
      row_id: consumer.id,
    })),
  ],
  'update consumers': buildRowRules(
    'edit a consumer',
    CONSUMER_WRITERS,
    ({ consumer }) =>
      buildUpdate('consumers', consumer.id, { pin_hash: 'other' }),
  ),
  'delete consumers': buildRowRules(
    'remove a consumer',
    EDITORS,
    ({ consumer }) => buildDelete('consumers', consumer.id),
  ),

  'create tasks': [
    ...buildTaskMediaRules(fields => buildTaskEntry(fields), ['otherDevice']),
    {
      action: 'add a task',
      allowed: [...EDITORS, ...DEVICES],
      buildEntry: () => buildTaskEntry(),
    },
    {
      action: "take the id of another team's built-in task",
      allowed: NOBODY,
      buildEntry: ({ foreignTeam }) =>
        buildTaskEntry({}, deriveId(foreignTeam.teamId, 'brush-teeth')),
    },
    ...buildRowRules('overwrite a task', EDITORS, ({ item }) =>
      buildTaskEntry({}, item.task_id),
    ),
  ],
  'update tasks': [
    ...buildTaskMediaRules((fields, { deviceTask }) =>
      buildUpdate('tasks', deviceTask.id, fields),
    ),
    ...buildRowRules('edit a task', EDITORS, ({ item }) =>
      buildUpdate('tasks', item.task_id, { title: 'Other' }),
    ),
    {
      action: "edit the device's task",
      allowed: CONSUMER_WRITERS,
      buildEntry: ({ deviceTask }) =>
        buildUpdate('tasks', deviceTask.id, { title: 'Other' }),
    },
  ],
  'delete tasks': [
    ...buildRowRules('delete a task', EDITORS, ({ item }) =>
      buildDelete('tasks', item.task_id),
    ),
    {
      action: "delete the device's task",
      allowed: CONSUMER_WRITERS,
      buildEntry: ({ deviceTask }) => buildDelete('tasks', deviceTask.id),
    },
    {
      action: "delete the device's task from another consumer's list",
      allowed: EDITORS,
      async prepare({ owner, otherItem, deviceTask }) {
        await owner.applyEntry(
          buildItemCopy(otherItem, { task_id: deviceTask.id }),
        );
      },
      buildEntry: ({ deviceTask }) => buildDelete('tasks', deviceTask.id),
    },
  ],

  'create list_items': [
    ...buildRowRules('add an item', CONSUMER_WRITERS, ({ item }) =>
      buildItemCopy(item),
    ),
    ...buildReferenceRules(['consumer_id', 'task_id'], buildItemCopy),
    {
      action: "overwrite another consumer's item",
      allowed: EDITORS,
      buildEntry: ({ item, otherItem }) => ({
        ...buildItemCopy(item),
        row_id: otherItem.id,
      }),
    },
  ],
  'update list_items': [
    ...buildRowRules('edit an item', CONSUMER_WRITERS, ({ item }) =>
      buildUpdate('list_items', item.id, { daily_time: '08:00' }),
    ),
    ...buildReferenceRules(['task_id'], (item, fields) =>
      buildUpdate('list_items', item.id, fields),
    ),
  ],
  'delete list_items': buildRowRules(
    'remove an item',
    CONSUMER_WRITERS,
    ({ item }) => buildDelete('list_items', item.id),
  ),
  'reorder list_items': buildRowRules(
    'reorder a list',
    CONSUMER_WRITERS,
    ({ consumer, item }) => buildReorder(consumer.id, [item.id]),
  ),
  'move list_items': [
    ...buildMoveRules('permanent', buildPermanentMove),
    ...buildMoveRules('day', buildDayMove),
  ],

  'create schedule_exceptions': [
    ...buildRowRules('skip an item', CONSUMER_WRITERS, ({ item }) =>
      buildExceptionEntry(item, { kind: 'exclude' }),
    ),
    ...buildReferenceRules(['consumer_id', 'list_item_id'], (item, fields) =>
      buildExceptionEntry(item, { kind: 'include', ...fields }),
    ),
  ],
  'delete schedule_exceptions': buildRowRules(
    'remove an exception',
    CONSUMER_WRITERS,
    ({ exception }) => buildDelete('schedule_exceptions', exception.id),
  ),

  'create absences': buildRowRules('add an absence', EDITORS, ({ consumer }) =>
    buildAbsenceEntry(consumer.id),
  ),
  'delete absences': buildRowRules(
    'remove an absence',
    EDITORS,
    ({ absence }) => buildDelete('absences', absence.id),
  ),

  'create completions': [
    ...buildRowRules('complete an item', CONSUMER_WRITERS, ({ item }) =>
      buildCompletionEntry(item),
    ),
    ...buildReferenceRules(
      ['consumer_id', 'list_item_id', 'task_id'],
      buildCompletionEntry,
    ),
  ],
  'delete completions': buildRowRules(
    'remove a completion',
    CONSUMER_WRITERS,
    ({ completion: { id, device_id, completed_at } }) =>
      buildDelete('completions', id, { device_id, completed_at }),
  ),
};
