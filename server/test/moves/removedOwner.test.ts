import { expect, test } from 'vitest';

import { pairDevice } from '../support/clients.js';
import {
  buildCompletionEntry,
  buildDayMove,
  buildDelete,
} from '../support/entries.js';
import { clock, services } from '../support/testServer.js';
import { createCrew } from './crew.js';

const NEXT_DAY_TIME = '2027-01-13T15:00:00.000Z';

async function readItemCount(coach, consumer) {
  const { body } = await coach.api
    .get('/reports/person')
    .query({ team_id: coach.teamId, consumer_id: consumer.id });
  return body.latest_week.counts.item_count;
}

test("removing a moved item's owner leaves the target's past day unchanged", async () => {
  const { coach, daniel, rosa, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, rosa));
  clock.setTime(NEXT_DAY_TIME);

  await coach.applyEntry(buildDelete('consumers', daniel.id));

  expect(await readItemCount(coach, rosa)).toBe(1);
});

test('a moved item does not count on the day on which its owner is removed', async () => {
  const { coach, daniel, rosa, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, rosa));

  await coach.applyEntry(buildDelete('consumers', daniel.id));
  clock.setTime(NEXT_DAY_TIME);

  expect(await readItemCount(coach, rosa)).toBe(0);
});

test('an offline completion of a moved item is accepted after its owner is removed', async () => {
  const { coach, daniel, rosa, item } = await createCrew();
  const device = await pairDevice(coach, rosa);
  await coach.applyEntry(buildDayMove(item, rosa));
  await coach.applyEntry(buildDelete('consumers', daniel.id));

  const result = await device.sendEntry(
    buildCompletionEntry(item, { consumer_id: rosa.id }),
  );

  expect(result.status).toBe('applied');
});

test('the revisions of an item that was never moved are erased with its owner', async () => {
  const { coach, daniel, item } = await createCrew();

  await coach.applyEntry(buildDelete('consumers', daniel.id));

  const { rows } = await services.pool.query(
    'SELECT id FROM list_item_revisions WHERE list_item_id = $1',
    [item.id],
  );
  expect(rows).toEqual([]);
});
