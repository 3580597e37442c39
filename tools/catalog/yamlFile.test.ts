/** @jest-environment node */
import { z } from 'zod';
import { writeTemporaryFile } from '../../test/temporaryFiles';
import { readYamlFile } from './yamlFile';

function readSource(source) {
  return readYamlFile(
    writeTemporaryFile('health.yaml', source),
    z.object({ name: z.string(), position: z.int() }),
  );
}

test('a byte order mark and CRLF line endings are accepted', () => {
  expect(readSource('\uFEFFname: Café\r\nposition: 30\r\n')).toEqual({
    name: 'Café',
    position: 30,
  });
});

test('a syntax error names the file and the line', () => {
  expect(() => readSource('name: Health\n\tposition: 30\n')).toThrow(
    /health\.yaml.*line \d/s,
  );
});

test('an invalid value names the file and the field', () => {
  expect(() => readSource('name: Health\nposition: first\n')).toThrow(
    /health\.yaml.*at position/s,
  );
});
