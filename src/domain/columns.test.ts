import fc from 'fast-check';
import { convertToColumns, convertToRows } from './columns';

test('a value that every row has is kept once', () => {
  const rows = [
    { id: 'first', team_id: 'team' },
    { id: 'second', team_id: 'team' },
  ];

  expect(convertToColumns(rows)).toEqual({
    id: ['first', 'second'],
    team_id: ['team'],
  });
});

test('rows are unchanged by a conversion to columns and back', () => {
  const rowArbitrary = fc.record({
    id: fc.uuid(),
    overdue: fc.boolean(),
    steps: fc.jsonValue({ maxDepth: 1 }),
  });

  fc.assert(
    fc.property(fc.array(rowArbitrary), rows => {
      expect(convertToRows(convertToColumns(rows))).toEqual(rows);
    }),
    { seed: 1 },
  );
});
