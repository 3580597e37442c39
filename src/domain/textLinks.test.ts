import fc from 'fast-check';
import { splitLinkedText } from './textLinks';

function listUrls(text, timeZone = 'America/Chicago') {
  return splitLinkedText(text, timeZone).flatMap(({ url }) =>
    url ? decodeURIComponent(url) : [],
  );
}

test.each([
  ['Call (312) 555-0142.', 'tel:+13125550142'],
  ['312 555 0142, ext. 12', 'tel:+13125550142;ext=12'],
  ['Desk: 555-0142', 'tel:5550142'],
  ['Abroad: +44 20 7946 0958', 'tel:+442079460958'],
  ['Write to clinic@example.com.', 'mailto:clinic@example.com'],
  ['See example.com/refill, then call', 'https://example.com/refill'],
  ['https://example.com/312-555-0142', 'https://example.com/312-555-0142'],
  ['At 12 N. Oak St on Friday', 'geo:0,0?q=12 N. Oak St'],
  [
    '48 Lark Avenue, Suite 2\nSpringfield, IL 62704',
    'geo:0,0?q=48 Lark Avenue, Suite 2 Springfield, IL 62704',
  ],
  ['7 Mill Lane, Little Barton.', 'geo:0,0?q=7 Mill Lane, Little Barton'],
])('%j links to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'Take 500-1000 mg at 8:30 on 2027-01-12',
  'Room 214, policy 88231',
  'javascript:alert(1)',
  'file:///data/notes',
  'ftp://example.com',
  'steplark://sign-in?token=abc',
])('%j has no link', text => {
  expect(listUrls(text)).toEqual([]);
});

test.each([
  [', 12 Oak St', 'geo:0,0?q=12 Oak St'],
  ['; 12 Oak St', 'geo:0,0?q=12 Oak St'],
  [', 312 555 0143', 'tel:+13125550143'],
])('%j after a phone number is not its extension', (suffix, expectedUrl) => {
  expect(listUrls(`+1 312 555 0142${suffix}`)).toEqual([
    'tel:+13125550142',
    expectedUrl,
  ]);
});

test("a national number belongs to the time zone's country", () => {
  expect(listUrls('020 7946 0958', 'Europe/London')).toEqual([
    'tel:+442079460958',
  ]);
});

test.each([
  ['Etc/GMT+1', 'tel:+13125550142'],
  ['Europe/Paris', 'tel:3125550142'],
])(
  'a North American number keeps its area code in %s',
  (timeZone, expectedUrl) => {
    expect(listUrls('(312) 555-0142', timeZone)).toEqual([expectedUrl]);
  },
);

test('the segments join to the original text', () => {
  const part = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('(312) 555-0142', 'example.com', '12 Oak St', ' ', '\n'),
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const segments = splitLinkedText(parts.join(''), 'America/Chicago');
      expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
    }),
    { seed: 1 },
  );
});
