import fc from 'fast-check';
import { getLocalDateTime, getTimestamp, MINUTE_MS } from './time';

function getChicagoInstant(date, time) {
  return new Date(
    getTimestamp({ date, time }, 'America/Chicago'),
  ).toISOString();
}

test('the first minute of a day is 00:00', () => {
  expect(
    getLocalDateTime(Date.parse('2027-01-12T06:00:00Z'), 'America/Chicago'),
  ).toEqual({ date: '2027-01-12', time: '00:00' });
});

test('a time skipped by daylight saving moves forward', () => {
  expect(getChicagoInstant('2027-03-14', '02:30')).toBe(
    '2027-03-14T08:30:00.000Z',
  );
});

test('a repeated time is its first occurrence', () => {
  expect(getChicagoInstant('2027-11-07', '01:30')).toBe(
    '2027-11-07T06:30:00.000Z',
  );
});

test('an existing local time converts to a timestamp with that local time', () => {
  const timeZones = fc.constantFrom(
    'America/Chicago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(timeZones, fc.nat(365 * 24 * 60), (timeZone, minuteIndex) => {
      const localDateTime = getLocalDateTime(
        Date.UTC(2027, 0) + minuteIndex * MINUTE_MS,
        timeZone,
      );

      expect(
        getLocalDateTime(getTimestamp(localDateTime, timeZone), timeZone),
      ).toEqual(localDateTime);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Asia/Kolkata', '17:30'],
  ['US/Pacific', '04:00'],
  ['America/Indianapolis', '07:00'],
  ['Canada/Eastern', '07:00'],
  ['Asia/Saigon', '19:00'],
  ['America/Coyhaique', '09:00'],
  ['America/Ciudad_Juarez', '05:00'],
  ['Etc/UTC', '12:00'],
])('%s has a local time on a phone that rejects that name', (zone, time) => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => {
      if (options.timeZone === zone) {
        throw new RangeError('Incorrect timeZone information provided');
      }
      return new DateTimeFormat(locale, options);
    });

  const localDateTime = getLocalDateTime(Date.parse('2027-01-11T12:00Z'), zone);
  spy.mockRestore();

  expect(localDateTime.time).toBe(time);
});
