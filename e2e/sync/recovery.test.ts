import { DAY_MS } from '../../src/domain/time';
import { completeOccurrence } from '../../src/redux/thunks/completions';
import { removeListItem } from '../../src/redux/thunks/listItems';
import { refreshClock } from '../../src/services/clock';
import { pushOutbox } from '../../src/services/sync/pushOutbox';
import { runStatements } from '../support/database';
import { expect, test } from '../support/fixtures';
import { createTestPerson, createTestTeam } from '../support/teams';
import {
  createPairedPhone,
  createSignedInPhone,
  signInPhone,
} from './sessions';

const PHONE_FACTORIES = {
  'a paired phone': createPairedPhone,
  'a signed-in phone': person => createSignedInPhone(person.team.email),
};

async function createPerson() {
  return createTestPerson(await createTestTeam(), [
    { key: 'brush-teeth' },
    { key: 'make-toast' },
  ]);
}

function completeList(phone, person) {
  phone.dispatch(refreshClock());
  for (const { item, occurrence } of phone.selectList(person)) {
    phone.dispatch(completeOccurrence(item, occurrence, 'consumer'));
  }
}

async function fetchHistory({ team }, api = team.owner) {
  const { entries } = await api.sendRequest('get', '/history', {
    query: { team_id: team.id, limit: 100 },
  });
  return entries;
}

for (const [name, createPhone] of Object.entries(PHONE_FACTORIES)) {
  test(`${name} syncs every change after 30 days offline`, async () => {
    const person = await createPerson();
    const phone = await createPhone(person);
    for (let daysAgo = 30; daysAgo >= 0; daysAgo--) {
      phone.clockOffsetMs = -daysAgo * DAY_MS;
      await phone.launchApp();
      completeList(phone, person);
    }
    const caregiverPhone = await createSignedInPhone(person.team.email);
    caregiverPhone.dispatch(removeListItem(person.items[0]));
    await caregiverPhone.syncChanges();

    await phone.syncChanges();

    expect(await fetchHistory(person)).toHaveLength(31 * 2);
    expect(phone.getState().outbox.queue).toEqual({});
    expect(phone.selectList(person)).toMatchObject([
      { item: { id: person.items[1].id }, completion: { deleted_at: null } },
    ]);
  });

  test(`${name} resends the accepted entries that a restored database lacks`, async () => {
    const person = await createPerson();
    const phone = await createPhone(person);
    completeList(phone, person);
    await phone.runOperation(pushOutbox);
    await runStatements(
      [
        'DELETE FROM completions WHERE team_id = $1',
        'DELETE FROM outbox_receipts WHERE team_id = $1',
        'UPDATE teams SET sync_version = sync_version - 1 WHERE id = $1',
      ],
      [person.team.id],
    );

    await phone.syncChanges();
    await phone.syncChanges();

    expect(await fetchHistory(person)).toHaveLength(2);
  });
}

test('a phone whose token expired sends its Outbox after the next sign-in', async () => {
  const person = await createPerson();
  const phone = await createSignedInPhone(person.team.email);
  completeList(phone, person);
  await runStatements(
    [
      `UPDATE sessions SET expires_at = now() - interval '1 hour'
     WHERE profile_id = (SELECT owner_id FROM teams WHERE id = $1)`,
    ],
    [person.team.id],
  );
  await phone.syncChanges();
  expect(phone.getState().runtime.syncErrorCode).toBe('unauthenticated');
  await phone.launchApp();

  await signInPhone(phone, person.team.email);

  expect(await fetchHistory(person, phone.services.api)).toHaveLength(2);
});
