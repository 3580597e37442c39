import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { buildUpdate } from './entries.js';
import { services } from './testServer.js';

export function readFixture(name) {
  return readFileSync(
    new URL(`../../../test/fixtures/media/${name}`, import.meta.url),
  );
}

export function generateRef(fileName) {
  return randomUUID() + path.extname(fileName);
}

export function sendUpload(client, { ref, kind, bytes }) {
  return client.api
    .post('/media')
    .query({ ref, kind, team_id: client.teamId })
    .type('application/octet-stream')
    .send(bytes);
}

export function sendPhoto(client, ref = generateRef('photo.jpg')) {
  return sendUpload(client, {
    ref,
    kind: 'picture',
    bytes: readFixture('photo.jpg'),
  });
}

/** Uploads a file of test/fixtures/media and returns its ref. */
export async function uploadFixture(
  client,
  name = 'photo.jpg',
  kind = 'picture',
) {
  const ref = generateRef(name);
  await sendUpload(client, { ref, kind, bytes: readFixture(name) }).expect(200);
  return ref;
}

/** Uploads a picture, sets it on the item's task, and returns its ref. */
export async function uploadItemPicture(client, item) {
  const ref = await uploadFixture(client);
  await client.applyEntry(
    buildUpdate('tasks', item.task_id, { image_ref: ref }),
  );
  return ref;
}

export function requestDownload(client, ref) {
  return client.api.get(`/media/${ref}`).responseType('blob');
}

export async function listMediaFileNames() {
  const entries = await readdir(services.config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

/** Returns an unfinished upload request, once the server has written part of its body. */
export async function startPartialUpload(url, { token, teamId }, ref) {
  const request = http.request(
    `${url}/media?ref=${ref}&kind=video&team_id=${teamId}`,
    { method: 'POST', headers: { Authorization: `Bearer ${token}` } },
  );
  // More than the socket buffers hold, so the write completes only after the server has read from it.
  const bytes = Buffer.alloc(48 * 1024 * 1024);
  await new Promise(resolve => request.write(bytes, resolve));
  return request;
}
