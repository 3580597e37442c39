import { addMember } from '../../dev/demo/members';
import { isLiveRow, TABLE_NAMES } from '../../src/domain/localCopy';
import { selectRows } from '../../src/redux/selectors/rows';
import { dismissFailures } from '../../src/redux/slices/outboxSlice';
import { deleteConsumer } from '../../src/redux/thunks/consumers';
import { fetchSyncPage } from '../../src/services/sync/syncPages';
import { environment } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createTestPerson,
  createTestTeam,
  generateEmail,
} from '../support/teams';
import { CompletionModel, getCompletionKey } from './CompletionModel';
import { createPairedPhone, createSignedInPhone } from './sessions';
import { generateScenario, runStep } from './steps';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
// The seeds of one test share a team and its accounts, which are slow to create.
const SEEDS_PER_TEST = 20;
const ITEM_PLANS = [{ key: 'brush-teeth' }, { key: 'make-toast' }];

function indexRows(rows = []) {
  return Object.fromEntries(rows.filter(isLiveRow).map(row => [row.id, row]));
}

function mapTables(getRows) {
  return Object.fromEntries(
    TABLE_NAMES.map(table => [table, indexRows(getRows(table))]),
  );
}

async function reconnectPhones(phones) {
  for (const phone of phones) {
    phone.isOffline = false;
    await phone.deliverResponses();
    await phone.syncChanges();
  }
  for (const phone of phones) {
    await phone.syncChanges();
    await phone.launchApp();
  }
}

async function assertMatchesServer(phone) {
  const { rows } = await fetchSyncPage(phone.services.api);
  const state = phone.getState();
  expect(phone.errors).toEqual([]);
  expect(state.outbox.queue).toEqual({});
  expect(mapTables(table => selectRows(state, table))).toEqual(
    mapTables(table => rows[table]),
  );
}

async function checkSeed(seed, team, accountPhones) {
  const people = [
    await createTestPerson(team, ITEM_PLANS),
    await createTestPerson(team, ITEM_PLANS.slice(1)),
  ];
  const [ownerPhone] = accountPhones;
  const pairedPhone = await createPairedPhone(people[0]);
  await Promise.all(accountPhones.map(phone => phone.syncChanges()));
  const phones = [...accountPhones, pairedPhone];
  const completionModel = new CompletionModel();
  const { clockOffsetsMs, steps } = generateScenario(seed);
  phones.forEach((phone, index) => {
    phone.clockOffsetMs = clockOffsetsMs[index];
    phone.onBatch = entries =>
      entries.forEach(entry => completionModel.recordArrival(entry));
  });

  for (const step of steps) {
    await runStep(step, { phones, people, completionModel });
  }
  await reconnectPhones(phones);

  await Promise.all(phones.map(assertMatchesServer));
  expect(pairedPhone.selectList(people[0])).toEqual(
    ownerPhone.selectList(people[0]),
  );
  const listedItemIds = people.flatMap(person =>
    ownerPhone.selectList(person).map(({ item }) => item.id),
  );
  expect(listedItemIds).toEqual([...new Set(listedItemIds)]);
  expect(completionModel.undeliveredKeys.size).toBe(0);
  expect(
    selectRows(ownerPhone.getState(), 'completions')
      .map(getCompletionKey)
      .sort(),
  ).toEqual(completionModel.listExpectedKeys());
}

async function resetTeam(accountPhones) {
  const [ownerPhone] = accountPhones;
  for (const person of selectRows(ownerPhone.getState(), 'consumers')) {
    ownerPhone.dispatch(deleteConsumer(person));
  }
  await ownerPhone.syncChanges();
  for (const phone of accountPhones) {
    phone.dispatch(
      dismissFailures(Object.keys(phone.getState().outbox.failures)),
    );
  }
}

for (let firstSeed = 1; firstSeed <= SEED_COUNT; firstSeed += SEEDS_PER_TEST) {
  const lastSeed = Math.min(firstSeed + SEEDS_PER_TEST - 1, SEED_COUNT);

  test(`three phones converge and keep each completion once: seeds ${firstSeed} to ${lastSeed}`, async () => {
    const team = await createTestTeam('work');
    const email = generateEmail();
    await addMember(environment, team.owner, team.id, { email, role: 'coach' });
    const accountPhones = [
      await createSignedInPhone(team.email),
      await createSignedInPhone(email),
    ];

    for (let seed = firstSeed; seed <= lastSeed; seed++) {
      await test.step(`seed ${seed}`, () =>
        checkSeed(seed, team, accountPhones));
      await resetTeam(accountPhones);
    }
  });
}
