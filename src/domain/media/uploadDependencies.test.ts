import { generateId } from '../ids';
import { filterSendableEntries } from './uploadDependencies';

const ref = `${generateId()}.mp4`;

function buildEntry(table, operation, row_id, payload = {}) {
  return { table, operation, row_id, payload };
}

const newTask = buildEntry('tasks', 'create', 'task', {
  steps: [{ video_ref: ref }],
});
const taskUpdate = buildEntry('tasks', 'update', 'task', { video_ref: ref });
const newItem = buildEntry('list_items', 'create', 'item', { task_id: 'task' });
const completion = buildEntry('completions', 'create', 'occurrence', {
  list_item_id: 'item',
  task_id: 'task',
});

test.each([
  [
    'a later edit of the task',
    [buildEntry('tasks', 'update', 'task', { title: 'New' })],
  ],
  ['an item of the task', [newItem]],
  [
    'an exception of that item',
    [
      newItem,
      buildEntry('schedule_exceptions', 'create', 'occurrence', {
        list_item_id: 'item',
      }),
    ],
  ],
  [
    'a completion and its Undo',
    [newItem, completion, buildEntry('completions', 'delete', 'occurrence')],
  ],
  [
    'a reorder with that item',
    [
      newItem,
      buildEntry('list_items', 'reorder', 'consumer', {
        ordered_ids: ['other', 'item'],
      }),
    ],
  ],
])('a new task that waits for an upload blocks %s', (_description, entries) => {
  expect(filterSendableEntries([newTask, ...entries], [ref])).toEqual([]);
});

test('a task that waits for an upload does not block an unrelated entry', () => {
  const otherItem = buildEntry('list_items', 'create', 'other', {
    task_id: 'other task',
  });

  expect(filterSendableEntries([newTask, otherItem], [ref])).toEqual([
    otherItem,
  ]);
});

test('a completion does not wait for an edit of its existing task', () => {
  expect(filterSendableEntries([taskUpdate, completion], [ref])).toEqual([
    completion,
  ]);
});
