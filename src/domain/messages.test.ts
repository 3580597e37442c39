import { buildMessage, buildMessages, START_TIME } from '../../test/factories';
import { applySyncPages, EMPTY_TABLES } from './localCopy';
import { appendEarlierMessages } from './messages';

function listSequences(messages) {
  return messages
    .map(message => message.sequence)
    .sort((first, second) => second - first);
}

function listRetainedSequences(...batches) {
  const tables = batches.reduce(
    (storedTables, messages) =>
      applySyncPages(
        storedTables,
        [{ rows: { messages }, revoked_team_ids: [] }],
        Date.now(),
      ),
    EMPTY_TABLES,
  );
  return listSequences(Object.values(tables.messages));
}

test('after a long time offline, the local copy drops the messages before the gap', () => {
  expect(
    listRetainedSequences(buildMessages(1, 5), buildMessages(201, 300)),
  ).toEqual(listSequences(buildMessages(201, 300)));
});

test("one team's messages do not evict another's", () => {
  expect(
    listRetainedSequences([
      buildMessage(1, { team_id: 'other' }),
      buildMessage(500),
    ]),
  ).toEqual([500, 1]);
});

test('the local copy keeps a recent tombstone', () => {
  expect(
    listRetainedSequences([buildMessage(1, { deleted_at: START_TIME })]),
  ).toEqual([1]);
});

test('an overlapping page adds each earlier message once', () => {
  expect(
    listSequences(
      appendEarlierMessages(buildMessages(4, 6), buildMessages(2, 5)),
    ),
  ).toEqual([6, 5, 4, 3, 2]);
});

test('a page that would leave a gap is not shown', () => {
  expect(
    listSequences(
      appendEarlierMessages(buildMessages(5, 6), buildMessages(1, 3)),
    ),
  ).toEqual([6, 5]);
});
