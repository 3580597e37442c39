import { writeTemporaryFile } from '../../test/temporaryFiles';
import { getDatabaseUrl } from './database';

const DATABASE_URL = 'postgres://sam:p%23ss@db.example.com:5433/steplark';

function readEnvironmentFile(content) {
  delete process.env.DATABASE_URL;
  return getDatabaseUrl(writeTemporaryFile('.env', content));
}

test.each([
  ['a byte order mark', `\uFEFFDATABASE_URL=${DATABASE_URL}\n`],
  ['a line of spaces', `# Local\n  \nDATABASE_URL=${DATABASE_URL}\n`],
  ['CRLF line endings', `DATABASE_URL=${DATABASE_URL}\r\n# Local\r\n`],
  ['shell syntax', `export DATABASE_URL="${DATABASE_URL}"`],
])('DATABASE_URL is read from a file with %s', (_description, content) => {
  expect(readEnvironmentFile(content)).toBe(DATABASE_URL);
});

test('an empty DATABASE_URL selects the default', () => {
  expect(readEnvironmentFile('DATABASE_URL=\n')).toContain('localhost:5432');
});

test.each([
  'localhost:5432/steplark',
  'postgres://sam:secret@localhost',
  'postgres://sam:p#ss@localhost/steplark',
  'postgres://sam:12/ss@localhost/steplark',
])('DATABASE_URL %s is refused with the expected form', databaseUrl => {
  expect(() => readEnvironmentFile(`DATABASE_URL=${databaseUrl}`)).toThrow(
    'must have the form postgres://',
  );
});
