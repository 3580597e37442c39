import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { MAX_EXPORTED_COMPLETIONS } from '../src/limits.js';
import { buildDelete } from './support/entries.js';
import { createActivePerson, readExportedFile } from './support/exports.js';
import { createPerson, MONDAY } from './support/reports.js';
import { services } from './support/testServer.js';

async function readCsvRows(person, path, query) {
  return parse(await readExportedFile(person, path, query), {
    bom: true,
    columns: true,
  });
}

test('a report has one row per week', async () => {
  const rows = await readCsvRows(await createActivePerson(), '/reports/csv', {
    week_count: 4,
  });

  expect(rows.map(row => row['Completed (%, mean of days)'])).toEqual([
    '',
    '',
    '',
    '50',
  ]);
});

test('a file starts with the UTF-8 byte order mark', async () => {
  const file = await readExportedFile(
    await createActivePerson(),
    '/reports/csv',
  );

  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("history is in the person's zone and names who recorded it", async () => {
  const zoe = await createActivePerson({
    completed_at: '2027-01-05T02:05:00.000Z',
    overdue: true,
    source: 'caregiver',
  });

  expect(await readCsvRows(zoe, '/history/csv')).toEqual([
    {
      Person: 'Zoë',
      Date: MONDAY,
      Time: '20:05',
      'Time zone': 'America/Chicago',
      Task: 'Feed the cat',
      Prompts: '2',
      Late: 'Yes',
      'Recorded by': zoe.owner.profile.display_name,
    },
  ]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Say "hi",\nthen wave', 'Say "hi",\nthen wave'],
])('the title %j stays text', async (title, expected) => {
  const [row] = await readCsvRows(
    await createActivePerson({ title }),
    '/history/csv',
  );

  expect(row.Task).toBe(expected);
});

test("a removed person is not in the team's history", async () => {
  const zoe = await createActivePerson();
  await zoe.owner.applyEntry(buildDelete('consumers', zoe.consumer.id));

  expect(
    await readCsvRows(zoe, '/history/csv', { consumer_id: undefined }),
  ).toEqual([]);
});

test('an oversized history is refused with the limit', async () => {
  const zoe = await createActivePerson();
  await services.pool.query(
    `INSERT INTO completions
       SELECT copied.* FROM completions, generate_series(1, $2) AS day_count, json_populate_record(
         completions, json_build_object('id', md5(day_count::text), 'local_date', local_date - day_count)
       ) AS copied
       WHERE completions.consumer_id = $1`,
    [zoe.consumer.id, MAX_EXPORTED_COMPLETIONS],
  );

  expect((await zoe.readReport('/history/csv')).error).toEqual({
    code: 'range_too_large',
    message: expect.stringContaining('50000'),
  });
});

test.each(['/history', '/history/csv'])(
  '%s refuses a reversed range',
  async path => {
    const maya = await createPerson();

    const { error } = await maya.readReport(path, {
      from: '2027-01-05',
      to: MONDAY,
    });

    expect(error.message).toBe('query.from: must not be later than to');
  },
);
