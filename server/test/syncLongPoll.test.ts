import { expect, test, vi } from 'vitest';
import {
  createConsumer,
  createPairedTeam,
  createTeamOwner,
} from './support/clients.js';
import { sendDeviceStatus } from './support/devices.js';
import { buildCompletionEntry, buildUpdate } from './support/entries.js';
import { services } from './support/testServer.js';

/** Resolves once the server has subscribed. The page is in the `response` promise. */
async function startLongPoll(client) {
  const { cursor } = await client.readPage();
  const subscribe = vi.spyOn(services.changeListener, 'subscribe');
  const response = client.readPage({ since: cursor, timeout_seconds: 25 });
  await vi.waitFor(() => expect(subscribe).toHaveBeenCalled(), 10_000);
  subscribe.mockRestore();
  return { response };
}

test('returns when a change commits', async () => {
  const { owner, item, device } = await createPairedTeam();
  const { response } = await startLongPoll(device);

  await owner.applyEntry(
    buildUpdate('list_items', item.id, { daily_time: '08:00' }),
  );

  expect((await response).rows.list_items).toMatchObject([
    { daily_time: '08:00' },
  ]);
});

test.each(['owner', 'device'])(
  'returns a new completion to the %s',
  async clientName => {
    const team = await createPairedTeam();
    const { response } = await startLongPoll(team[clientName]);

    await team.owner.applyEntry(buildCompletionEntry(team.item));

    expect((await response).rows.completions).toHaveLength(1);
  },
);

test("returns a paired device's status to a member", async () => {
  const { owner, consumer, device } = await createPairedTeam();
  const { response } = await startLongPoll(owner);

  await sendDeviceStatus(device, [consumer]);

  expect((await response).rows.devices).toMatchObject([
    { name: 'iPhone', list_version: 3 },
  ]);
});

test('returns no rows after its timeout', async () => {
  const owner = await createTeamOwner();
  const { cursor } = await owner.readPage();

  expect(
    (await owner.readPage({ since: cursor, timeout_seconds: 1 })).rows,
  ).toEqual({});
});

test('returns a change that committed while LISTEN was disconnected', async () => {
  const owner = await createTeamOwner();
  const { response } = await startLongPoll(owner);
  await services.pool.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
  );

  await createConsumer(owner);

  expect((await response).rows.consumers).toHaveLength(1);
});
