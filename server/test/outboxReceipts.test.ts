import { expect, test } from 'vitest';
import { outboxReceiptsJob } from '../src/jobs/outboxReceipts.js';
import { createPairedTeam } from './support/clients.js';
import {
  buildCompletionEntry,
  buildTaskEntry,
  buildUndoEntry,
} from './support/entries.js';
import { clock, services } from './support/testServer.js';

async function runJobAfterDays(dayCount) {
  clock.advanceMinutes(dayCount * 24 * 60);
  await outboxReceiptsJob.run(services);
}

test.each([
  [28, 1],
  [30, 0],
])(
  '%i days after the next batch, an entry has %i receipts',
  async (dayCount, expectedCount) => {
    const { device } = await createPairedTeam();
    const entry = buildTaskEntry();
    await device.applyEntry(entry);
    await runJobAfterDays(1);
    await device.applyEntry(buildTaskEntry());

    await runJobAfterDays(dayCount);

    const { rowCount } = await services.pool.query(
      'SELECT FROM outbox_receipts WHERE entry_id = $1',
      [entry.id],
    );
    expect(rowCount).toBe(expectedCount);
  },
);

test('a Done whose responses were lost is still a duplicate after a year offline', async () => {
  const { owner, item, device } = await createPairedTeam();
  const entry = buildCompletionEntry(item);
  await device.applyEntry(entry);
  await owner.applyEntry(buildUndoEntry(entry));
  await runJobAfterDays(1);
  await device.sendEntries([entry, buildTaskEntry()]);

  await runJobAfterDays(365);

  expect((await device.sendEntry(entry)).status).toBe('duplicate');
});

test('a second Done whose responses were lost is still a duplicate after a year offline', async () => {
  const { owner, item, device } = await createPairedTeam();
  const ownerEntry = buildCompletionEntry(item);
  const deviceEntry = buildCompletionEntry(item);
  await owner.applyEntry(ownerEntry);
  await device.sendEntry(deviceEntry);
  await owner.applyEntry(buildUndoEntry(ownerEntry));
  await runJobAfterDays(1);
  await device.sendEntries([deviceEntry, buildTaskEntry()]);

  await runJobAfterDays(365);

  expect((await device.sendEntry(deviceEntry)).status).toBe('duplicate');
});

test('no replayed Done revives a completion that was removed twice', async () => {
  const { item, device } = await createPairedTeam();
  const entries = [buildCompletionEntry(item), buildCompletionEntry(item)];
  for (const entry of entries) {
    await device.applyEntry(entry);
    await device.applyEntry(buildUndoEntry(entry));
  }

  for (const entry of entries) {
    await device.sendEntry(entry);
  }

  expect(await device.readLiveRows('completions')).toEqual([]);
});

test('the second of two Dones in one batch does not revive their removed completion', async () => {
  const { item, device } = await createPairedTeam();
  const firstEntry = {
    ...buildCompletionEntry(item),
    updated_at: '2027-01-01T00:00:00.000Z',
  };
  const secondEntry = buildCompletionEntry(item);
  await device.sendEntries([firstEntry, secondEntry]);
  await device.applyEntry(buildUndoEntry(firstEntry));

  expect((await device.sendEntry(secondEntry)).status).toBe('duplicate');
});

test('a new Done applies after a replayed Done and Undo', async () => {
  const { item, device } = await createPairedTeam();
  const firstEntry = {
    ...buildCompletionEntry(item),
    updated_at: '2027-01-01T00:00:00.000Z',
  };
  const replayedEntries = [firstEntry, buildUndoEntry(firstEntry)];
  await device.sendEntries(replayedEntries);

  await device.sendEntries([
    ...replayedEntries,
    buildCompletionEntry(item, { prompts: 2 }),
  ]);

  expect(await device.readLiveRows('completions')).toMatchObject([
    { prompts: 2 },
  ]);
});
