import { formatQuotedItemSummary } from './formatting';

test.each([
  [['Mop the floor'], '“Mop the floor”'],
  [['Mop the floor', 'Eat lunch'], '2 items'],
])('inside a sentence, the items %j read as %s', (titles, expected) => {
  const items = titles.map(title => ({ task: { title } }));

  expect(formatQuotedItemSummary(items)).toBe(expected);
});
