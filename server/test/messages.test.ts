import { describe, expect, test } from 'vitest';
import { createTeamOwner } from './support/clients.js';
import { buildDelete } from './support/entries.js';
import { createMember } from './support/members.js';
import {
  buildMessageEntry,
  requestMessages,
  sendMessages,
  uploadAttachment,
} from './support/messages.js';
import { START_TIME } from './support/testServer.js';

const PAST_TIME = '2001-01-01T00:00:00.000Z';

function listSequences(messages) {
  return messages
    .map(message => message.sequence)
    .sort((first, second) => first - second);
}

function buildRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('sending', () => {
  test('the author is the caller, whatever the payload says', async () => {
    const owner = await createTeamOwner();
    const coach = await createMember(owner, 'coach');

    await coach.applyEntry(
      buildMessageEntry({ author_id: owner.profile.id, author_name: 'Owner' }),
    );

    expect(await owner.readLiveRows('messages')).toMatchObject([
      { author_id: coach.profile.id, author_name: 'Priya' },
    ]);
  });

  test.each([PAST_TIME, '2099-01-01T00:00:00.000Z'])(
    'a message stamped %s gets the next sequence and the time of its arrival',
    async updated_at => {
      const owner = await createTeamOwner();
      await sendMessages(owner, 2);

      const { id } = await owner.applyEntry({
        ...buildMessageEntry(),
        updated_at,
      });

      expect((await requestMessages(owner)).body.messages[0]).toMatchObject({
        id,
        sequence: 3,
        sent_at: START_TIME,
      });
    },
  );

  test('concurrent messages get consecutive sequences', async () => {
    const owner = await createTeamOwner();

    await Promise.all(buildRange(1, 6).map(() => sendMessages(owner, 2)));

    expect(listSequences(await owner.readLiveRows('messages'))).toEqual(
      buildRange(1, 12),
    );
  });

  test.each([
    ['2,000 characters', 'applied', 'a'.repeat(2000)],
    ['2,001 characters', 'rejected', 'a'.repeat(2001)],
    ['only spaces', 'rejected', ' \n '],
  ])('a body of %s is %s', async (_name, expectedStatus, body) => {
    const owner = await createTeamOwner();

    expect((await owner.sendEntry(buildMessageEntry({ body }))).status).toBe(
      expectedStatus,
    );
  });

  test("a create with an existing message's id changes nothing", async () => {
    const owner = await createTeamOwner();
    const coach = await createMember(owner, 'coach');
    const message = await owner.applyEntry(buildMessageEntry());

    await coach.sendEntry({
      ...buildMessageEntry({ body: 'Other' }),
      row_id: message.id,
    });

    expect(await owner.readLiveRows('messages')).toMatchObject([message]);
  });
});

describe('deleting', () => {
  test('a tombstone has no author, body or attachment', async () => {
    const owner = await createTeamOwner();
    const { id } = await owner.applyEntry(
      buildMessageEntry({ attachment: await uploadAttachment(owner) }),
    );

    await owner.applyEntry(buildDelete('messages', id));

    expect((await requestMessages(owner)).body.messages).toMatchObject([
      {
        author_id: null,
        author_name: '',
        body: '',
        attachment: null,
        deleted_at: START_TIME,
      },
    ]);
  });

  test('a delete from a phone with a slow clock applies', async () => {
    const owner = await createTeamOwner();
    const { id } = await owner.applyEntry(buildMessageEntry());

    await owner.sendEntry({
      ...buildDelete('messages', id),
      updated_at: PAST_TIME,
    });

    expect(await owner.readLiveRows('messages')).toEqual([]);
  });

  test('a sync has the tombstone of a message older than the latest 100', async () => {
    const owner = await createTeamOwner();
    const { id } = await owner.applyEntry(buildMessageEntry());
    await sendMessages(owner, 100);
    const { cursor } = await owner.readPage();

    await owner.applyEntry(buildDelete('messages', id));

    expect(
      (await owner.readPage({ since: cursor })).rows.messages,
    ).toMatchObject([{ id, deleted_at: START_TIME }]);
  });
});

describe('reading', () => {
  test('a sync has only the latest 100 messages', async () => {
    const owner = await createTeamOwner();
    await sendMessages(owner, 105);

    expect(listSequences(await owner.readLiveRows('messages'))).toEqual(
      buildRange(6, 105),
    );
  });

  test('a first sync has recent tombstones, so its sequences have no gap', async () => {
    const owner = await createTeamOwner();
    await sendMessages(owner, 1);
    const { id } = await owner.applyEntry(buildMessageEntry());
    await owner.applyEntry(buildDelete('messages', id));
    await sendMessages(owner, 1);

    expect(listSequences((await owner.readPage()).rows.messages)).toEqual([
      1, 2, 3,
    ]);
  });

  test('consecutive pages have every message once', async () => {
    const owner = await createTeamOwner();
    await sendMessages(owner, 205);

    const firstPage = (await requestMessages(owner)).body.messages;
    const secondPage = (
      await requestMessages(owner, {
        before_sequence: firstPage.at(-1).sequence,
      })
    ).body.messages;

    expect([firstPage, secondPage].map(listSequences)).toEqual([
      buildRange(6, 205),
      buildRange(1, 5),
    ]);
  });
});
