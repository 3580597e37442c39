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
    const { item, device } = await createPairedTeam();
    const entry = buildCompletionEntry(item);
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
