import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createPairedTeam, decodePage, sendBatch } from '../support/clients.js';
import { buildCompletionEntry, buildUpdate } from '../support/entries.js';
import { services } from '../support/testServer.js';
import { holdLock, WAIT_OPTIONS, waitForBlockedQueries } from './locks.js';
import { APPLICATION_NAME, startServerProcess } from './serverProcess.js';

// `server` is the process that fails. `owner` and `device` call a second one on the same database.

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

let owner, item, device, server;

beforeEach(async () => {
  ({ owner, item, device } = await createPairedTeam());
  server = await startServerProcess(device.token);
});

/** Resolves to the status, or to undefined when the connection fails. */
function sendBatchToServer(entries) {
  return sendBatch({ ...device, api: server.api }, entries).then(
    response => response.status,
    () => undefined,
  );
}

/** Sends a batch that has written all but one of its completions when `causeFailure` runs. */
async function interruptBatch(entries, causeFailure) {
  // Completions are inserted in id order.
  const lastRowId = entries
    .map(entry => entry.row_id)
    .sort()
    .at(-1);
  const releaseLock = await holdLock(
    `INSERT INTO completions
     SELECT (jsonb_populate_record(completions, $2)).* FROM completions WHERE team_id = $1`,
    [device.teamId, { id: lastRowId, local_date: '2000-01-01' }],
  );
  const status = sendBatchToServer(entries);
  await waitForBlockedQueries(1);
  await causeFailure();
  await releaseLock();
  expect(await status).not.toBe(200);
}

async function terminateDatabaseConnections() {
  await services.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME],
  );
}

function buildDailyCompletions() {
  return ['2027-01-10', '2027-01-11', '2027-01-12'].map(local_date =>
    buildCompletionEntry(item, { local_date }),
  );
}

async function sendLongPoll(cursor) {
  const response = await fetch(
    `${server.url}/sync?since=${cursor}&timeout_seconds=25`,
    {
      headers: { Authorization: `Bearer ${device.token}` },
    },
  );
  return decodePage(await response.json());
}

/** Resolves once the server is handling the long poll. */
async function openLongPoll() {
  const { cursor } = (await server.api.get('/sync').expect(200)).body;
  const releaseLock = await holdLock('LOCK sync_epoch');
  const page = sendLongPoll(cursor);
  await waitForBlockedQueries(1);
  await releaseLock();
  return { cursor, page };
}

test('SIGKILL during a batch keeps the acknowledged entries, and the retry applies the others', async () => {
  const [acknowledgedEntry, ...entries] = buildDailyCompletions();
  expect(await sendBatchToServer([acknowledgedEntry])).toBe(200);

  await interruptBatch(entries, () => server.stopProcess('SIGKILL'));

  expect(await device.readLiveRows('completions')).toMatchObject([
    { id: acknowledgedEntry.row_id },
  ]);
  expect(await device.sendEntries(entries)).toMatchObject([
    { status: 'applied' },
    { status: 'applied' },
  ]);
});

describe('after every database connection is lost', () => {
  test('the retry of an interrupted batch applies each entry once', async () => {
    const [acknowledgedEntry, ...entries] = buildDailyCompletions();
    expect(await sendBatchToServer([acknowledgedEntry])).toBe(200);

    await interruptBatch(entries, terminateDatabaseConnections);

    await expect.poll(() => sendBatchToServer(entries), WAIT_OPTIONS).toBe(200);
    expect(await device.readLiveRows('completions')).toHaveLength(3);
  });

  test("a long poll receives another process's change", async () => {
    await terminateDatabaseConnections();
    await vi.waitFor(
      () => server.api.get('/ready').expect(204).then(),
      WAIT_OPTIONS,
    );
    const { page } = await openLongPoll();

    await owner.applyEntry(
      buildUpdate('list_items', item.id, { daily_time: '08:00' }),
    );

    expect((await page).rows.list_items).toMatchObject([
      { daily_time: '08:00' },
    ]);
  });
});

test('SIGTERM answers a long poll, takes no further request on its connection, and exits', async () => {
  const { cursor, page } = await openLongPoll();

  const exitCode = server.stopProcess('SIGTERM');

  // A poll that ran to its timeout would be cut off by the shutdown timeout, without an answer.
  expect(await page).toMatchObject({ cursor, rows: {} });
  await expect(sendLongPoll(cursor)).rejects.toThrow();
  expect(await exitCode).toBe(0);
});
