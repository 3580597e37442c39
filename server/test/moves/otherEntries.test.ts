import { expect, test } from 'vitest';
import { createConsumer, createPairedTeam } from '../support/clients.js';
import {
  buildDelete,
  buildItemEntry,
  buildPermanentMove,
  buildUpdate,
} from '../support/entries.js';

test("an update cannot change an item's consumer", async () => {
  const { owner, consumer, item } = await createPairedTeam();
  const otherConsumer = await createConsumer(owner);

  await owner.sendEntry(
    buildUpdate('list_items', item.id, { consumer_id: otherConsumer.id }),
  );

  expect(await owner.readLiveRows('list_items')).toMatchObject([
    { consumer_id: consumer.id },
  ]);
});

test('a restored item returns to the list that it was last moved to', async () => {
  const { owner, item } = await createPairedTeam();
  const otherConsumer = await createConsumer(owner);
  await owner.applyEntry(buildPermanentMove(item, otherConsumer));
  await owner.applyEntry(buildDelete('list_items', item.id));

  await owner.applyEntry({ ...buildItemEntry(item), row_id: item.id });

  expect(await owner.readLiveRows('list_items')).toMatchObject([
    { consumer_id: otherConsumer.id },
  ]);
});
