import { describeAttachment, truncateFileName } from './attachments';

test('a truncated name keeps its extension and whole characters', () => {
  expect(truncateFileName(`${'🙂'.repeat(200)}.pdf`)).toBe(
    `${'🙂'.repeat(100)}.pdf`,
  );
});

test.each([
  ['PDF · 1 KB', { ref: 'a.pdf', byte_count: 10, duration_seconds: null }],
  [
    '1:05 · 2.5 MB',
    { ref: 'a.mp4', byte_count: 2_621_440, duration_seconds: 65 },
  ],
])('an attachment is described as %s', (expectedText, attachment) => {
  expect(describeAttachment(attachment)).toBe(expectedText);
});
