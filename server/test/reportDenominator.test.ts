import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getItemsForDate } from '../../src/domain/dayList.js';
import {
  buildAbsenceEntry,
  buildDayMove,
  buildDelete,
  buildExceptionEntry,
  buildItemEntry,
  buildPermanentMove,
  buildUpdate,
} from './support/entries.js';
import {
  addPerson,
  createPerson,
  getDate,
  MONDAY,
  setDay,
} from './support/reports.js';
import { clock } from './support/testServer.js';

const ITEM_COUNT = 3;

const buildException = ({ item, consumer_id, local_date, kind }) =>
  buildExceptionEntry(item, { consumer_id, local_date, kind });
const buildAbsence = ({ consumer_id, local_date }) =>
  buildAbsenceEntry(consumer_id, local_date);

const ENTRY_BUILDERS = {
  reschedule: ({ item, schedule }) =>
    buildUpdate('list_items', item.id, schedule),
  movePermanently: ({ item, consumer_id, known_move_ids }) =>
    buildPermanentMove(item, { id: consumer_id }, { known_move_ids }),
  moveForDay: ({ item, consumer_id, known_move_ids }) =>
    buildDayMove(
      item,
      { id: consumer_id },
      { known_move_ids, day_timestamp: clock.getTime().toISOString() },
    ),
  deleteItem: ({ item }) => buildDelete('list_items', item.id),
  restoreItem: ({ item, consumer_id, schedule }) => ({
    ...buildItemEntry({ consumer_id, task_id: item.task_id, ...schedule }),
    row_id: item.id,
  }),
  createException: buildException,
  deleteException: edit =>
    buildDelete('schedule_exceptions', buildException(edit).row_id),
  createAbsence: buildAbsence,
  deleteAbsence: edit => buildDelete('absences', buildAbsence(edit).row_id),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ENTRY_BUILDERS), 'createException'),
  itemIndex: fc.nat(ITEM_COUNT - 1),
  personIndex: fc.nat(1),
  daysAhead: fc.nat(2),
  kind: fc.constantFrom('include', 'exclude'),
  schedule: fc.record({
    weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
    on_date: fc.option(fc.nat(6).map(getDate), { freq: 2 }),
    choosable: fc.constantFrom(false, false, true),
  }),
});
const weekArbitrary = fc.array(fc.array(editArbitrary, { maxLength: 5 }), {
  minLength: 7,
  maxLength: 7,
});

/** Returns the item ids that the app shows on `date`, from the rows that it syncs now. */
async function readAppList({ owner, consumer }, date) {
  const { rows } = await owner.readPage();
  const listLiveRows = table =>
    (rows[table] ?? []).filter(row => !row.deleted_at);
  const listRows = {
    items: listLiveRows('list_items'),
    exceptions: listLiveRows('schedule_exceptions'),
    absences: listLiveRows('absences'),
  };
  return getItemsForDate(listRows, consumer.id, date)
    .map(item => item.id)
    .sort();
}

test("the report's denominator is the list that the app showed at the end of each day", async () => {
  const property = fc.asyncProperty(weekArbitrary, async dailyEdits => {
    const maya = await createPerson(Array(ITEM_COUNT).fill({}));
    const people = [maya, await addPerson(maya.owner)].map(person => ({
      ...person,
      appLists: [],
    }));

    for (const [dayIndex, edits] of dailyEdits.entries()) {
      setDay(dayIndex);
      for (const edit of edits) {
        const { id, task_id } = maya.items[edit.itemIndex];
        const row = (await maya.owner.readLiveRows('list_items')).find(
          item => item.id === id,
        );
        await maya.owner.sendEntry(
          ENTRY_BUILDERS[edit.name]({
            ...edit,
            item: { id, task_id },
            consumer_id: people[edit.personIndex].consumer.id,
            local_date: getDate(dayIndex + edit.daysAhead),
            known_move_ids: row?.recent_moves.map(move => move.id) ?? [],
          }),
        );
      }
      for (const person of people) {
        person.appLists.push(await readAppList(person, getDate(dayIndex)));
      }
    }
    setDay(7);

    for (const { readReport, appLists } of people) {
      const { week, days } = await readReport('/reports/week', {
        week_start: MONDAY,
      });
      expect(
        days.map(day => day.items.map(item => item.list_item_id).sort()),
      ).toEqual(appLists);
      expect(week.counts.item_count).toBe(appLists.flat().length);
    }
  });

  await fc.assert(property, { seed: 20270104, numRuns: 30 });
}, 120_000);
