import {
  buildConsumer,
  buildListItem,
  buildTask,
} from '../../../test/factories';
import {
  createPairedServices,
  createTestServer,
} from '../../../test/testPhones';
import { selectDayItems } from '../selectors/day';
import { selectRows } from '../selectors/rows';
import { completeOccurrence } from './completions';
import { saveTask } from './tasks';

test("Done names the synced task while the item's new task is unsent", async () => {
  const original = buildTask();
  const syncedItem = buildListItem();
  const { store } = await createPairedServices(
    createTestServer({ list_items: [syncedItem] }),
  );
  store.dispatch(
    saveTask({ params: {}, original, task: original }, syncedItem.id),
  );
  const [{ item, occurrence }] = selectDayItems(
    store.getState(),
    buildConsumer(),
  );
  expect(item.task_id).not.toBe(original.id);

  store.dispatch(completeOccurrence(item, occurrence, 'consumer'));

  expect(selectRows(store.getState(), 'completions')).toMatchObject([
    { task_id: original.id },
  ]);
});
