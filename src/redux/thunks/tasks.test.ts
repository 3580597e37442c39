import { buildListItem, buildTask } from '../../../test/factories';
import {
  createPairedServices,
  createSignedInServices,
  createTestServer,
} from '../../../test/testPhones';
import { generateId } from '../../domain/ids';
import { selectUnsentEntries } from '../selectors/outbox';
import { selectRow } from '../selectors/rows';
import { saveTask } from './tasks';

const customTask = buildTask('paint', { id: generateId(), source: 'custom' });
const customItem = buildListItem({ task_id: customTask.id });

function saveChanges(store, original, fields, itemId = undefined) {
  return store.dispatch(
    saveTask(
      { params: {}, original, task: { ...original, ...fields } },
      itemId,
    ),
  );
}

function listPayloads(store) {
  return selectUnsentEntries(store.getState()).map(entry => entry.payload);
}

test('a save sends only the changed fields', async () => {
  const { store } = await createSignedInServices(
    createTestServer({ tasks: [customTask] }),
  );

  saveChanges(store, customTask, { title: 'Paint birds' });

  expect(listPayloads(store)).toEqual([{ title: 'Paint birds' }]);
});

test("a save does not revert another caregiver's concurrent change", async () => {
  const { store } = await createSignedInServices(
    createTestServer({ tasks: [{ ...customTask, title: 'Paint birds' }] }),
  );

  saveChanges(store, customTask, { setting: 'work' });

  expect(listPayloads(store)).toEqual([{ setting: 'work' }]);
});

test('saving a task that was deleted meanwhile creates a new one', async () => {
  const { store } = await createSignedInServices(createTestServer());

  const taskId = saveChanges(store, customTask, { title: 'Paint birds' });

  expect(taskId).not.toBe(customTask.id);
  expect(selectRow(store.getState(), 'tasks', taskId).title).toBe(
    'Paint birds',
  );
});

test("a paired device copies a caregiver's task and switches its item", async () => {
  const { store } = await createPairedServices(
    createTestServer({ tasks: [customTask], list_items: [customItem] }),
  );

  const taskId = saveChanges(
    store,
    customTask,
    { title: 'Paint birds' },
    customItem.id,
  );

  expect(selectUnsentEntries(store.getState())).toMatchObject([
    { table: 'tasks', operation: 'create', row_id: taskId },
    { row_id: customItem.id, payload: { task_id: taskId } },
  ]);
});

test('a paired device updates its own task before that task has synced', async () => {
  const { store } = await createPairedServices(createTestServer());
  const copyId = saveChanges(store, buildTask('paint'), {});
  const copy = selectRow(store.getState(), 'tasks', copyId);

  expect(saveChanges(store, copy, { title: 'Paint birds' })).toBe(copyId);
});
