import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'steplark-test-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Returns the path of a file that is deleted after the test file's last test. */
export function writeTemporaryFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
