import { buildPickerOptions, formatSelection } from './pickerValues';

test.each([
  { mode: 'time', value: '00:00' },
  { mode: 'time', value: '02:30' },
  { mode: 'time', value: '23:59' },
  { mode: 'date', value: '2027-03-14' },
  { mode: 'date', value: '2027-12-31' },
] as const)('$value is unchanged by a round trip', values => {
  const { value } = buildPickerOptions(values);

  expect(formatSelection(value, values)).toBe(values.value);
});

const MARCH = {
  mode: 'date',
  value: '2027-03-14',
  minimumDate: '2027-03-01',
  maximumDate: '2027-03-31',
} as const;

test('the limits include the whole first and last day', () => {
  expect(buildPickerOptions(MARCH)).toMatchObject({
    minimumDate: new Date('2027-03-01T00:00:00Z'),
    maximumDate: new Date('2027-03-31T23:59:59Z'),
  });
});

test.each([
  ['2027-02-28', '2027-03-01'],
  ['2027-04-01', '2027-03-31'],
])('selection %s is clamped to %s', (selection, expected) => {
  expect(formatSelection(new Date(selection), MARCH)).toBe(expected);
});
