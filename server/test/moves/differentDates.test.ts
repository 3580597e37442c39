import { expect, test } from 'vitest';
import {
  buildCompletionEntry,
  buildDayMove,
  buildDelete,
  buildExceptionEntry,
} from '../support/entries.js';
import { clock } from '../support/testServer.js';
import { createCrew, listExceptions } from './crew.js';

// Daniel is in Chicago. At START_TIME it is January 12 for him, and January 13 in Auckland.
const MOVED_TO_AUCKLAND = [
  'Daniel 2027-01-12 exclude',
  'Rosa 2027-01-13 include',
];
const LONDON_MIDNIGHT = '2027-01-13T00:00:00.000Z';
const CHICAGO_MIDNIGHT = '2027-01-13T06:00:00.000Z';

async function createMovedItem(timezone, moveFields = {}) {
  const crew = await createCrew({ rosaFields: { timezone } });
  await crew.coach.applyEntry(buildDayMove(crew.item, crew.rosa, moveFields));
  return crew;
}

function buildSkipRemoval(item, local_date = '2027-01-12') {
  const { row_id } = buildExceptionEntry(item, { kind: 'exclude', local_date });
  return buildDelete('schedule_exceptions', row_id);
}

test('a moved item returns to its owner when a target on another date is removed', async () => {
  const { coach, rosa, item } = await createMovedItem('Pacific/Auckland');

  await coach.applyEntry(buildDelete('consumers', rosa.id));

  expect(await listExceptions(item)).toEqual([]);
});

test('an item that the removed target had completed does not return', async () => {
  const { coach, rosa, item } = await createMovedItem('Pacific/Auckland');
  await coach.applyEntry(
    buildCompletionEntry(item, {
      consumer_id: rosa.id,
      local_date: '2027-01-13',
    }),
  );

  await coach.applyEntry(buildDelete('consumers', rosa.id));

  expect(await listExceptions(item)).toEqual(['Daniel 2027-01-12 exclude']);
});

test("removing the target leaves the owner's past day unchanged", async () => {
  const { coach, rosa, item } = await createMovedItem('Pacific/Auckland');
  clock.setTime(CHICAGO_MIDNIGHT);

  await coach.applyEntry(buildDelete('consumers', rosa.id));

  expect(await listExceptions(item)).toEqual(['Daniel 2027-01-12 exclude']);
});

test("removing the target keeps the owner's skip on the target's date", async () => {
  const { coach, rosa, item } = await createMovedItem('Pacific/Auckland');
  await coach.applyEntry(
    buildExceptionEntry(item, { kind: 'exclude', local_date: '2027-01-13' }),
  );

  await coach.applyEntry(buildDelete('consumers', rosa.id));

  expect(await listExceptions(item)).toEqual(['Daniel 2027-01-13 exclude']);
});

test("deleting the owner's exclusion is stale when the inclusion has another date", async () => {
  const { coach, item } = await createMovedItem('Pacific/Auckland');

  expect(await coach.sendEntry(buildSkipRemoval(item))).toMatchObject({
    status: 'stale',
  });
  expect(await listExceptions(item)).toEqual(MOVED_TO_AUCKLAND);
});

test("the owner's skip on the date of the inclusion can be deleted", async () => {
  const { coach, item } = await createMovedItem('Pacific/Auckland');
  await coach.applyEntry(
    buildExceptionEntry(item, { kind: 'exclude', local_date: '2027-01-13' }),
  );

  await coach.applyEntry(buildSkipRemoval(item, '2027-01-13'));

  expect(await listExceptions(item)).toEqual(MOVED_TO_AUCKLAND);
});

test('a move back removes an inclusion whose day has not begun', async () => {
  const { coach, daniel, item } = await createMovedItem('Pacific/Auckland', {
    day_timestamp: '2027-01-13T18:00:00.000Z',
  });
  clock.setTime(CHICAGO_MIDNIGHT);

  await coach.applyEntry(
    buildDayMove(item, daniel, { day_timestamp: CHICAGO_MIDNIGHT }),
  );

  expect(await listExceptions(item)).toEqual([]);
});

test("a move back leaves the target's past day unchanged", async () => {
  const { coach, daniel, item } = await createMovedItem('Europe/London');
  clock.setTime(LONDON_MIDNIGHT);

  await coach.applyEntry(
    buildDayMove(item, daniel, { day_timestamp: LONDON_MIDNIGHT }),
  );

  expect(await listExceptions(item)).toEqual(['Rosa 2027-01-12 include']);
});

test('a move back is rejected when the target completed the item on a day that has ended', async () => {
  const { coach, daniel, rosa, item } = await createMovedItem('Europe/London');
  await coach.applyEntry(buildCompletionEntry(item, { consumer_id: rosa.id }));
  clock.setTime(LONDON_MIDNIGHT);

  expect(
    await coach.sendEntry(
      buildDayMove(item, daniel, { day_timestamp: LONDON_MIDNIGHT }),
    ),
  ).toMatchObject({ error_code: 'item_completed' });
});
