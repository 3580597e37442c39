import { expect, test } from 'vitest';
import { createPairedTeam } from './support/clients.js';
import { buildUpdate } from './support/entries.js';
import { clock, services } from './support/testServer.js';

async function selectRevisions(item) {
  const { rows } = await services.pool.query(
    'SELECT daily_time, valid_from, valid_to FROM list_item_revisions WHERE list_item_id = $1 ORDER BY id',
    [item.id],
  );
  return rows;
}

function buildOfflineEdit(item) {
  return {
    ...buildUpdate('list_items', item.id, { daily_time: '08:00' }),
    updated_at: '2027-01-14T15:00:00.000Z',
  };
}

test("an edit on the person's own phone is dated by its stamp", async () => {
  const { item, device } = await createPairedTeam();
  clock.setTime('2027-01-16T15:00:00.000Z');

  await device.applyEntry(buildOfflineEdit(item));

  expect(await selectRevisions(item)).toEqual([
    { daily_time: null, valid_from: '2027-01-12', valid_to: '2027-01-14' },
    { daily_time: '08:00', valid_from: '2027-01-14', valid_to: null },
  ]);
});

test("a caregiver's edit is dated by its arrival, in the person's zone", async () => {
  const { owner, item } = await createPairedTeam();
  clock.setTime('2027-01-17T03:00:00.000Z');

  await owner.applyEntry(buildOfflineEdit(item));

  expect((await selectRevisions(item))[1].valid_from).toBe('2027-01-16');
});
