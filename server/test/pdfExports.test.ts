import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { splitTextRuns } from '../src/reports/pdf/textRuns.js';
import { createActivePerson, readExportedFile } from './support/exports.js';
import { addPerson, createPerson, setDay } from './support/reports.js';

async function readPdfPages(person, query) {
  return (
    await extractText(
      new Uint8Array(await readExportedFile(person, '/reports/pdf', query)),
    )
  ).text;
}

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
  const [page] = await readPdfPages(await createActivePerson({ name: 'ᏣᎳᎩ' }));

  expect(page).toContain('A character that this report cannot print');
});

test('a long task title is cut with an ellipsis', async () => {
  const [page] = await readPdfPages(
    await createActivePerson({ title: 'W'.repeat(60) }),
  );

  expect(page).toMatch(/W+…/);
});

test('the page gives the rate without the unfinished day', async () => {
  const maya = await createPerson([{}, {}]);
  setDay(1);
  await maya.completeItems(maya.items, [0]);
  await maya.completeItems([maya.items[0]], [1]);

  const [page] = await readPdfPages(maya);

  expect(page).toContain('100% without today');
});
