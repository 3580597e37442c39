import { readFileSync } from 'node:fs';
import { PRIVACY_SECTIONS } from './privacySections';

test('docs/privacy.md has the same statements as the screen', () => {
  const statements = readFileSync('docs/privacy.md', 'utf8').match(
    /(?<=^- ).+/gm,
  );

  expect(statements).toEqual(
    PRIVACY_SECTIONS.flatMap(section => section.paragraphs),
  );
});
