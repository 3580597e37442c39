import { expect, test } from 'vitest';
import {
  createConsumer,
  createItem,
  createPairedTeam,
} from './support/clients.js';
import { buildCompletionEntry, buildDelete } from './support/entries.js';

async function readHistory(client, query = {}) {
  return (
    await client.api.get('/history').query({ team_id: client.teamId, ...query })
  ).body;
}

async function createCompletions(dates) {
  const team = await createPairedTeam();
  await team.device.sendEntries(
    dates.map(date => buildCompletionEntry(team.item, { local_date: date })),
  );
  return team;
}

function listDates(page) {
  return page.entries.map(entry => entry.local_date);
}

test('pages run from the newest completion to the oldest', async () => {
  const { owner } = await createCompletions([
    '2027-01-10',
    '2027-01-12',
    '2027-01-11',
  ]);

  const firstPage = await readHistory(owner, { limit: 2 });
  const secondPage = await readHistory(owner, {
    limit: 2,
    cursor: firstPage.next_cursor,
  });

  expect([listDates(firstPage), listDates(secondPage)]).toEqual([
    ['2027-01-12', '2027-01-11'],
    ['2027-01-10'],
  ]);
  expect(secondPage.next_cursor).toBeNull();
});

test('the date filter includes both ends', async () => {
  const { owner } = await createCompletions([
    '2027-01-09',
    '2027-01-10',
    '2027-01-11',
    '2027-01-12',
  ]);

  expect(
    listDates(
      await readHistory(owner, { from: '2027-01-10', to: '2027-01-11' }),
    ),
  ).toEqual(['2027-01-11', '2027-01-10']);
});

test('the person filter leaves other people out', async () => {
  const { owner, consumer } = await createCompletions(['2027-01-12']);
  await owner.applyEntry(
    buildCompletionEntry(await createItem(owner, await createConsumer(owner))),
  );

  expect(
    (await readHistory(owner, { consumer_id: consumer.id })).entries,
  ).toMatchObject([{ consumer_id: consumer.id }]);
});

test('a deleted task keeps its title', async () => {
  const { owner, item } = await createCompletions(['2027-01-12']);
  await owner.applyEntry(buildDelete('tasks', item.task_id));

  expect((await readHistory(owner)).entries).toMatchObject([
    { title: 'Feed the cat' },
  ]);
});

test("a paired device cannot read the whole team's history", async () => {
  const { device } = await createPairedTeam();

  expect((await readHistory(device)).error.code).toBe('forbidden');
});
