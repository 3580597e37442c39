import { describe, expect, test } from 'vitest';
import { createPairedTeam, createTeamOwner } from './support/clients.js';
import { buildDelete } from './support/entries.js';
import { requestDownload } from './support/media.js';
import { createMember } from './support/members.js';
import {
  buildMessageEntry,
  buildResourceEntry,
  uploadAttachment,
} from './support/messages.js';

describe.each([
  ['messages', attachment => buildMessageEntry({ body: '', attachment })],
  ['resources', file => buildResourceEntry({ file })],
])('a file in %s', (table, buildEntry) => {
  async function createRow(client) {
    const attachment = await uploadAttachment(client);
    const { id } = await client.applyEntry(buildEntry(attachment));
    return { id, ref: attachment.ref };
  }

  test('can be downloaded by a viewer', async () => {
    const owner = await createTeamOwner();
    const { ref } = await createRow(owner);

    expect(
      (await requestDownload(await createMember(owner, 'viewer'), ref)).status,
    ).toBe(200);
  });

  test('cannot be downloaded by a paired device', async () => {
    const { owner, device } = await createPairedTeam();
    const { ref } = await createRow(owner);

    expect((await requestDownload(device, ref)).status).toBe(404);
  });

  test('cannot be downloaded by another member after its row is deleted', async () => {
    const owner = await createTeamOwner();
    const { id, ref } = await createRow(owner);

    await owner.applyEntry(buildDelete(table, id));

    expect(
      (await requestDownload(await createMember(owner, 'coach'), ref)).status,
    ).toBe(404);
  });

  test('is refused when it belongs to another team', async () => {
    const attachment = await uploadAttachment(await createTeamOwner());
    const owner = await createTeamOwner();

    expect((await owner.sendEntry(buildEntry(attachment))).error_code).toBe(
      'media_missing',
    );
  });

  test("is refused when its kind is not the upload's", async () => {
    const owner = await createTeamOwner();
    const attachment = { ...(await uploadAttachment(owner)), kind: 'video' };

    expect((await owner.sendEntry(buildEntry(attachment))).error_code).toBe(
      'media_invalid',
    );
  });
});
