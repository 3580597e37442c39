import { expect, test } from 'vitest';
import {
  buildAbsenceEntry,
  buildCompletionEntry,
  buildDayMove,
  buildExceptionEntry,
  buildPermanentMove,
} from '../support/entries.js';
import { clock, services, START_TIME } from '../support/testServer.js';
import { createCrew, fillList, listExceptions } from './crew.js';

test('a permanent move changes the owner and the position', async () => {
  const { coach, rosa, item } = await createCrew();

  await coach.applyEntry(buildPermanentMove(item, rosa, { position: 7 }));

  expect(await coach.readLiveRows('list_items')).toMatchObject([
    { consumer_id: rosa.id, position: 7 },
  ]);
});

test('a permanent move that arrives days later applies from its arrival', async () => {
  const { coach, daniel, rosa, item } = await createCrew();
  clock.setTime('2027-01-14T15:00:00.000Z');

  await coach.applyEntry({
    ...buildPermanentMove(item, rosa),
    updated_at: START_TIME,
  });

  const { rows } = await services.pool.query(
    'SELECT consumer_id, valid_from, valid_to FROM list_item_revisions WHERE list_item_id = $1 ORDER BY id',
    [item.id],
  );
  expect(rows).toEqual([
    {
      consumer_id: daniel.id,
      valid_from: '2027-01-12',
      valid_to: '2027-01-14',
    },
    { consumer_id: rosa.id, valid_from: '2027-01-14', valid_to: null },
  ]);
});

test('a permanent move clears current and future exceptions that its author has not seen', async () => {
  const { coach, rosa, tom, item } = await createCrew();
  await coach.applyEntry(buildExceptionEntry(item, { kind: 'exclude' }));
  await coach.applyEntry(
    buildDayMove(item, tom, { day_timestamp: '2027-01-15T18:00:00.000Z' }),
  );

  await coach.applyEntry(buildPermanentMove(item, rosa));

  expect(await listExceptions(item)).toEqual([]);
});

test('a permanent move keeps past exceptions', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildExceptionEntry(item, { kind: 'exclude' }));
  clock.setTime('2027-01-13T06:00:00.000Z');

  await coach.applyEntry(buildPermanentMove(item, rosa));

  expect(await listExceptions(item)).toEqual(['Daniel 2027-01-12 exclude']);
});

test('an item that was completed today starts tomorrow for the target', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildCompletionEntry(item));

  await coach.applyEntry(buildPermanentMove(item, rosa));

  expect(await listExceptions(item)).toEqual([
    'Daniel 2027-01-12 include',
    'Rosa 2027-01-12 exclude',
  ]);
});

test("an item that a third person completed today stays on that person's list", async () => {
  const { coach, rosa, tom, item } = await createCrew();
  await coach.applyEntry(buildDayMove(item, tom));
  await coach.applyEntry(buildCompletionEntry(item, { consumer_id: tom.id }));

  await coach.applyEntry(buildPermanentMove(item, rosa));

  expect(await listExceptions(item)).toEqual([
    'Rosa 2027-01-12 exclude',
    'Tom 2027-01-12 include',
  ]);
});

test('an item stays on its list today when the target is absent', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildAbsenceEntry(rosa.id));

  await coach.applyEntry(buildPermanentMove(item, rosa));

  expect(await listExceptions(item)).toEqual([
    'Daniel 2027-01-12 include',
    'Rosa 2027-01-12 exclude',
  ]);
});

test("a chosen item becomes one of the target's choices", async () => {
  const { coach, rosa, item } = await createCrew({
    itemFields: { choosable: true },
  });
  await coach.applyEntry(buildExceptionEntry(item, { kind: 'include' }));

  await coach.applyEntry(buildPermanentMove(item, rosa));

  expect(await listExceptions(item)).toEqual([]);
  expect(await coach.readLiveRows('list_items')).toMatchObject([
    { consumer_id: rosa.id, choosable: true },
  ]);
});

test('a permanent move to a full list is rejected without any write', async () => {
  const { coach, rosa, item } = await createCrew();
  await coach.applyEntry(buildExceptionEntry(item, { kind: 'exclude' }));
  await fillList(coach, rosa, item.task_id);

  expect(await coach.sendEntry(buildPermanentMove(item, rosa))).toMatchObject({
    error_code: 'too_many_items',
  });
  expect(await listExceptions(item)).toEqual(['Daniel 2027-01-12 exclude']);
});
