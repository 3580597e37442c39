import { buildGridRows } from './gridRows';

const ENTRIES = [
  { id: 'a', local_date: '2027-01-12' },
  { id: 'b', local_date: '2027-01-12' },
  { id: 'c', local_date: '2027-01-12' },
  { id: 'd', local_date: '2027-01-11' },
];

test('a row holds up to columnCount entries of one date', () => {
  const rows = buildGridRows(ENTRIES, 2);

  expect(rows.map(row => row.entries.map(({ id }) => id))).toEqual([
    ['a', 'b'],
    ['c'],
    ['d'],
  ]);
});

test("only a date's first row starts that date", () => {
  const rows = buildGridRows(ENTRIES, 2);

  expect(rows.map(row => row.startsDate)).toEqual([true, false, true]);
});
