import { expect, test } from 'vitest';
import { createPairedTeam, createTeamOwner } from './support/clients.js';
import { buildDelete, buildStep, buildTaskEntry } from './support/entries.js';
import {
  generateRef,
  requestDownload,
  sendPhoto,
  sendUpload,
  uploadFixture,
  uploadItemPicture,
} from './support/media.js';
import { createMember } from './support/members.js';

async function createTeamWithPhotoItem() {
  const team = await createPairedTeam();
  return { ...team, ref: await uploadItemPicture(team.owner, team.item) };
}

test('a Range request gets that part of the file', async () => {
  const owner = await createTeamOwner();
  const ref = await uploadFixture(owner, 'landscape.mp4', 'video');

  const { body } = await requestDownload(owner, ref)
    .set('Range', 'bytes=4-7')
    .expect('Content-Type', 'video/mp4')
    .expect(206);

  expect(String(body)).toBe('ftyp');
});

test('a Range beyond the file gets 416', async () => {
  const owner = await createTeamOwner();
  const ref = await uploadFixture(owner);

  await requestDownload(owner, ref).set('Range', 'bytes=9999999-').expect(416);
});

test('an HTML document is served as a download', async () => {
  const owner = await createTeamOwner();
  const ref = generateRef('page.html');
  await sendUpload(owner, {
    ref,
    kind: 'document',
    bytes: Buffer.from('<h1>Plan</h1>'),
  });

  const { headers } = await requestDownload(owner, ref);

  expect(headers['content-type']).toBe('application/octet-stream');
  expect(headers['content-disposition']).toMatch(/^attachment;/);
});

test("another team's file cannot be downloaded", async () => {
  const { ref } = await createTeamWithPhotoItem();

  await requestDownload(await createTeamOwner(), ref).expect(404);
});

test("a member downloads someone else's upload only once a task refers to it", async () => {
  const { owner, device } = await createPairedTeam();
  const ref = await uploadFixture(device);
  await requestDownload(owner, ref).expect(404);

  await device.applyEntry(buildTaskEntry({ image_ref: ref }));

  await requestDownload(owner, ref).expect(200);
});

test('a paired device downloads a file only while its task is on the list', async () => {
  const { owner, device, item, ref } = await createTeamWithPhotoItem();
  await requestDownload(device, ref).expect(200);

  await owner.applyEntry(buildDelete('list_items', item.id));

  await requestDownload(device, ref).expect(404);
});

test('a viewer cannot upload', async () => {
  const viewer = await createMember(await createTeamOwner(), 'viewer');

  await sendPhoto(viewer).expect(403);
});

test("an upload cannot take the ref of a teammate's file", async () => {
  const { device, ref } = await createTeamWithPhotoItem();

  await sendPhoto(device, ref).expect(403);
});

test("an upload cannot take the ref of another team's file", async () => {
  const { ref } = await createTeamWithPhotoItem();

  await sendPhoto(await createTeamOwner(), ref).expect(403);
});

test("a step cannot refer to another team's file", async () => {
  const { ref } = await createTeamWithPhotoItem();
  const otherOwner = await createTeamOwner();
  const step = buildStep({ image_ref: ref });

  const result = await otherOwner.sendEntry(buildTaskEntry({ steps: [step] }));

  expect(result.error_code).toBe('media_missing');
});

test('a paired device cannot refer to a file that it may not see', async () => {
  const { owner, device } = await createPairedTeam();
  const ref = await uploadFixture(owner);
  await owner.applyEntry(buildTaskEntry({ image_ref: ref }));

  const result = await device.sendEntry(buildTaskEntry({ image_ref: ref }));

  expect(result.error_code).toBe('media_missing');
});

test('a paired device can copy a task on its list with its files', async () => {
  const { device, ref } = await createTeamWithPhotoItem();

  const result = await device.sendEntry(buildTaskEntry({ image_ref: ref }));

  expect(result.status).toBe('applied');
});

test('a picture cannot be the video of a task', async () => {
  const { owner, ref } = await createTeamWithPhotoItem();

  const result = await owner.sendEntry(buildTaskEntry({ video_ref: ref }));

  expect(result.error_code).toBe('media_invalid');
});
