import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getFixturePath(name) {
  return path.join(__dirname, 'fixtures/media', name);
}

export function readFixture(name) {
  return readFileSync(getFixturePath(name));
}

/** Returns a temporary file on a fake phone. Its content is the fixture `name` by default. */
export function createPickedFile(adapters, name, bytes = readFixture(name)) {
  return { name, uri: adapters.files.createTemporaryFile(bytes) };
}

/** Sets the result of the next use of the camera or a picker. */
export function setNextPickedFile(adapters, name, bytes = readFixture(name)) {
  adapters.picker.pickFile.mockResolvedValueOnce(
    createPickedFile(adapters, name, bytes),
  );
}

/** Stores a fixture on the in-memory server as if another phone had uploaded it. Returns its ref. */
export function putServerMedia(
  server,
  name,
  kind,
  ref = randomUUID() + path.extname(name),
) {
  server.media.set(ref, { kind, bytes: readFixture(name) });
  return ref;
}
