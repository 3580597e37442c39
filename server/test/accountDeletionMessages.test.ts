import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { getMediaPath } from '../src/media/paths.js';
import { deleteAccount } from './support/accountDeletion.js';
import { createTeamOwner } from './support/clients.js';
import { findDumpedRows } from './support/databaseDump.js';
import { requestDownload } from './support/media.js';
import { createMember, getMemberPath } from './support/members.js';
import {
  buildMessageEntry,
  buildResourceEntry,
  uploadAttachment,
} from './support/messages.js';
import { services } from './support/testServer.js';

async function createThread() {
  const owner = await createTeamOwner();
  const author = await createMember(owner, 'caregiver');
  const message = await author.applyEntry(
    buildMessageEntry({
      body: `Text in ${owner.teamId}`,
      attachment: await uploadAttachment(author),
    }),
  );
  return { owner, author, message };
}

test("another phone receives the tombstone of the account's message before the job runs", async () => {
  const { owner, author, message } = await createThread();
  const { cursor } = await owner.readPage();

  await author.api.delete('/account').expect(204);

  expect((await owner.readPage({ since: cursor })).rows.messages).toMatchObject(
    [
      {
        id: message.id,
        author_name: '',
        body: '',
        deleted_at: expect.any(String),
      },
    ],
  );
});

test('no row or file keeps the author, the text or the attachment', async () => {
  const {
    author,
    message: { body, attachment },
  } = await createThread();

  await deleteAccount(author);

  expect(
    await findDumpedRows([author.profile.id, body, attachment.ref]),
  ).toEqual([]);
  expect(existsSync(getMediaPath(services.config, attachment.ref))).toBe(false);
});

test('messages are erased in a team that the account had left', async () => {
  const { owner, author } = await createThread();
  await author.api.delete(getMemberPath(author)).expect(204);

  await deleteAccount(author);

  expect(await owner.readLiveRows('messages')).toEqual([]);
});

test("other members' messages stay", async () => {
  const { owner, author } = await createThread();
  const ownerMessage = await owner.applyEntry(buildMessageEntry());

  await deleteAccount(author);

  expect(await owner.readLiveRows('messages')).toMatchObject([ownerMessage]);
});

test('the file of a resource that the account added stays', async () => {
  const { owner, author } = await createThread();
  const { file } = await author.applyEntry(
    buildResourceEntry({ file: await uploadAttachment(author) }),
  );

  await deleteAccount(author);

  expect((await requestDownload(owner, file.ref)).status).toBe(200);
});
