import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { MAX_EXPORTED_COMPLETIONS } from '../src/limits.js';
import { splitTextRuns } from '../src/reports/pdf/textRuns.js';
import { buildDelete, buildUpdate } from './support/entries.js';
import { addPerson, createPerson, MONDAY } from './support/reports.js';
import { services } from './support/testServer.js';

async function readFile(person, path, query) {
  return Buffer.from(
    (await person.readReport(path, query)).content_base64,
    'base64',
  );
}

async function readCsvRows(person, path, query) {
  return parse(await readFile(person, path, query), {
    bom: true,
    columns: true,
  });
}

async function readPdfPages(person, query) {
  return (
    await extractText(
      new Uint8Array(await readFile(person, '/reports/pdf', query)),
    )
  ).text;
}

/** Creates a person who has done one of their two items. */
async function createActivePerson({
  name = 'Zoë',
  title = 'Feed the cat',
  ...completionFields
} = {}) {
  const person = await createPerson([{}, {}], { display_name: name });
  await person.owner.applyEntry(
    buildUpdate('tasks', person.items[0].task_id, { title }),
  );
  await person.completeItems([person.items[0]], [0], {
    prompts: 2,
    ...completionFields,
  });
  return person;
}

describe('CSV', () => {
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
    const file = await readFile(await createActivePerson(), '/reports/csv');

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
});

describe('PDF', () => {
  test.each([4, 8, 26, 52])(
    '%i weeks take one page per person',
    async week_count => {
      const zoe = await createActivePerson();
      await addPerson(zoe.owner, [], { display_name: 'Amir' });

      expect(
        await readPdfPages(zoe, { week_count, consumer_id: undefined }),
      ).toEqual([
        expect.stringContaining('Amir'),
        expect.stringMatching(/Zoë.*50%/s),
      ]);
    },
  );

  test.each([
    'Nguyễn Łukasz',
    'Наталья',
    'Ελένη',
    '山田さくら',
    '陳美華',
    '김민준',
    'สมชาย',
    'W'.repeat(60),
  ])('the name %s is printed in full', async name => {
    const [page] = await readPdfPages(await createActivePerson({ name }));

    expect(page).toContain(name);
  });

  test('right-to-left words are drawn from the right', () => {
    expect(splitTextRuns('Ana (نور علي)').map(run => run.text)).toEqual([
      'Ana (',
      'علي',
      ' ',
      'نور',
      ')',
    ]);
  });

  test('the page says when it cannot print a character', async () => {
    const [page] = await readPdfPages(
      await createActivePerson({ name: 'ᏣᎳᎩ' }),
    );

    expect(page).toContain('A character that this report cannot print');
  });

  test('a long task title is cut with an ellipsis', async () => {
    const [page] = await readPdfPages(
      await createActivePerson({ title: 'W'.repeat(60) }),
    );

    expect(page).toMatch(/W+…/);
  });
});
